import type { ReactNode } from 'react';

import { MissingContent } from '@/components/common/MissingContent';
import { QueryFallback, type QueryState } from '@/components/common/QueryContent';
import { useHousehold } from '@/services/households/queries';
import type { HouseholdRecord } from '@/services/households/types';

interface Props<Item> {
  query: QueryState<Item | null>;
  children: (item: Item, owner: HouseholdRecord) => ReactNode;
}

/** Shows a saved result or a rejection case once it and its household are read. */
export function OwnedRecordContent<Item extends { profileId: string }>({
  query,
  children,
}: Props<Item>): ReactNode {
  const { data: item, error: itemError } = query;
  const { data: owner, error: ownerError } = useHousehold(item?.profileId ?? null);
  if (item === null) return <MissingContent />;
  return item && owner ? children(item, owner) : <QueryFallback error={itemError ?? ownerError} />;
}
