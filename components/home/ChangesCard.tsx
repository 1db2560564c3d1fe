import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { TextButton } from '@/components/common/TextButton';
import { getPackYear } from '@/engine/rules/lookup';
import { useTranslate } from '@/hooks/use-translate';
import { selectPackText } from '@/lib/i18n';
import { useRules } from '@/services/rules/queries';

export const ChangesCard = memo(function ChangesCard(): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const [firstChange] = selectPackText(pack.changes, pack.changesEn, t);
  return (
    <Notice tone="brand" title={t('changes.title', { year: getPackYear(pack) })} message={firstChange}>
      <TextButton
        icon="arrow-forward-circle"
        label={t('changes.open')}
        onPress={() => router.navigate('/changes')}
      />
    </Notice>
  );
});
