import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice, type ChoiceContent } from '@/components/common/Choice';
import { Field, FieldError, type FieldProps } from '@/components/common/Field';
import { spacing } from '@/constants/theme';

export interface ChoiceOption<Value> extends ChoiceContent {
  value: Value;
}

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: ChoiceOption<Value>[];
  layout?: 'chip' | 'row';
  /** An array makes the options checkboxes. */
  value: Value | Value[] | null;
  /** Receives the option that was tapped. */
  onSelect: (value: Value) => void;
}

export function ChoiceField<Value extends string | number | boolean>({
  options,
  layout = 'chip',
  value,
  onSelect,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  const isMultiple = Array.isArray(value);
  return (
    <Field {...fieldProps}>
      <FieldError message={fieldProps.error} />
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={fieldProps.label} style={styles.options}>
        {options.map(({ value: optionValue, ...content }) => (
          <Choice
            key={String(optionValue)}
            role={isMultiple ? 'checkbox' : 'radio'}
            layout={layout}
            isChecked={isMultiple ? value.includes(optionValue) : value === optionValue}
            onPress={() => onSelect(optionValue)}
            {...content}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
