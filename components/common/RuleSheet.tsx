import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureTable } from '@/components/common/FigureTable';
import { Sheet } from '@/components/common/Sheet';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import type { Citation } from '@/engine/rules/schema';
import { useTranslate } from '@/hooks/use-translate';
import { describeCitation, type Explanation } from '@/lib/text/common';

interface Props {
  title: string;
  explanation: Explanation;
  citations: Citation[];
  onClose: () => void;
}

export function RuleSheet({ title, explanation, citations, onClose }: Props): ReactNode {
  const t = useTranslate();
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography>{explanation.sentence}</Typography>
      <FigureTable figures={explanation.figures} />
      {citations.map((citation) => (
        <View key={citation.id} accessible style={styles.citation}>
          <Typography variant="caption" color="text">
            {t('rule.id', { id: citation.id })}
          </Typography>
          <Typography variant="caption">
            {t('rule.source', { source: describeCitation(citation, t) })}
          </Typography>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  citation: { padding: spacing.md, backgroundColor: colors.page, borderRadius: radii.input },
});
