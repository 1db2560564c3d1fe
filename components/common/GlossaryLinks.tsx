import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type ko from '@/assets/locales/ko.json';
import { Sheet } from '@/components/common/Sheet';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { useTranslate } from '@/hooks/use-translate';

export type GlossaryTerm = keyof typeof ko.glossary.terms;

/** Official terms, each of which opens its meaning in one sentence. */
export function GlossaryLinks({ terms }: { terms: GlossaryTerm[] }): ReactNode {
  const t = useTranslate();
  const [openTerm, setOpenTerm] = useState<GlossaryTerm | null>(null);
  return (
    <View style={styles.links}>
      <Typography variant="caption" style={styles.hint}>
        {t('glossary.hint')}
      </Typography>
      {terms.map((term) => {
        const name = t(`glossary.terms.${term}.name`);
        return (
          <TextButton
            key={term}
            icon="help-circle-outline"
            label={name}
            spokenLabel={t('glossary.open', { name })}
            onPress={() => setOpenTerm(term)}
          />
        );
      })}
      {openTerm && (
        <Sheet title={t(`glossary.terms.${openTerm}.name`)} onClose={() => setOpenTerm(null)}>
          <Typography>{t(`glossary.terms.${openTerm}.meaning`)}</Typography>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  hint: { width: '100%' },
});
