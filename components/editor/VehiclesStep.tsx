import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { DeferredRows } from '@/components/editor/DeferredFields';
import { FollowUpQuestion, RelevantQuestionsProvider } from '@/components/editor/FollowUpQuestion';
import { ProfileChoiceField } from '@/components/editor/ProfileFields';
import { VehicleCard } from '@/components/editor/VehicleCard';
import { MAX_VEHICLE_COUNT } from '@/engine/household/types';
import { EMPTY_VEHICLE, type ProfileFormValues } from '@/engine/profile-form/values';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { describeInputError } from '@/lib/text/input-errors';
import { useRules } from '@/services/rules/queries';

export function VehiclesStep(): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const showToast = useShowToast();
  const { fields, append, remove } = useFieldArray<ProfileFormValues, 'vehicles'>({ name: 'vehicles' });
  const householdSize = useWatch<ProfileFormValues, 'householdSize'>({ name: 'householdSize' }) ?? 0;
  const childCountOptions = Array.from({ length: householdSize + 1 }, (_, count) => ({
    value: count,
    label: t('format.people', { count }),
  }));

  function handleAdd(): void {
    if (fields.length < MAX_VEHICLE_COUNT) append(EMPTY_VEHICLE);
    else showToast(describeInputError('tooManyVehicles', t), 'warning');
  }

  const addAction = {
    label: t('editor.vehicle.add'),
    icon: 'add',
    variant: 'secondary',
    onPress: handleAdd,
  } as const;
  return (
    <RelevantQuestionsProvider>
      <DeferredRows>
        {fields.map(({ id }, index) => (
          <VehicleCard key={id} index={index} onRemove={() => remove(index)} />
        ))}
      </DeferredRows>
      <FollowUpQuestion name="childrenUnder18">
        <Card>
          <ProfileChoiceField
            name="childrenUnder18"
            label={t('editor.children.label', guidance)}
            hint={t('editor.children.hint')}
            options={childCountOptions}
          />
        </Card>
      </FollowUpQuestion>
      {fields.length === 0 ? (
        <EmptyState
          icon="car-outline"
          title={t('editor.vehicle.emptyTitle')}
          message={t('editor.vehicle.emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <Button {...addAction} />
          <GlossaryLinks terms={['vehicleValue']} />
        </>
      )}
    </RelevantQuestionsProvider>
  );
}
