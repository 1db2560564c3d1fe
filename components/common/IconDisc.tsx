import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { colors, radii, tones, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  size: keyof typeof ICON_SIZES;
  tone?: Tone;
}

const ICON_SIZES = { small: 20, medium: 22, large: 40 };

export const IconDisc = memo(function IconDisc({ icon, size, tone = 'brand' }: Props): ReactNode {
  return (
    <View style={[styles.disc, styles[size], { backgroundColor: colors[tones[tone].tint] }]}>
      <Icon name={icon} color={tones[tone].accent} size={ICON_SIZES[size]} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36, borderRadius: radii.chip },
  medium: { width: 42, height: 42, borderRadius: radii.pill },
  large: { width: 80, height: 80, borderRadius: radii.pill },
});
