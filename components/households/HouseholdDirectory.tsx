import { useState, type ReactNode } from 'react';

import { PagedList } from '@/components/common/PagedList';
import { StackHeader } from '@/components/common/StackHeader';
import { CreateHouseholdPrompt } from '@/components/households/CreateHouseholdPrompt';
import { HouseholdCard } from '@/components/households/HouseholdCard';
import { HouseholdSearch, NoSearchResults } from '@/components/households/HouseholdSearch';
import { HOME_HOUSEHOLD_COUNT, LIST_PAGE_SIZE } from '@/constants/config';
import { useHouseholdCount, useHouseholdList } from '@/services/households/queries';

interface Props {
  title: string;
  /** Called once the tapped household is the active one. */
  onActivate: () => void;
}

/** Every household, the most urgent first. */
export function HouseholdDirectory({ title, onActivate }: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useHouseholdList(searchText, LIST_PAGE_SIZE);
  const { data: householdCount = 0 } = useHouseholdCount();

  return (
    <>
      <StackHeader title={title} />
      <PagedList
        query={query}
        header={
          householdCount > HOME_HOUSEHOLD_COUNT ? (
            <HouseholdSearch value={searchText} onChange={setSearchText} />
          ) : null
        }
        emptyState={
          searchText ? <NoSearchResults onClear={() => setSearchText('')} /> : <CreateHouseholdPrompt />
        }
        renderItem={(record) => <HouseholdCard record={record} onActivate={onActivate} />}
      />
    </>
  );
}
