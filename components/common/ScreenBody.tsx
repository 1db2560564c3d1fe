import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useIsLargeText } from '@/hooks/use-text-scale';

/** Scrolls the enclosing `ScreenBody` so that `view` is at its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The margins and gaps of a screen's scrolling content. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const paddingBottom = useBottomPadding() + spacing.lg;
  return [styles.content, useIsLargeText() && styles.narrowMargins, { paddingBottom }];
}

/** The scrolling column of cards under a header. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const contentStyle = useContentStyle();

  const scrollToView = useCallback((view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: top - spacing.lg, animated: false });
    });
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  narrowMargins: { paddingHorizontal: spacing.sm },
});
