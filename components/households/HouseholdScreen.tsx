import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactNode } from 'react';

import { QueryFallback } from '@/components/common/QueryContent';
import { StackScreen } from '@/components/common/StackScreen';
import { CreateHouseholdPrompt } from '@/components/households/CreateHouseholdPrompt';
import { HouseholdPill } from '@/components/households/HouseholdPill';
import { useActiveHousehold } from '@/services/households/queries';
import type { HouseholdRecord } from '@/services/households/types';

interface ContentProps {
  children: (record: HouseholdRecord) => ReactNode;
}

const RecordContent = memo(function RecordContent({
  record,
  children,
}: ContentProps & { record: HouseholdRecord }): ReactNode {
  return children(record);
});

function ActiveHouseholdContent({ children }: ContentProps): ReactNode {
  const { data: latestRecord, error } = useActiveHousehold();
  // A screen behind the current one catches up in a background render.
  const deferredRecord = useDeferredValue(latestRecord);
  const record = useIsFocused() ? latestRecord : deferredRecord;

  if (record === undefined) return <QueryFallback error={error} />;
  if (record === null) return <CreateHouseholdPrompt returnsHere />;
  return (
    <RecordContent key={record.id} record={record}>
      {children}
    </RecordContent>
  );
}

/** A screen about the active household. Without one, it offers to create one. */
export function HouseholdScreen({ title, children }: ContentProps & { title: string }): ReactNode {
  return (
    <StackScreen title={title}>
      <HouseholdPill />
      <ActiveHouseholdContent>{children}</ActiveHouseholdContent>
    </StackScreen>
  );
}
