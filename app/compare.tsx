import { useState, type ReactNode } from 'react';

import { ChoiceField } from '@/components/common/ChoiceField';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { GlossaryLinks } from '@/components/common/GlossaryLinks';
import { OutdatedRulesNotice } from '@/components/common/OutdatedRulesNotice';
import { QueryContent } from '@/components/common/QueryContent';
import { StackScreen } from '@/components/common/StackScreen';
import { ManualComparison, type ManualInput } from '@/components/compare/ManualComparison';
import { ProfileComparison } from '@/components/compare/ProfileComparison';
import { CreateHouseholdPrompt } from '@/components/households/CreateHouseholdPrompt';
import { HouseholdPill } from '@/components/households/HouseholdPill';
import { useTranslate } from '@/hooks/use-translate';
import { useActiveHousehold } from '@/services/households/queries';

const SOURCES = ['profile', 'manual'] as const;

export default function CompareScreen(): ReactNode {
  const t = useTranslate();
  const query = useActiveHousehold();
  const [chosenSource, setChosenSource] = useState<(typeof SOURCES)[number] | null>(null);
  const [manualInput, setManualInput] = useState<ManualInput>({ householdSize: null, incomeText: '' });
  const source = chosenSource ?? (query.data === null ? 'manual' : 'profile');
  return (
    <StackScreen title={t('tool.compare.title')}>
      {source === 'profile' && <HouseholdPill />}
      <ChoiceField
        label={t('compare.source')}
        options={SOURCES.map((value) => ({ value, label: t(`compare.sources.${value}`) }))}
        value={source}
        onSelect={setChosenSource}
      />
      <OutdatedRulesNotice />
      {source === 'manual' ? (
        <ManualComparison input={manualInput} onChange={setManualInput} />
      ) : (
        <QueryContent query={query}>
          {(record) =>
            record ? <ProfileComparison record={record} /> : <CreateHouseholdPrompt returnsHere />
          }
        </QueryContent>
      )}
      <DeferredContent>
        <GlossaryLinks terms={['recognizedIncome', 'threshold', 'selfSupport']} />
        <Disclaimer />
      </DeferredContent>
    </StackScreen>
  );
}
