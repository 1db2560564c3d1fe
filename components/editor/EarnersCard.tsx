import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { TextButton } from '@/components/common/TextButton';
import { DeferredRows } from '@/components/editor/DeferredFields';
import { ProfileAmountField } from '@/components/editor/ProfileFields';
import { RowHeading } from '@/components/editor/RowHeading';
import { useProfileField } from '@/components/editor/use-profile-field';
import { EARNER_GROUPS, type EarnerGroup } from '@/engine/household/types';
import { EMPTY_EARNER, hasEarnings, type ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';
import { toggleMembership } from '@/lib/arrays';
import { useRules } from '@/services/rules/queries';

function EarnerGroupsField({ index }: { index: number }): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const { props, onChange } = useProfileField(`earners.${index}.groups`);

  // `general` stands for "none of these", so it excludes the other groups.
  function handleSelect(group: EarnerGroup): void {
    const compatibleGroups = props.value.filter((other) => (other === 'general') === (group === 'general'));
    onChange(toggleMembership(compatibleGroups, group));
  }

  const options = EARNER_GROUPS.map((group) => ({
    value: group,
    label: t(`earnerGroup.${group}.name`, guidance),
    description: t(`earnerGroup.${group}.description`, guidance),
  }));
  return (
    <ChoiceField
      layout="row"
      label={t('editor.earners.groups')}
      hint={t('editor.earners.groupsHint')}
      options={options}
      onSelect={handleSelect}
      {...props}
    />
  );
}

export function EarnersCard(): ReactNode {
  const t = useTranslate();
  const { fields, append, remove } = useFieldArray<ProfileFormValues, 'earners'>({ name: 'earners' });
  const { isEarning, canAddEarner } = useWatch({
    compute: ({ earners, householdSize }: ProfileFormValues) => ({
      isEarning: earners.map(hasEarnings),
      canAddEarner: earners.every(hasEarnings) && earners.length < (householdSize ?? 0),
    }),
  });
  return (
    <Card title={t('editor.earners.title')}>
      <DeferredRows>
        {fields.map(({ id }, index) => (
          <Fragment key={id}>
            {fields.length > 1 && (
              <RowHeading
                title={t('editor.earners.row', { number: index + 1 })}
                onRemove={() => remove(index)}
              />
            )}
            <ProfileAmountField name={`earners.${index}.earned`} field="earned" />
            <ProfileAmountField name={`earners.${index}.business`} field="business" />
            {isEarning[index] && <EarnerGroupsField index={index} />}
          </Fragment>
        ))}
      </DeferredRows>
      {canAddEarner && (
        <TextButton icon="add-circle" label={t('editor.earners.add')} onPress={() => append(EMPTY_EARNER)} />
      )}
    </Card>
  );
}
