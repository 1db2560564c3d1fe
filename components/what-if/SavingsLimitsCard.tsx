import { Fragment, memo, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FigureTable } from '@/components/common/FigureTable';
import { Typography } from '@/components/common/Typography';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import { isOverAtAnyAmount, type WhatIfReading } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';
import { listRangeFigures } from '@/lib/text/verdicts';

export const SavingsLimitsCard = memo(function SavingsLimitsCard({
  readings,
}: {
  readings: WhatIfReading[];
}): ReactNode {
  const t = useTranslate();
  return (
    <Card title={t('whatIf.savingsLimits')}>
      <Typography variant="caption">{t('whatIf.savingsHint')}</Typography>
      {readings.map(({ scenario, savingsLimits, noWorkSavingsLimits }, index) => (
        <Fragment key={index}>
          {readings.length > 1 && <ReadingLabel ruleId={scenario.context.carTest.ruleId} />}
          {isOverAtAnyAmount(savingsLimits) ? (
            <Typography>{t('whatIf.neverBySavings')}</Typography>
          ) : (
            <FigureTable figures={listRangeFigures(savingsLimits, t)} />
          )}
          {noWorkSavingsLimits && (
            <>
              <Typography isBold>{t('whatIf.ifNobodyCanWork')}</Typography>
              <FigureTable figures={listRangeFigures(noWorkSavingsLimits, t)} />
            </>
          )}
        </Fragment>
      ))}
    </Card>
  );
});
