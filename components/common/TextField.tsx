import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Field, FieldError, type FieldProps } from '@/components/common/Field';
import { InputBox, type InputBoxProps } from '@/components/common/InputBox';

export interface TextFieldProps
  extends FieldProps, Pick<InputBoxProps, 'unit' | 'placeholder' | 'inputMode' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
}

export function TextField({ label, hint, error, ref, onChange, ...inputProps }: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  return (
    <Field ref={ref} inputRef={inputRef} label={label} hint={hint} error={error}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        {...inputProps}
      />
      <FieldError message={error} />
    </Field>
  );
}
