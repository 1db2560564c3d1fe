import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { spacing, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-text-scale';

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  caption?: string;
  onPress: () => void;
}

/** Large text needs the chevron's space, so its colour marks the row as a link instead. */
export function MenuRow({ icon, tone, label, caption, onPress }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc icon={icon} tone={tone} size="small" />
      <View style={styles.text}>
        <Typography isBold color={isLargeText ? 'brand' : 'text'}>
          {label}
        </Typography>
        {caption !== undefined && <Typography variant="caption">{caption}</Typography>}
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
