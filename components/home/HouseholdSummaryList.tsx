import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { DeferredContent } from '@/components/common/DeferredContent';
import { QueryFallback } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { TextButton } from '@/components/common/TextButton';
import { Typography } from '@/components/common/Typography';
import { CreateHouseholdPrompt } from '@/components/households/CreateHouseholdPrompt';
import { HouseholdCard } from '@/components/households/HouseholdCard';
import { HouseholdSearch, NoSearchResults } from '@/components/households/HouseholdSearch';
import { RecalculateAllNotice } from '@/components/result/RecalculateAllNotice';
import { HOME_HOUSEHOLD_COUNT } from '@/constants/config';
import { useTranslate } from '@/hooks/use-translate';
import { openOverview, openProfileEditor } from '@/lib/navigation';
import { useHouseholdCount, useHouseholdList } from '@/services/households/queries';

const ON_SCREEN_CARD_COUNT = 2;

/** The most urgent households, or the prompt to create the first one. */
export const HouseholdSummaryList = memo(function HouseholdSummaryList(): ReactNode {
  const t = useTranslate();
  const [searchText, setSearchText] = useState('');
  const { data: count, error: countError } = useHouseholdCount();
  const { data: records, error } = useHouseholdList(searchText, HOME_HOUSEHOLD_COUNT);

  if (count === undefined || records === undefined) return <QueryFallback error={countError ?? error} />;

  const isSearchable = count > HOME_HOUSEHOLD_COUNT;
  if (!isSearchable && searchText !== '') setSearchText('');
  if (count === 0) return <CreateHouseholdPrompt />;

  return (
    <>
      <Row isSpread>
        <Typography role="heading" aria-level={2} variant="section">
          {t('households.title')}
        </Typography>
        <TextButton
          icon="add-circle"
          label={t('households.add')}
          onPress={() => openProfileEditor(null, 'result')}
        />
      </Row>
      {isSearchable && <HouseholdSearch value={searchText} onChange={setSearchText} />}
      {records.map((record, index) => (
        <DeferredContent key={record.id} isOnScreen={index < ON_SCREEN_CARD_COUNT}>
          <HouseholdCard record={record} onActivate={openOverview} />
        </DeferredContent>
      ))}
      {records.length === 0 && searchText !== '' && <NoSearchResults onClear={() => setSearchText('')} />}
      <DeferredContent>
        {isSearchable && (
          <Button
            variant="secondary"
            label={t('households.showAll', { total: count })}
            onPress={() => router.navigate('/households')}
          />
        )}
        <RecalculateAllNotice />
      </DeferredContent>
    </>
  );
});
