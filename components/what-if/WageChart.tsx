import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Line, Polygon } from 'react-native-svg';

import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import type { WagePoint } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  curve: WagePoint[];
  limitAmounts: number[];
  selectedPoint: WagePoint;
  /** Receives the wage under a tap or a drag. */
  onSelect: (wage: number) => void;
}

/** The drawing's own units. It is stretched to the available width. */
const WIDTH = 300;
const HEIGHT = 160;
const MARKER_SIZE = 16;
const DRAG_START_DISTANCE = 8;

/** Wage against wage plus benefits. A dashed line marks the wage at which each benefit ends. */
export function WageChart({ curve, limitAmounts, selectedPoint, onSelect }: Props): ReactNode {
  const t = useTranslate();
  const [layoutWidth, setLayoutWidth] = useState(WIDTH);
  const maxWage = curve[curve.length - 1].wage;
  const maxTotal = Math.max(...curve.map(({ total }) => total));
  const toX = (wage: number): number => (wage / maxWage) * WIDTH;
  const toY = (amount: number): number => HEIGHT - (amount / maxTotal) * HEIGHT;
  const baseline = `${WIDTH},${HEIGHT} 0,${HEIGHT}`;

  const handleTouch = ({ x }: { x: number }): void =>
    onSelect(Math.min(1, Math.max(0, x / layoutWidth)) * maxWage);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
      .runOnJS(true)
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <View accessible role="img" aria-label={t('whatIf.chartDescription')} style={styles.chart}>
      <Typography variant="caption">{t('whatIf.verticalAxis', { amount: maxTotal })}</Typography>
      <GestureHandlerRootView style={styles.plot}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} onLayout={({ nativeEvent }) => setLayoutWidth(nativeEvent.layout.width)}>
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
              <Polygon
                points={`${curve.map(({ wage, total }) => `${toX(wage)},${toY(total)}`).join(' ')} ${baseline}`}
                fill={colors.brand}
              />
              <Polygon points={`${WIDTH},${toY(maxWage)} ${baseline}`} fill={colors.inverseSecondary} />
              {limitAmounts.map((amount, index) => (
                <Line
                  key={index}
                  x1={toX(amount)}
                  x2={toX(amount)}
                  y1={0}
                  y2={HEIGHT}
                  stroke={colors.text}
                  strokeDasharray="3 3"
                />
              ))}
            </Svg>
            {selectedPoint.wage <= maxWage && (
              <View
                style={[
                  styles.marker,
                  { left: `${(selectedPoint.wage / maxWage) * 100}%`, top: toY(selectedPoint.total) },
                ]}
              />
            )}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row isSpread>
        <Typography variant="caption">{t('whatIf.horizontalAxis', { amount: 0 })}</Typography>
        <Typography variant="caption">{t('whatIf.horizontalAxis', { amount: maxWage })}</Typography>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: HEIGHT },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    backgroundColor: colors.card,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
});
