import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useTranslate } from '@/hooks/use-translate';
import { moveFocusTo } from '@/lib/focus';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const ANIMATION = { duration: 200, reduceMotion: ReduceMotion.System };

function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

/**
 * Open for as long as it is mounted. The `Modal` around it moves focus in and back, hides the
 * screen behind from screen readers, and closes on Android's Back button and on Escape.
 */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const t = useTranslate();
  const topInset = useSafeAreaInsets().top + sizes.touchTarget;
  const paddingBottom = useBottomPadding() + spacing.md;
  const titleRef = useRef<Text>(null);
  const hasOpened = useRef(false);

  function handleSnap(): void {
    if (!hasOpened.current && titleRef.current) moveFocusTo(titleRef.current);
    hasOpened.current = true;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        {/* While the sheet slides in, the backdrop holds the focus and ignores a double tap. */}
        <View
          tabIndex={-1}
          onStartShouldSetResponder={() => hasOpened.current}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            enablePanDownToClose
            enableContentPanningGesture={false}
            topInset={topInset}
            onChange={handleSnap}
            onClose={onClose}
            style={styles.sheet}
          >
            <BottomSheetScrollView>
              <View onAccessibilityEscape={onClose} style={[styles.content, { paddingBottom }]}>
                <View style={styles.header}>
                  <Typography
                    ref={titleRef}
                    role="heading"
                    aria-level={2}
                    variant="title"
                    style={styles.title}
                  >
                    {title}
                  </Typography>
                  <IconButton icon="close" label={t('action.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSecondary,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1 },
});
