import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AmountEcho } from '@/components/common/AmountEcho';
import { Field, FieldError, type FieldProps } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { InputBox } from '@/components/common/InputBox';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { AmountText } from '@/engine/profile-form/values';
import { useIsLargeText } from '@/hooks/use-text-scale';
import { useTranslate } from '@/hooks/use-translate';

interface Props extends FieldProps {
  value: AmountText;
  /** Offers "I don't know" while the field is blank, so choosing it never discards text. */
  allowsUnknown?: boolean;
  /** A blank field does not mean 0, so it shows no 0. */
  isRequired?: boolean;
  onChange: (text: AmountText) => void;
  onBlur?: () => void;
}

/** Number pads have no Hangul, so the two units are keys beside the input. */
const UNIT_KEYS = [
  { symbol: '만', name: 'man' },
  { symbol: '억', name: 'eok' },
] as const;

export function AmountField({
  value,
  allowsUnknown,
  isRequired,
  onChange,
  onBlur,
  ...fieldProps
}: Props): ReactNode {
  const t = useTranslate();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const { label, error } = fieldProps;
  const isUnknown = value === null;
  const text = value ?? '';
  const blankPlaceholder = isRequired ? undefined : '0';

  function handleUnitPress(symbol: string): void {
    onChange(text + symbol);
    inputRef.current?.focus();
  }

  return (
    <Field inputRef={inputRef} {...fieldProps}>
      <View style={styles.controls}>
        <View style={isLargeText ? styles.fullWidthInput : styles.input}>
          <InputBox
            ref={inputRef}
            aria-label={label}
            inputMode="decimal"
            placeholder={isUnknown ? t('amount.unknownValue') : blankPlaceholder}
            unit={t('amount.unit')}
            isInvalid={error !== undefined}
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
        {UNIT_KEYS.map(({ symbol, name }) => (
          <Touchable
            key={name}
            aria-label={t(`amount.key.${name}`)}
            onPress={() => handleUnitPress(symbol)}
            style={[styles.key, isLargeText && styles.input]}
          >
            <Typography isBold color="brand">
              {symbol}
            </Typography>
          </Touchable>
        ))}
      </View>
      <View style={styles.feedback}>
        {error === undefined ? (
          <AmountEcho text={text} onChange={onChange} />
        ) : (
          <FieldError message={error} />
        )}
        {allowsUnknown && text === '' && (
          <Touchable
            role="checkbox"
            aria-checked={isUnknown}
            aria-label={`${t('amount.unknown')}: ${label}`}
            onPress={() => onChange(isUnknown ? '' : null)}
            style={styles.unknownToggle}
          >
            <Icon name={isUnknown ? 'checkbox' : 'square-outline'} color={isUnknown ? 'brand' : 'outline'} />
            <Typography color={isUnknown ? 'brand' : 'secondary'}>{t('amount.unknown')}</Typography>
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  input: { flex: 1 },
  fullWidthInput: { width: '100%' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandTint,
    borderRadius: radii.input,
  },
  // The height is reserved, so that fields below don't move under a finger when feedback changes.
  feedback: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.xs },
  unknownToggle: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.sm },
});
