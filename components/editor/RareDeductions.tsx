import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { Disclosure } from '@/components/common/Disclosure';
import { ProfileAmountField } from '@/components/editor/ProfileFields';
import type { ScalarAmountField } from '@/engine/household/types';
import type { ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';

/** Rare deductions behind a "more" row. It opens by itself when one of them is filled or invalid. */
export function RareDeductions({ fields }: { fields: ScalarAmountField[] }): ReactNode {
  const t = useTranslate();
  const { getValues } = useFormContext<ProfileFormValues>();
  const { errors } = useFormState<ProfileFormValues>({ name: fields });
  return (
    <Card>
      <Disclosure
        label={t('editor.moreDeductions')}
        caption={fields.map((field) => t(`field.${field}.name`)).join(', ')}
        isInitiallyExpanded={fields.some((field) => getValues(field) !== '')}
        isForcedOpen={fields.some((field) => errors[field] !== undefined)}
      >
        {fields.map((field) => (
          <ProfileAmountField key={field} name={field} field={field} />
        ))}
      </Disclosure>
    </Card>
  );
}
