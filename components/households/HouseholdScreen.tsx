import { Fragment, type ReactNode } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { StackScreen } from '@/components/common/StackScreen';
import { CreateHouseholdPrompt } from '@/components/households/CreateHouseholdPrompt';
import { HouseholdPill } from '@/components/households/HouseholdPill';
import { useActiveHousehold } from '@/services/households/queries';
import type { HouseholdRecord } from '@/services/households/types';

interface Props {
  title: string;
  children: (record: HouseholdRecord) => ReactNode;
}

/** A screen about the active household. Without one, it offers to create one. */
export function HouseholdScreen({ title, children }: Props): ReactNode {
  const query = useActiveHousehold();
  return (
    <StackScreen title={title}>
      <HouseholdPill />
      <QueryContent query={query}>
        {(record) =>
          record ? (
            <Fragment key={record.id}>{children(record)}</Fragment>
          ) : (
            <CreateHouseholdPrompt returnsHere />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
