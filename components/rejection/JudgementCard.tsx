import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { IconText } from '@/components/common/IconText';
import { MarginBar } from '@/components/common/MarginBar';
import { Typography } from '@/components/common/Typography';
import { OBLIGATION_TONES, VerdictBadge } from '@/components/common/VerdictBadge';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import { getBenefitStatus } from '@/engine/assessment/reading';
import type { DecisionReview } from '@/engine/rejection/types';
import { useTranslate } from '@/hooks/use-translate';

interface Props extends Pick<DecisionReview, 'assessment' | 'verdict' | 'citations'> {
  title: string;
}

/** The refused benefit under one pack: that of the decision, or today's. */
export function JudgementCard({ title, assessment, verdict, citations }: Props): ReactNode {
  const t = useTranslate();
  const { readings, rulesVersion } = assessment;
  return (
    <Card
      title={title}
      accessory={<VerdictBadge verdict={verdict.income} isRuledOut={!verdict.mayQualify} />}
    >
      <Typography variant="caption">
        {t(`benefit.name.${verdict.type}`)} · {t('rules.version', { version: rulesVersion })}
      </Typography>
      {readings.map((reading) => (
        <Fragment key={reading.carTestRuleId}>
          {readings.length > 1 && <ReadingLabel ruleId={reading.carTestRuleId} citations={citations} />}
          <MarginBar status={getBenefitStatus(reading, verdict.type)} />
        </Fragment>
      ))}
      <IconText
        tone={OBLIGATION_TONES[verdict.obligation]}
        text={t(`obligationEffect.${verdict.obligation}`)}
      />
      {verdict.lacksPupil && <IconText tone="warning" text={t('compare.noPupil')} />}
    </Card>
  );
}
