import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Typography } from '@/components/common/Typography';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import { LimitBars } from '@/components/what-if/LimitBars';
import { WageChart } from '@/components/what-if/WageChart';
import { calculateWagePoints, isOverAtAnyAmount, type WhatIfReading } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';
import { describeBenefits } from '@/lib/text/common';

interface Props {
  reading: WhatIfReading;
  /** True when there are two car tests. */
  showsCarTest: boolean;
  wage: number;
  onSelectWage: (wage: number) => void;
}

export function WageScenarioCard({ reading, showsCarTest, wage, onSelectWage }: Props): ReactNode {
  const t = useTranslate();
  const { scenario, curve, wageLimits } = reading;
  const isOverAtAnyWage = isOverAtAnyAmount(wageLimits);
  const [point] = calculateWagePoints(scenario, [wage]);
  const keptBenefits = point.benefitStatuses
    .filter(({ status }) => status === 'eligible')
    .map(({ type }) => type);
  return (
    <Card title={t('whatIf.chartTitle')}>
      {showsCarTest && (
        <ReadingLabel ruleId={scenario.context.carTest.ruleId} citations={scenario.context.pack.rules} />
      )}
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
            : t(isOverAtAnyWage ? 'whatIf.neverByWage' : 'whatIf.noneKept')}
        </Typography>
      </View>
      {!isOverAtAnyWage && (
        <DeferredContent>
          <WageChart curve={curve} limits={wageLimits} selectedPoint={point} onSelect={onSelectWage} />
          <Typography variant="caption">{t('whatIf.legend')}</Typography>
          <Typography role="heading" aria-level={3} isBold>
            {t('whatIf.wageLimits')}
          </Typography>
          <LimitBars limits={wageLimits} maxWage={curve[curve.length - 1].wage} />
        </DeferredContent>
      )}
    </Card>
  );
}
