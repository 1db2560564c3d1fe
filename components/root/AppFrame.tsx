import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

/**
 * A phone-width column that replaces the splash screen. It pads for the keyboard once for all
 * screens, because an edge-to-edge Android window does not shrink.
 */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <View style={styles.window}>
      <StatusBar style="dark" />
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.column}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.line },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, backgroundColor: colors.page },
});
