import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import type { BenefitLimit } from '@/engine/assessment/qualifying-range';
import { listLimitAmounts, type WagePoint } from '@/engine/what-if';
import { useTranslate } from '@/hooks/use-translate';

interface Props {
  curve: WagePoint[];
  limits: BenefitLimit[];
  selectedPoint: WagePoint;
  /** Receives the wage under a tap or a drag. */
  onSelect: (wage: number) => void;
}

const HEIGHT = 160;
const MARKER_SIZE = 16;
const DRAG_START_DISTANCE = 8;

const WageColumns = memo(function WageColumns({
  curve,
  maxTotal,
}: {
  curve: WagePoint[];
  maxTotal: number;
}): ReactNode {
  const toHeight = (amount: number): number => (amount / maxTotal) * HEIGHT;
  return (
    <View style={styles.columns}>
      {curve.map(({ wage, total }) => (
        <View key={wage} style={[styles.totalColumn, { height: toHeight(total) }]}>
          <View style={[styles.benefitSegment, { height: toHeight(total - wage) }]} />
        </View>
      ))}
    </View>
  );
});

/** Wage against wage plus benefits. A line marks the wage at which each benefit ends. */
export function WageChart({ curve, limits, selectedPoint, onSelect }: Props): ReactNode {
  const t = useTranslate();
  const [layoutWidth, setLayoutWidth] = useState(1);
  const maxWage = curve[curve.length - 1].wage;
  const maxTotal = Math.max(...curve.map(({ total }) => total));
  const toLeft = (wage: number): DimensionValue => `${(wage / maxWage) * 100}%`;
  const markerTop = (1 - selectedPoint.total / maxTotal) * HEIGHT;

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
            <WageColumns curve={curve} maxTotal={maxTotal} />
            {listLimitAmounts(limits).map((amount, index) => (
              <View key={index} style={[styles.limit, { left: toLeft(amount) }]} />
            ))}
            {selectedPoint.wage <= maxWage && (
              <View style={[styles.marker, { left: toLeft(selectedPoint.wage), top: markerTop }]} />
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
  columns: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  totalColumn: { flex: 1, backgroundColor: colors.inverseSecondary },
  benefitSegment: { backgroundColor: colors.brand },
  limit: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.success,
  },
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
