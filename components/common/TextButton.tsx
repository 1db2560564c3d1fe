import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { useThrottledPress } from '@/hooks/use-throttled-press';

interface Props {
  label: string;
  /** A fuller name for screen readers. It must contain `label`. */
  spokenLabel?: string;
  icon?: IconName;
  onPress: () => void;
}

export function TextButton({ label, spokenLabel, icon, onPress }: Props): ReactNode {
  const { handlePress } = useThrottledPress(onPress);
  return (
    <Touchable aria-label={spokenLabel} onPress={handlePress} style={styles.button}>
      {icon && <Icon name={icon} color="brand" size={20} />}
      <Typography isBold color="brand">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.sm,
    maxWidth: '100%',
  },
});
