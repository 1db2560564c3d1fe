import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-text-scale';

export interface ChoiceContent {
  label: string;
  description?: string;
  /** Set by another answer, so it cannot be changed here. */
  isLocked?: boolean;
}

interface Props extends ChoiceContent {
  role: 'radio' | 'checkbox';
  /** A chip shares its row with others. A row fills the width and can have a description. */
  layout?: 'chip' | 'row';
  isChecked: boolean;
  onPress: () => void;
}

const MARK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export function Choice({
  role,
  layout = 'row',
  label,
  description,
  isLocked,
  isChecked,
  onPress,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const isChip = layout === 'chip';
  const isHighlighted = isChecked && !isLocked;
  const icon = MARK_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  const labelText = (
    <Typography isBold isCentered={isChip} color={isHighlighted ? 'brandDark' : 'text'}>
      {label}
    </Typography>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isLocked}
      onPress={onPress}
      style={[
        styles.choice,
        styles[layout],
        isLargeText && styles.wrapping,
        isChecked && styles.checked,
        isLocked && styles.locked,
      ]}
    >
      {!isChip && <Icon name={icon} color={isHighlighted ? 'brand' : 'outline'} size={24} />}
      {description === undefined ? (
        labelText
      ) : (
        <View style={styles.text}>
          {labelText}
          <Typography variant="caption">{description}</Typography>
        </View>
      )}
      {isChip && isChecked && (
        <View style={styles.chipMark}>
          <Icon name="checkmark-circle" color="brand" size={20} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderWidth: 1.5,
    borderColor: colors.inverseSecondary,
    borderRadius: radii.chip,
  },
  chip: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  row: { width: '100%', columnGap: spacing.md, paddingHorizontal: spacing.md },
  // Text that needs more than one line goes under the mark, at full width.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', paddingHorizontal: spacing.sm },
  checked: { backgroundColor: colors.brandTint, borderColor: colors.brand },
  locked: { backgroundColor: colors.page, borderColor: colors.line },
  text: { flexShrink: 1, maxWidth: '100%' },
  chipMark: {
    position: 'absolute',
    top: -7,
    right: -5,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
  },
});
