import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarTextScale } from '@/components/common/BarTextScale';
import { colors, sizes } from '@/constants/theme';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The white bar under the status bar. */
export function HeaderBar({ style, children }: Props): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <View style={[styles.content, style]}>
        <BarTextScale>{children}</BarTextScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  content: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
