import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Typography } from '@/components/common/Typography';
import { LimitBars } from '@/components/what-if/LimitBars';
import { WageChart } from '@/components/what-if/WageChart';
import { calculateWagePoints, listLimitAmounts, type WhatIfReading } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';
import { describeBenefits } from '@/lib/text/common';

interface Props {
  reading: WhatIfReading;
  /** Names the car test when there are two. */
  label: ReactNode;
  wage: number;
  onSelectWage: (wage: number) => void;
}

export function WageScenarioCard({ reading, label, wage, onSelectWage }: Props): ReactNode {
  const t = useTranslate();
  const { scenario, curve, wageLimits } = reading;
  const limitAmounts = listLimitAmounts(wageLimits);
  const [point] = calculateWagePoints(scenario, [wage]);
  const keptBenefits = point.benefitStatuses
    .filter(({ status }) => status === 'eligible')
    .map(({ type }) => type);
  return (
    <Card title={t('whatIf.chartTitle')}>
      {label}
      <View accessible aria-live="polite">
        <Typography variant="amount">{t('format.won', { amount: point.total })}</Typography>
        <Typography>
          {t('whatIf.composition', {
            wage,
            livelihood: point.livelihoodPayment,
            housing: point.housingPayment,
          })}
        </Typography>
        <Typography color="secondary">
          {keptBenefits.length > 0
            ? t('whatIf.kept', { benefits: describeBenefits(keptBenefits, t) })
            : t('whatIf.noneKept')}
        </Typography>
      </View>
      <DeferredContent>
        {limitAmounts.length > 0 && (
          <>
            <WageChart
              curve={curve}
              limitAmounts={limitAmounts}
              selectedPoint={point}
              onSelect={onSelectWage}
            />
            <Typography variant="caption">{t('whatIf.legend')}</Typography>
          </>
        )}
        <Typography role="heading" aria-level={3} isBold>
          {t('whatIf.wageLimits')}
        </Typography>
        <LimitBars limits={wageLimits} maxWage={curve[curve.length - 1].wage} />
      </DeferredContent>
    </Card>
  );
}
