import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Field, FieldError, type FieldProps } from '@/components/common/Field';
import { InputBox } from '@/components/common/InputBox';
import { Row } from '@/components/common/Row';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { addDays, countDaysBetween } from '@/engine/calendar';
import { parsePastDate, toDateInput, type DateInput } from '@/engine/input/date';
import { useIsLargeText } from '@/hooks/use-text-scale';
import { useTranslate } from '@/hooks/use-translate';
import { describeInputError } from '@/lib/text/input-errors';
import { useRules } from '@/services/rules/queries';

interface Props extends FieldProps {
  value: DateInput;
  /** Also reports an incomplete date. Set it after the user tries to continue. */
  isRequired: boolean;
  onChange: (value: DateInput) => void;
}

const DATE_PARTS = ['year', 'month', 'day'] as const;

/** Three boxes for a date that is not in the future. */
export function DateField({
  value,
  isRequired,
  error: externalError,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const t = useTranslate();
  const { today } = useRules();
  const yearInputRef = useRef<TextInput>(null);
  const yearStyle = useIsLargeText() ? styles.fullWidthBox : styles.yearBox;
  const parsed = parsePastDate(value, today);
  const hasError = !parsed.ok && (isRequired || parsed.error !== 'dateIncomplete');
  const error = hasError ? describeInputError(parsed.error, t) : externalError;

  return (
    <Field inputRef={yearInputRef} error={error} {...fieldProps}>
      <View style={styles.boxes}>
        {DATE_PARTS.map((part) => (
          <View key={part} style={part === 'year' ? yearStyle : styles.box}>
            <Typography aria-hidden variant="caption">
              {t(`date.${part}`)}
            </Typography>
            <InputBox
              ref={part === 'year' ? yearInputRef : undefined}
              aria-label={`${fieldProps.label}: ${t(`date.${part}`)}`}
              inputMode="numeric"
              isInvalid={error !== undefined}
              value={value[part]}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
              style={styles.input}
            />
          </View>
        ))}
      </View>
      <FieldError message={error} />
      {parsed.ok && (
        <Typography aria-live="polite" color="brandDark">
          {t('date.echo', { date: parsed.value, count: countDaysBetween(parsed.value, today) })}
        </Typography>
      )}
      <Row>
        <TextButton
          icon="today-outline"
          label={t('date.today')}
          onPress={() => onChange(toDateInput(today))}
        />
        <TextButton
          icon="arrow-undo-outline"
          label={t('date.yesterday')}
          onPress={() => onChange(toDateInput(addDays(today, -1)))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  fullWidthBox: { width: '100%' },
  boxes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  yearBox: { flex: 4 },
  box: { flex: 3 },
  input: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
