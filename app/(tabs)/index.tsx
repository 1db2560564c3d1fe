import type { ReactNode } from 'react';

import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { OutdatedRulesNotice } from '@/components/common/OutdatedRulesNotice';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Typography } from '@/components/common/Typography';
import { ChangesCard } from '@/components/home/ChangesCard';
import { DraftReminder } from '@/components/home/DraftReminder';
import { HouseholdSummaryList } from '@/components/home/HouseholdSummaryList';
import { ToolTiles } from '@/components/home/ToolTiles';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';
import { useUpdateSettings } from '@/services/settings/mutations';
import { useSetting } from '@/services/settings/queries';

export default function HomeScreen(): ReactNode {
  const t = useTranslate();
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
      <DeferredContent>
        <Typography role="heading" aria-level={2} variant="section">
          {t('home.tools')}
        </Typography>
        <ToolTiles />
        <ChangesCard />
        <Typography variant="caption" isCentered>
          {t('rules.footer', { version: pack.version, date: pack.effectiveFrom })}
        </Typography>
      </DeferredContent>
    </ScreenBody>
  );
}
