import { useController, useFormContext, type FieldPath, type FieldPathValue } from 'react-hook-form';

import type { FieldHandle } from '@/components/common/Field';
import type { ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';
import { describeInputError } from '@/lib/text/input-errors';

export type ProfileFieldName = FieldPath<ProfileFormValues>;

interface ProfileField<Value> {
  /** The props that every field component takes. */
  props: { value: Value; error: string | undefined; ref: (handle: FieldHandle | null) => void };
  onChange: (value: Value) => void;
  onBlur: () => void;
}

/** Binds a field to the profile form. Editing clears its error, and leaving it validates it. */
export function useProfileField<Name extends ProfileFieldName>(
  name: Name,
): ProfileField<FieldPathValue<ProfileFormValues, Name>> {
  const t = useTranslate();
  const { clearErrors } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController<ProfileFormValues, Name>({ name });
  const errorCode = fieldState.error?.message;
  return {
    props: { value: field.value, ref: field.ref, error: errorCode && describeInputError(errorCode, t) },
    onBlur: field.onBlur,
    onChange(value) {
      if (errorCode) clearErrors(name);
      field.onChange(value);
    },
  };
}
