import type { ReactNode } from 'react';

import { MissingContent } from '@/components/common/MissingContent';
import { QueryFallback, type QueryState } from '@/components/common/QueryContent';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/common/StackHeader';
import { useHousehold } from '@/services/households/queries';
import type { HouseholdRecord } from '@/services/households/types';

interface Props<Item> {
  title: string;
  query: QueryState<Item | null>;
  children: (item: Item, owner: HouseholdRecord) => ReactNode;
}

/** Shows a saved result or a rejection case once it and its household are read. */
export function OwnedRecordScreen<Item extends { profileId: string }>({
  title,
  query,
  children,
}: Props<Item>): ReactNode {
  const { data: item, error: itemError } = query;
  const { data: owner, error: ownerError } = useHousehold(item?.profileId ?? null);
  const fallback = item === null ? <MissingContent /> : <QueryFallback error={itemError ?? ownerError} />;
  return (
    <>
      <StackHeader title={title} />
      {item && owner ? children(item, owner) : <ScreenBody>{fallback}</ScreenBody>}
    </>
  );
}
