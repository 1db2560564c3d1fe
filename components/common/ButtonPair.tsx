import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarTextScale } from '@/components/common/BarTextScale';
import { Button, type ButtonProps } from '@/components/common/Button';
import { spacing } from '@/constants/theme';

interface Props {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons of equal width, with the main action on the right. */
export function ButtonPair({ secondary, primary }: Props): ReactNode {
  return (
    <View style={styles.pair}>
      <BarTextScale>
        <Button variant="neutral" {...secondary} style={styles.button} />
        <Button {...primary} style={styles.button} />
      </BarTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
