import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, type ColorName } from '@/constants/theme';

const ANIMATION = { duration: 450, reduceMotion: ReduceMotion.System };

/** Decorative. `ratio` is the filled share of the track, and is clamped to 1. */
export function ProgressBar({ ratio, color }: { ratio: number; color: ColorName }): ReactNode {
  const scale = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(Math.min(1, ratio), ANIMATION));
  }, [ratio, scale]);

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, overflow: 'hidden', backgroundColor: colors.line, borderRadius: radii.pill },
  fill: { flex: 1, transformOrigin: 'left' },
});
