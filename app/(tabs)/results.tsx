import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { PageTitle } from '@/components/common/PageTitle';
import { RecalculateAllNotice } from '@/components/result/RecalculateAllNotice';
import { SavedResultCard } from '@/components/result/SavedResultCard';
import { HOME_HOUSEHOLD_COUNT } from '@/constants/config';
import { useTranslate } from '@/hooks/use-translate';
import { useHouseholdCount } from '@/services/households/queries';
import { useSavedResults } from '@/services/results/queries';

export default function SavedResultsScreen(): ReactNode {
  const t = useTranslate();
  const query = useSavedResults();
  // Other people see a helper's phone, so a long caseload lists no amounts.
  const showsAmounts = (useHouseholdCount().data ?? Infinity) <= HOME_HOUSEHOLD_COUNT;
  return (
    <PagedList
      query={query}
      header={
        <>
          <PageTitle>{t('saved.title')}</PageTitle>
          <RecalculateAllNotice />
        </>
      }
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{ label: t('saved.emptyAction'), onPress: () => router.navigate('/results/current') }}
        />
      }
      renderItem={(result) => <SavedResultCard result={result} showsAmounts={showsAmounts} />}
    />
  );
}
