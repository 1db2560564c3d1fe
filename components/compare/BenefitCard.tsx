import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { IconText } from '@/components/common/IconText';
import { MarginBar } from '@/components/common/MarginBar';
import { Row } from '@/components/common/Row';
import { OBLIGATION_TONES, VerdictBadge } from '@/components/common/VerdictBadge';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import type { BenefitStatus } from '@/engine/assessment/types';
import { getReadingVerdict, type BenefitVerdict } from '@/engine/assessment/verdict';
import type { CarTestRuleId } from '@/engine/rules/rule-ids';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

export interface BenefitReading {
  status: BenefitStatus;
  /** Set when there are two readings. */
  carTestRuleId?: CarTestRuleId;
  /** What this household would get. */
  entitlement?: string;
}

export function BenefitCard({
  verdict,
  readings,
}: {
  verdict: BenefitVerdict;
  readings: BenefitReading[];
}): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const { type, income, obligation, lacksPupil } = verdict;
  return (
    <Card
      title={t(`benefit.name.${type}`)}
      accessory={<VerdictBadge verdict={income} isRuledOut={!verdict.mayQualify} />}
    >
      {readings.map(({ status, carTestRuleId, entitlement }, index) => (
        <Fragment key={index}>
          {carTestRuleId && (
            <Row isSpread>
              <ReadingLabel ruleId={carTestRuleId} />
              <VerdictBadge verdict={getReadingVerdict(status)} isRuledOut={!verdict.mayQualify} />
            </Row>
          )}
          <MarginBar status={status} />
          {entitlement !== undefined && <IconText icon="wallet" tone="success" text={entitlement} />}
        </Fragment>
      ))}
      <IconText tone={OBLIGATION_TONES[obligation]} text={t(`obligationEffect.${obligation}`)} />
      {lacksPupil && <IconText tone="warning" text={t('compare.noPupil')} />}
      <IconText icon="gift" text={t(`benefit.gives.${type}`, guidance)} />
    </Card>
  );
}
