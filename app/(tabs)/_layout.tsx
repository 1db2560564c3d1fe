import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { TabHeader } from '@/components/common/TabHeader';
import { HouseholdPill } from '@/components/households/HouseholdPill';
import { renderWithErrorBoundary } from '@/components/root/CrashScreen';
import { colors, fonts, fontSizes, sizes, spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTranslate } from '@/hooks/use-translate';
import { usePrefetchOnFocus } from '@/services/records/prefetch';
import { prefetchSavedResults } from '@/services/results/queries';

/** The largest at which four labels fit across a 320-point screen. */
const MAX_LABEL_SCALE = 1.15;

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'results', icon: 'bookmark' },
  { name: 'changes', icon: 'newspaper' },
  { name: 'settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  const t = useTranslate();
  const paddingBottom = useBottomPadding();
  const fontSize = fontSizes.caption * Math.min(useTextScale(), MAX_LABEL_SCALE);
  usePrefetchOnFocus(prefetchSavedResults);
  return (
    <>
      <TabHeader>
        <HouseholdPill />
      </TabHeader>
      <Tabs
        screenLayout={renderWithErrorBoundary}
        screenOptions={{
          headerShown: false,
          sceneStyle: styles.scene,
          tabBarActiveTintColor: colors.brand,
          tabBarInactiveTintColor: colors.secondary,
          tabBarHideOnKeyboard: true,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: [styles.label, { fontSize }],
          tabBarStyle: [styles.bar, { height: sizes.tabBar + paddingBottom, paddingBottom }],
        }}
      >
        {TABS.map(({ name, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  color={focused ? 'brand' : 'secondary'}
                  size={24}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.page },
  bar: { backgroundColor: colors.card, borderTopColor: colors.line },
  label: { fontFamily: fonts.semibold, fontWeight: 'normal', lineHeight: spacing.xl, flexShrink: 0 },
});
