import type { ReactNode } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { StackHeader } from '@/components/common/StackHeader';
import { ObligationCheck } from '@/components/obligation/ObligationCheck';
import { useTranslate } from '@/hooks/use-translate';
import { useActiveHousehold } from '@/services/households/queries';

export default function ObligationScreen(): ReactNode {
  const t = useTranslate();
  const query = useActiveHousehold();
  return (
    <>
      <StackHeader title={t('tool.obligation.title')} />
      <QueryContent query={query}>
        {(record) => <ObligationCheck key={record?.id} record={record} />}
      </QueryContent>
    </>
  );
}
