import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import { VERDICT_TONES } from '@/components/common/VerdictBadge';
import { colors, spacing, tones } from '@/constants/theme';
import type { BenefitStatus } from '@/engine/assessment/types';
import { getReadingVerdict } from '@/engine/assessment/verdict';
import { useTranslate } from '@/hooks/use-translate';

/** Where the threshold mark stands on the track, which leaves room to show an excess. */
const THRESHOLD_POSITION = 0.75;

/** An income against a benefit's threshold. Screen readers hear it as one sentence. */
export function MarginBar({ status }: { status: BenefitStatus }): ReactNode {
  const t = useTranslate();
  const { income, threshold, type, range } = status;
  const { accent } = tones[VERDICT_TONES[getReadingVerdict(status)]];
  const incomeText = t(range ? 'margin.knownIncome' : 'margin.income', { amount: income });
  const thresholdText = t('margin.threshold', { amount: threshold });
  const relation = income > threshold ? 'over' : 'under';
  const marginText = t(`margin.${income === threshold ? 'equal' : relation}`, {
    amount: Math.abs(income - threshold),
  });
  const sentence = `${t(`benefit.name.${type}`)}: ${incomeText}, ${thresholdText}, ${marginText}`;

  return (
    <View accessible role="img" aria-label={sentence} style={styles.container}>
      <Typography isBold color={accent}>
        {range ? t('margin.provisional', { margin: marginText }) : marginText}
      </Typography>
      <View style={styles.track}>
        <ProgressBar ratio={(income / threshold) * THRESHOLD_POSITION} color={accent} />
        <View style={styles.thresholdMark} />
      </View>
      <Row isSpread>
        <Typography variant="caption">{incomeText}</Typography>
        <Typography variant="caption">{thresholdText}</Typography>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: { paddingVertical: spacing.xs },
  thresholdMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${THRESHOLD_POSITION * 100}%`,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
});
