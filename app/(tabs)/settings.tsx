import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { DeferredContent } from '@/components/common/DeferredContent';
import { PageTitle } from '@/components/common/PageTitle';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Typography } from '@/components/common/Typography';
import { AppearanceCard } from '@/components/settings/AppearanceCard';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { RulesUpdateCard } from '@/components/settings/RulesUpdateCard';
import { useTranslate } from '@/hooks/use-translate';

export default function SettingsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <ScreenBody>
      <PageTitle>{t('tabs.settings')}</PageTitle>
      <AppearanceCard />
      <DeferredContent>
        <RulesUpdateCard />
        <PrivacyCard />
        <Typography variant="caption" isCentered>
          {t('settings.about', { version: Constants.expoConfig?.version })}
        </Typography>
      </DeferredContent>
    </ScreenBody>
  );
}
