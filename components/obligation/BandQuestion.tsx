import type { ReactNode, Ref } from 'react';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import type { FieldHandle } from '@/components/common/Field';
import type { ObligationFormState } from '@/components/obligation/form-state';
import { HOUSEHOLD_SIZES } from '@/engine/household/types';
import {
  acceptsMedicalExemptions,
  calculateMedicalLine,
  MEDICAL_EXEMPTIONS,
  OBLIGOR_BANDS,
} from '@/engine/obligation';
import { useTranslate } from '@/hooks/use-translate';
import { toggleMembership } from '@/lib/arrays';
import { useRules } from '@/services/rules/queries';

interface Props {
  state: ObligationFormState;
  /** True when there is no profile to take the applicant's household size from. */
  asksApplicantSize: boolean;
  error?: string;
  ref: Ref<FieldHandle>;
  onChange: (changes: Partial<ObligationFormState>) => void;
}

export function BandQuestion({ state, asksApplicantSize, error, ref, onChange }: Props): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const medicalLine = calculateMedicalLine(pack, state.applicantHouseholdSize, state.obligorHouseholdSize);
  const sizeOptions = HOUSEHOLD_SIZES.map((size) => ({
    value: size,
    label: t('format.people', { count: size }),
  }));
  const bandOptions = OBLIGOR_BANDS.map((band) => ({
    value: band,
    label: t(`obligation.band.${band}.name`, { ...pack.obligationRules.bands, medicalLine }),
    description: t(`obligation.band.${band}.description`, pack.obligationRules.bands),
  }));
  return (
    <>
      <Card>
        {asksApplicantSize && (
          <ChoiceField
            label={t('editor.size.label')}
            options={sizeOptions}
            value={state.applicantHouseholdSize}
            onSelect={(size) => onChange({ applicantHouseholdSize: size })}
          />
        )}
        <ChoiceField
          label={t('obligation.obligorSize')}
          hint={t('obligation.obligorSizeHint')}
          options={sizeOptions}
          value={state.obligorHouseholdSize}
          onSelect={(size) => onChange({ obligorHouseholdSize: size })}
        />
      </Card>
      <Card>
        <ChoiceField
          ref={ref}
          layout="row"
          label={t('obligation.step.obligorBand.question')}
          hint={t('obligation.step.obligorBand.hint')}
          error={error}
          options={bandOptions}
          value={state.obligorBand}
          onSelect={(obligorBand) => onChange({ obligorBand })}
        />
      </Card>
      {acceptsMedicalExemptions(state.obligorBand) && !state.severelyDisabledRecipient && (
        <Card>
          <ChoiceField
            layout="row"
            label={t('obligation.exemptions')}
            hint={t('obligation.exemptionsHint')}
            options={MEDICAL_EXEMPTIONS.map((value) => ({
              value,
              label: t(`obligation.exemption.${value}`, pack.guidance),
            }))}
            value={state.medicalExemptions}
            onSelect={(exemption) =>
              onChange({ medicalExemptions: toggleMembership(state.medicalExemptions, exemption) })
            }
          />
        </Card>
      )}
    </>
  );
}
