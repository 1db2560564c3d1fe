import { memo, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { MarginBar } from '@/components/common/MarginBar';
import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import { VerdictBadge } from '@/components/common/VerdictBadge';
import { ExplainedTable } from '@/components/result/ExplainedTable';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import type { ResultProps } from '@/components/result/types';
import { getBenefitStatus } from '@/engine/assessment/reading';
import type { Reading } from '@/engine/assessment/types';
import { getReadingVerdict, isLivelihoodBlocked } from '@/engine/assessment/verdict';
import { useTranslate } from '@/hooks/use-translate';
import { listBreakdownRows, listPaymentRows } from '@/lib/text/result-rows';

/** One reading in full: its breakdown, the comparison with the 생계급여 threshold and its payments. */
export const ReadingCard = memo(function ReadingCard({
  reading,
  assessment,
  verdicts,
  citations,
}: ResultProps & { reading: Reading }): ReactNode {
  const t = useTranslate();
  const { readings, unknowns } = assessment;
  const livelihood = getBenefitStatus(reading, 'livelihood');
  const paymentRows = listPaymentRows(reading, verdicts, unknowns.length > 0, t);
  return (
    <Card
      title={t('result.breakdown')}
      accessory={<Typography variant="caption">{t('result.tapHint')}</Typography>}
    >
      {readings.length > 1 && <ReadingLabel ruleId={reading.carTestRuleId} />}
      <ExplainedTable rows={listBreakdownRows(reading, unknowns, t)} citations={citations} />
      <Row isSpread>
        <Typography role="heading" aria-level={3} isBold>
          {t('result.thresholdComparison')}
        </Typography>
        <VerdictBadge verdict={getReadingVerdict(livelihood)} isRuledOut={isLivelihoodBlocked(verdicts)} />
      </Row>
      <MarginBar status={livelihood} />
      {paymentRows.length > 0 && (
        <>
          <Typography role="heading" aria-level={3} isBold>
            {t('result.payments')}
          </Typography>
          <ExplainedTable rows={paymentRows} citations={citations} />
        </>
      )}
    </Card>
  );
});
