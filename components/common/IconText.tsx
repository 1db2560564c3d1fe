import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { TONE_ICONS } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { spacing, tones, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-text-scale';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export const IconText = memo(function IconText({ text, tone = 'brand', icon }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.line}>
      <View style={isLargeText ? styles.largeIcon : styles.icon}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={tones[tone].accent} size={20} />
      </View>
      <Typography>{text}</Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  // These centre the icon on the first line.
  icon: { paddingTop: 3 },
  largeIcon: { paddingTop: spacing.sm },
});
