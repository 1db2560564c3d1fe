import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { TEXT_SIZES } from '@/constants/theme';
import { useTranslate } from '@/hooks/use-translate';
import { LANGUAGES } from '@/lib/i18n';
import { useUpdateSettings } from '@/services/settings/mutations';
import { useLanguage, useSetting } from '@/services/settings/queries';

export function AppearanceCard(): ReactNode {
  const t = useTranslate();
  const currentLanguage = useLanguage();
  const currentTextSize = useSetting('textSize');
  const updateSettings = useUpdateSettings();
  return (
    <Card title={t('settings.appearance')}>
      <ChoiceField
        label={t('settings.textSize')}
        hint={t('settings.textSizeHint')}
        options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSizes.${value}`) }))}
        value={currentTextSize}
        onSelect={(textSize) => updateSettings({ textSize })}
      />
      <ChoiceField
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t('languageName', { lng: value }) }))}
        value={currentLanguage}
        onSelect={(language) => updateSettings({ language })}
      />
    </Card>
  );
}
