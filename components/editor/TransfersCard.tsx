import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { TextButton } from '@/components/common/TextButton';
import { ProfileAmountField, ProfileChoiceField } from '@/components/editor/ProfileFields';
import { RowHeading } from '@/components/editor/RowHeading';
import { MAX_TRANSFER_COUNT, TRANSFER_KINDS } from '@/engine/household/types';
import { EMPTY_TRANSFER, hasAmount, type ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';

export function TransfersCard(): ReactNode {
  const t = useTranslate();
  const { fields, append, remove } = useFieldArray<ProfileFormValues, 'publicTransfers'>({
    name: 'publicTransfers',
  });
  const isFilled = useWatch({
    compute: ({ publicTransfers }: ProfileFormValues) =>
      publicTransfers.map(({ amount }) => hasAmount(amount)),
  });
  const kindOptions = TRANSFER_KINDS.map((kind) => ({
    value: kind,
    label: t(`transferKind.${kind}.name`),
    description: t(`transferKind.${kind}.description`),
  }));
  return (
    <Card title={t('editor.transfers.title')}>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {fields.length > 1 && (
            <RowHeading
              title={t('editor.transfers.row', { number: index + 1 })}
              onRemove={() => remove(index)}
            />
          )}
          <ProfileAmountField name={`publicTransfers.${index}.amount`} field="publicTransfer" />
          {isFilled[index] && (
            <ProfileChoiceField
              name={`publicTransfers.${index}.kind`}
              layout="row"
              label={t('editor.transfers.kind')}
              hint={t('editor.transfers.kindHint')}
              options={kindOptions}
            />
          )}
        </Fragment>
      ))}
      {isFilled.every(Boolean) && fields.length < MAX_TRANSFER_COUNT && (
        <TextButton
          icon="add-circle"
          label={t('editor.transfers.add')}
          onPress={() => append(EMPTY_TRANSFER)}
        />
      )}
    </Card>
  );
}
