import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/use-bottom-padding';

/** Scrolls the enclosing `ScreenBody` so that `view` is at its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The scrolling column of cards under a header. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const paddingBottom = useBottomPadding() + spacing.lg;

  const scrollToView = useCallback((view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: top - spacing.lg, animated: false });
    });
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
