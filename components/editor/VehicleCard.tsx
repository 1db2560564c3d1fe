import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Choice } from '@/components/common/Choice';
import { FollowUpQuestion } from '@/components/editor/FollowUpQuestion';
import {
  ProfileAmountField,
  ProfileChoiceField,
  ProfileTextField,
  ProfileYesNoField,
} from '@/components/editor/ProfileFields';
import { RowHeading } from '@/components/editor/RowHeading';
import { useProfileField } from '@/components/editor/use-profile-field';
import { ELECTRIC_SIZES, VEHICLE_BODIES, VEHICLE_PURPOSES } from '@/engine/household/types';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

/** Asks the displacement, or the size class of an electric vehicle. */
function EngineFields({ index }: { index: number }): ReactNode {
  const t = useTranslate();
  const { props, onChange } = useProfileField(`vehicles.${index}.isElectric`);
  const isElectric = props.value;
  return (
    <>
      <Choice
        role="checkbox"
        label={t('editor.vehicle.isElectric')}
        isChecked={isElectric}
        onPress={() => onChange(!isElectric)}
      />
      {isElectric ? (
        <ProfileChoiceField
          name={`vehicles.${index}.electricSize`}
          label={t('editor.vehicle.electricSize')}
          hint={t('editor.vehicle.electricSizeHint')}
          options={ELECTRIC_SIZES.map((value) => ({ value, label: t(`vehicle.electricSize.${value}`) }))}
        />
      ) : (
        <ProfileTextField
          name={`vehicles.${index}.cc`}
          label={t('editor.vehicle.cc')}
          hint={t('editor.vehicle.ccHint')}
          unit="cc"
          inputMode="numeric"
        />
      )}
    </>
  );
}

export function VehicleCard({ index, onRemove }: { index: number; onRemove: () => void }): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const row = `vehicles.${index}` as const;
  const purposeOptions = VEHICLE_PURPOSES.map((value) => ({
    value,
    label: t(`vehicle.purpose.${value}.name`),
    description: t(`vehicle.purpose.${value}.description`),
  }));
  return (
    <Card>
      <RowHeading title={t('vehicle.numbered', { number: index + 1 })} onRemove={onRemove} />
      <ProfileChoiceField
        name={`${row}.body`}
        label={t('editor.vehicle.body')}
        hint={t('editor.vehicle.bodyHint', guidance)}
        options={VEHICLE_BODIES.map((value) => ({ value, label: t(`vehicle.body.${value}`) }))}
      />
      <ProfileChoiceField
        name={`${row}.purpose`}
        layout="row"
        label={t('editor.vehicle.purpose')}
        options={purposeOptions}
      />
      <ProfileAmountField isRequired name={`${row}.valueKrw`} field="vehicleValue" />
      <ProfileTextField
        name={`${row}.modelYear`}
        label={t('editor.vehicle.modelYear')}
        hint={t('editor.vehicle.modelYearHint')}
        inputMode="numeric"
      />
      <EngineFields index={index} />
      <FollowUpQuestion name={`${row}.isRegisteredEarlier`}>
        <ProfileYesNoField
          name={`${row}.isRegisteredEarlier`}
          label={t('editor.vehicle.registeredEarlier')}
          hint={t('editor.vehicle.registeredEarlierHint')}
        />
      </FollowUpQuestion>
      <FollowUpQuestion name={`${row}.seats`}>
        <ProfileTextField
          name={`${row}.seats`}
          label={t('editor.vehicle.seats')}
          hint={t('editor.vehicle.seatsHint')}
          inputMode="numeric"
        />
      </FollowUpQuestion>
    </Card>
  );
}
