import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { colors, spacing, tones, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

interface Props {
  tone: Tone;
  title: string;
  message?: string;
  /** Announces the notice when it appears or its title changes. */
  isAlert?: boolean;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
  neutral: 'help-circle',
};

export const Notice = memo(function Notice({
  tone,
  title,
  message,
  isAlert,
  accessory,
  children,
}: Props): ReactNode {
  const { accent, text, tint, line } = tones[tone];
  const cardStyle = useCardStyle();
  useAnnouncement(isAlert ? title : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[cardStyle, styles.notice, { backgroundColor: colors[tint], borderColor: colors[line] }]}
    >
      <View style={styles.header}>
        <Icon name={TONE_ICONS[tone]} color={accent} />
        <Typography isBold color={text} style={styles.title}>
          {title}
        </Typography>
        {accessory}
      </View>
      {message !== undefined && <Typography color={text}>{message}</Typography>}
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
