import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { HeaderBar } from '@/components/common/HeaderBar';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { useTranslate } from '@/hooks/use-translate';

const LOGO = require('@/assets/images/logo.png');

/** The wordmark, with `children` at the right. */
export function TabHeader({ children }: { children?: ReactNode }): ReactNode {
  const t = useTranslate();
  return (
    <HeaderBar style={styles.bar}>
      <View style={styles.wordmark}>
        <Image aria-hidden source={LOGO} style={styles.logo} />
        <Typography role="heading" aria-level={1} variant="title" style={styles.name}>
          {t('appName')}
        </Typography>
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingHorizontal: spacing.lg },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logo: { width: 32, height: 32 },
  name: { letterSpacing: -0.5 },
});
