import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '@/components/common/Disclaimer';
import { OutdatedRulesNotice } from '@/components/common/OutdatedRulesNotice';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Typography } from '@/components/common/Typography';
import { ChangesCard } from '@/components/home/ChangesCard';
import { DraftReminder } from '@/components/home/DraftReminder';
import { HouseholdSummaryList } from '@/components/home/HouseholdSummaryList';
import { ToolTiles } from '@/components/home/ToolTiles';
import { useRules } from '@/services/rules/queries';
import { useUpdateSettings } from '@/services/settings/mutations';
import { useSetting } from '@/services/settings/queries';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { pack } = useRules();
  const isDisclaimerDismissed = useSetting('isDisclaimerDismissed');
  const updateSettings = useUpdateSettings();
  return (
    <ScreenBody>
      {!isDisclaimerDismissed && (
        <Disclaimer onDismiss={() => updateSettings({ isDisclaimerDismissed: true })} />
      )}
      <OutdatedRulesNotice />
      <DraftReminder />
      <HouseholdSummaryList />
      <Typography role="heading" aria-level={2} variant="section">
        {t('home.tools')}
      </Typography>
      <ToolTiles />
      <ChangesCard />
      <Typography variant="caption" isCentered>
        {t('rules.footer', { version: pack.version, date: pack.effectiveFrom })}
      </Typography>
    </ScreenBody>
  );
}
