import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Typography } from '@/components/common/Typography';
import { colors, fonts, fontSizes, LINE_HEIGHT_RATIO, radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';

export interface InputBoxProps extends Omit<TextInputProps, 'onBlur'> {
  unit?: string;
  isInvalid?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function InputBox({ unit, isInvalid, onBlur, style, ...inputProps }: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = fontSizes.body * useTextScale();

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        aria-invalid={isInvalid}
        autoComplete="off"
        autoCorrect={false}
        placeholderTextColor={colors.outline}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          { fontSize },
          inputProps.multiline && { lineHeight: fontSize * LINE_HEIGHT_RATIO },
          style,
        ]}
        {...inputProps}
      />
      {unit !== undefined && (
        <Typography aria-hidden color="secondary" style={styles.unit}>
          {unit}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
  },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0, paddingRight: spacing.md },
});
