import type { ReactNode } from 'react';

import { AmountField } from '@/components/common/AmountField';
import { Card } from '@/components/common/Card';
import { HouseholdSizeField } from '@/components/common/HouseholdSizeField';
import { Notice } from '@/components/common/Notice';
import { BenefitCard } from '@/components/compare/BenefitCard';
import { OtherSupportCard } from '@/components/result/OtherSupportCard';
import { compareWithThresholds } from '@/engine/assessment/thresholds';
import { hasRefusal, judgeBenefits } from '@/engine/assessment/verdict';
import { MAX_HOUSEHOLD_SIZE } from '@/engine/household/types';
import { parseAmount } from '@/engine/input/amount';
import { listNearPovertySupport } from '@/engine/other-support';
import { useTranslate } from '@/hooks/use-translate';
import { describeInputError } from '@/lib/text/input-errors';
import { describeHeadline } from '@/lib/text/verdicts';
import { useRules } from '@/services/rules/queries';

export interface ManualInput {
  householdSize: number | null;
  incomeText: string;
}

interface Props {
  input: ManualInput;
  onChange: (input: ManualInput) => void;
}

function ManualResult({ income, householdSize }: { income: number; householdSize: number }): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const benefitStatuses = compareWithThresholds(
    { recognizedIncome: income, medicalIncome: income },
    householdSize,
    pack,
  );
  const verdicts = judgeBenefits([{ benefitStatuses }], { obligation: null, hasPupil: null });
  return (
    <>
      <Notice tone="brand" title={describeHeadline(verdicts, t)} message={t('compare.medicalNote')} />
      {verdicts.map((verdict, index) => (
        <BenefitCard key={verdict.type} verdict={verdict} readings={[{ status: benefitStatuses[index] }]} />
      ))}
      {hasRefusal(verdicts) && (
        <OtherSupportCard programmes={listNearPovertySupport(income, householdSize, pack)} />
      )}
    </>
  );
}

export function ManualComparison({ input, onChange }: Props): ReactNode {
  const t = useTranslate();
  const { householdSize, incomeText } = input;
  const income = parseAmount(incomeText);
  const hasSupportedSize = householdSize !== null && householdSize <= MAX_HOUSEHOLD_SIZE;
  return (
    <>
      <Card>
        <HouseholdSizeField
          label={t('editor.size.label')}
          value={householdSize}
          onSelect={(size) => onChange({ ...input, householdSize: size })}
        />
        <AmountField
          isRequired
          label={t('result.recognizedIncome')}
          hint={t('compare.incomeHint')}
          error={income.ok ? undefined : describeInputError(income.error, t)}
          value={incomeText}
          onChange={(text) => onChange({ ...input, incomeText: text ?? '' })}
        />
      </Card>
      {hasSupportedSize && income.ok && incomeText.trim() !== '' ? (
        <ManualResult income={income.value} householdSize={householdSize} />
      ) : (
        <Notice tone="brand" title={t('compare.incomplete')} />
      )}
    </>
  );
}
