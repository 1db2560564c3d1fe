import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureLine } from '@/components/common/FigureLine';
import { Icon } from '@/components/common/Icon';
import { RuleSheet } from '@/components/common/RuleSheet';
import { Touchable } from '@/components/common/Touchable';
import { colors, spacing } from '@/constants/theme';
import { selectCitations } from '@/engine/rules/lookup';
import type { Citation } from '@/engine/rules/schema';
import { useTranslate } from '@/hooks/use-translate';
import { describeFigure } from '@/lib/text/common';
import type { ExplainedFigure } from '@/lib/text/result-rows';

function ExplainedRow({ row, citations }: { row: ExplainedFigure; citations: Citation[] }): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const { label, caption, value, explanation, isTotal } = row;
  return (
    <>
      <Touchable
        aria-label={describeFigure(row)}
        accessibilityHint={t('rule.openHint')}
        onPress={() => setIsOpen(true)}
        style={[styles.row, isTotal && styles.totalRow]}
      >
        <View style={styles.text}>
          <FigureLine label={label} caption={caption} value={value} isTotal={isTotal} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {isOpen && (
        <RuleSheet
          title={label}
          explanation={{
            ...explanation,
            figures: [...explanation.figures, { label: t('explain.outcome'), value }],
          }}
          citations={selectCitations(citations, row.ruleIds)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A table in which each row opens its rule. */
export function ExplainedTable({
  rows,
  citations,
}: {
  rows: ExplainedFigure[];
  citations: Citation[];
}): ReactNode {
  return (
    <View>
      {rows.map((row) => (
        <ExplainedRow key={row.label} row={row} citations={citations} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.page,
  },
  totalRow: { borderTopColor: colors.outline },
  text: { flex: 1 },
});
