import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import { selectCitations } from '@/engine/rules/lookup';
import type { CarTestRuleId } from '@/engine/rules/rule-ids';
import type { Citation } from '@/engine/rules/schema';
import { useTranslate } from '@/hooks/use-translate';
import { describeCitations } from '@/lib/text/common';

interface Props {
  ruleId: CarTestRuleId;
  /** Left out where the same screen has already given the source. */
  citations?: Citation[];
  isOnDark?: boolean;
}

/** Names one of two car tests, with its source. */
export function ReadingLabel({ ruleId, citations, isOnDark }: Props): ReactNode {
  const t = useTranslate();
  return (
    <View accessible style={styles.label}>
      <Typography isBold color={isOnDark ? 'inverse' : 'brandDark'}>
        {t(`carTest.name.${ruleId}`)}
      </Typography>
      {citations && (
        <Typography variant="caption" color={isOnDark ? 'inverseSecondary' : 'secondary'}>
          {describeCitations(selectCitations(citations, [ruleId]), t)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
});
