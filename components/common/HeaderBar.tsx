import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_BAR_TEXT_SCALE, sizes } from '@/constants/theme';
import { TextScaleContext, useTextScale } from '@/hooks/use-text-scale';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The white bar under the status bar. Its text grows less than body text, to leave room for content. */
export function HeaderBar({ style, children }: Props): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const textScale = Math.min(useTextScale(), MAX_BAR_TEXT_SCALE);
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <View style={[styles.content, style]}>
        <TextScaleContext value={textScale}>{children}</TextScaleContext>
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
