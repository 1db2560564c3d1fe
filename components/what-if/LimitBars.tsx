import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureLine } from '@/components/common/FigureLine';
import { colors, radii, spacing } from '@/constants/theme';
import type { BenefitLimit } from '@/engine/assessment/qualifying-range';
import { useTranslate } from '@/hooks/use-translate';
import { listRangeFigures } from '@/lib/text/verdicts';

/** One bar for each benefit on the chart's wage axis, which ends where the benefit does. */
export const LimitBars = memo(function LimitBars({
  limits,
  maxWage,
}: {
  limits: BenefitLimit[];
  maxWage: number;
}): ReactNode {
  const t = useTranslate();
  return (
    <View role="list" style={styles.list}>
      {listRangeFigures(limits, t).map(({ label, value }, index) => {
        const { range } = limits[index];
        const limit = range.kind === 'atMost' ? range.amount : 0;
        return (
          <View key={label} accessible role="listitem" aria-label={`${label}: ${value}`}>
            <FigureLine label={label} value={value} />
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${Math.min(1, limit / maxWage) * 100}%` }]} />
            </View>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  track: { height: 6, marginTop: spacing.xs, backgroundColor: colors.line, borderRadius: radii.pill },
  fill: { flex: 1, backgroundColor: colors.success, borderRadius: radii.pill },
});
