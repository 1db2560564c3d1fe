import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import { AmountField } from '@/components/common/AmountField';
import { ChoiceField, type ChoiceFieldProps } from '@/components/common/ChoiceField';
import type { FieldProps } from '@/components/common/Field';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { YesNoField } from '@/components/common/YesNoField';
import { useProfileField } from '@/components/editor/use-profile-field';
import type { AmountField as AmountFieldName } from '@/engine/household/amounts';
import type { AmountText, ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

type Named<Value> = { name: FieldPathByValue<ProfileFormValues, Value> };
type ChoiceProps = Pick<ChoiceFieldProps<string | number>, 'label' | 'hint' | 'layout' | 'options'>;

/** `field` selects the label and the hint. */
export function ProfileAmountField({
  name,
  field,
  isRequired,
}: Named<AmountText> & { field: AmountFieldName; isRequired?: boolean }): ReactNode {
  const t = useTranslate();
  const { guidance } = useRules().pack;
  const { props, onChange, onBlur } = useProfileField(name);
  return (
    <AmountField
      allowsUnknown
      isRequired={isRequired}
      label={t(`field.${field}.label`)}
      hint={t(`field.${field}.hint`, guidance)}
      onChange={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

export function ProfileTextField({
  name,
  ...textProps
}: Named<string> & Omit<TextFieldProps, 'value' | 'onChange'>): ReactNode {
  const { props, onChange, onBlur } = useProfileField(name);
  return <TextField onChange={onChange} onBlur={onBlur} {...textProps} {...props} />;
}

export function ProfileChoiceField({
  name,
  ...choiceProps
}: Named<string | number | null> & ChoiceProps): ReactNode {
  const { props, onChange } = useProfileField(name);
  return <ChoiceField onSelect={onChange} {...choiceProps} {...props} />;
}

export function ProfileYesNoField({ name, ...fieldProps }: Named<boolean | null> & FieldProps): ReactNode {
  const { props, onChange } = useProfileField(name);
  return <YesNoField onSelect={onChange} {...fieldProps} {...props} />;
}
