import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { TONE_ICONS } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { accent, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={accent} size={17} />
      <Typography variant="caption" isBold color={accent}>
        {label}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});
