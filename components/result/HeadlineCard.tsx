import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import { ReadingLabel } from '@/components/result/ReadingLabel';
import type { ResultProps } from '@/components/result/types';
import { colors, radii, spacing } from '@/constants/theme';
import { getExpectedPayments } from '@/engine/assessment/verdict';
import { useTranslate } from '@/hooks/use-translate';
import { describePayment, describeResultAmount } from '@/lib/text/result-rows';
import { describeHeadline } from '@/lib/text/verdicts';

/** The sentence that answers, and the monthly payment under each reading. */
export const HeadlineCard = memo(function HeadlineCard({
  label,
  assessment,
  verdicts,
  citations,
}: ResultProps & { label: string }): ReactNode {
  const t = useTranslate();
  const { readings, householdSize } = assessment;
  const isProvisional = assessment.unknowns.length > 0;
  return (
    <View style={styles.card}>
      <Row isSpread>
        <Typography variant="caption" color="inverseSecondary">
          {label} · {t('format.householdOf', { size: householdSize })}
        </Typography>
        {isProvisional && <Badge tone="warning" label={t('provisional.badge')} />}
      </Row>
      <Typography role="heading" aria-level={2} variant="title" color="inverse">
        {describeHeadline(verdicts, t)}
      </Typography>
      {readings.map((reading) => {
        const { total } = getExpectedPayments(reading, verdicts);
        return (
          <View key={reading.carTestRuleId} style={styles.reading}>
            {readings.length > 1 && (
              <ReadingLabel isOnDark ruleId={reading.carTestRuleId} citations={citations} />
            )}
            <View accessible>
              {(total > 0 || readings.length > 1) && (
                <>
                  <Typography variant="caption" color="inverseSecondary">
                    {t('result.monthlyPayment')}
                  </Typography>
                  <Typography variant="amount" color="inverse">
                    {describePayment(total, isProvisional, t)}
                  </Typography>
                </>
              )}
              <Typography color="inverseSecondary">
                {t('result.recognizedIncome')}{' '}
                {describeResultAmount(reading.recognizedIncome, isProvisional, t)}
              </Typography>
            </View>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl, backgroundColor: colors.text, borderRadius: radii.card },
  reading: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.secondary,
  },
});
