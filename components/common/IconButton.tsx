import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useThrottledPress } from '@/hooks/use-throttled-press';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: Props): ReactNode {
  const { isThrottled, handlePress } = useThrottledPress(onPress);
  return (
    <Touchable aria-label={label} onPress={handlePress} style={[styles.button, isThrottled && styles.inert]}>
      <Icon name={icon} color="text" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
