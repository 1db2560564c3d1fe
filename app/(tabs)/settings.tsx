import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/common/PageTitle';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Typography } from '@/components/common/Typography';
import { AppearanceCard } from '@/components/settings/AppearanceCard';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { RulesUpdateCard } from '@/components/settings/RulesUpdateCard';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <PageTitle>{t('tabs.settings')}</PageTitle>
      <AppearanceCard />
      <RulesUpdateCard />
      <PrivacyCard />
      <Typography variant="caption" isCentered>
        {t('settings.about', { version: Constants.expoConfig?.version })}
      </Typography>
    </ScreenBody>
  );
}
