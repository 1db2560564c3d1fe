import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { FigureTable } from '@/components/common/FigureTable';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { BENEFIT_TYPES, type BenefitType } from '@/engine/benefits';
import { HOUSEHOLD_SIZES } from '@/engine/household/types';
import { getMedianIncome, getPackYear, getThreshold } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';
import { findPreviousYearPack } from '@/engine/rules/select';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

type Measure = BenefitType | 'median';

function getMeasure(pack: RulesPack, householdSize: number, measure: Measure): number {
  return measure === 'median'
    ? getMedianIncome(pack, householdSize)
    : getThreshold(pack, householdSize, measure);
}

/** Last year's figure against this year's, for each household size. */
export function YearComparison(): ReactNode {
  const t = useTranslate();
  const { pack, packs } = useRules();
  const [measure, setMeasure] = useState<Measure>('livelihood');
  const previousPack = findPreviousYearPack(packs, pack);
  if (!previousPack) return null;

  const figures = HOUSEHOLD_SIZES.map((size) => ({
    label: t('format.people', { count: size }),
    value: t('changes.comparison', {
      before: getMeasure(previousPack, size, measure),
      after: getMeasure(pack, size, measure),
    }),
  }));
  const options = [
    ...BENEFIT_TYPES.map((value) => ({ value, label: t(`benefit.name.${value}`) })),
    { value: 'median' as const, label: t('glossary.terms.medianIncome.name') },
  ];
  return (
    <Card
      title={t('changes.yearTitle', { previousYear: getPackYear(previousPack), year: getPackYear(pack) })}
    >
      <ChoiceField
        label={t('changes.measure')}
        hint={t('changes.measureHint')}
        options={options}
        value={measure}
        onSelect={setMeasure}
      />
      <FigureTable figures={figures} />
      <GlossaryLinks terms={['medianIncome', 'threshold']} />
    </Card>
  );
}
