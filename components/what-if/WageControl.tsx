import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/common/AmountField';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import { WAGE_STEP } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  onStep: (difference: number) => void;
}

const STEPS = [
  { name: 'decrease', difference: -WAGE_STEP },
  { name: 'increase', difference: WAGE_STEP },
] as const;

/** The wage as text, with two buttons that can be tapped in quick succession. */
export function WageControl({ text, error, onChangeText, onStep }: Props): ReactNode {
  const t = useTranslate();
  return (
    <>
      <AmountField
        label={t('whatIf.wage')}
        hint={t('whatIf.wageHint')}
        error={error}
        value={text}
        onChange={(value) => onChangeText(value ?? '')}
      />
      <View style={styles.steps}>
        {STEPS.map(({ name, difference }) => (
          <Touchable key={name} onPress={() => onStep(difference)} style={styles.step}>
            <Typography isBold isCentered color="brand">
              {t(`whatIf.${name}`, { amount: WAGE_STEP })}
            </Typography>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  step: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    padding: spacing.sm,
    backgroundColor: colors.brandTint,
    borderRadius: radii.input,
  },
});
