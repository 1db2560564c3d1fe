import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-text-scale';
import { useTranslate } from '@/hooks/use-translate';
import { useActiveHousehold, useHouseholdCount } from '@/services/households/queries';

/** Names the active household and opens the switcher. Hidden unless there are several households. */
export const HouseholdPill = memo(function HouseholdPill(): ReactNode {
  const t = useTranslate();
  const isLargeText = useIsLargeText();
  const { data: record } = useActiveHousehold();
  const { data: householdCount = 0 } = useHouseholdCount();
  if (!record || householdCount < 2) return null;

  return (
    <Touchable
      aria-label={`${record.label}: ${t('households.switch')}`}
      onPress={() => router.navigate('/households/switch')}
      style={styles.pill}
    >
      {!isLargeText && <Icon name="people" color="brand" size={18} />}
      <Typography isBold color="brand" numberOfLines={1}>
        {record.label}
      </Typography>
      <Icon name="swap-horizontal" color="brand" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.brandTint,
    borderWidth: 1,
    borderColor: colors.brandLine,
    borderRadius: radii.pill,
  },
});
