import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/common/QueryContent';
import { ScreenBody } from '@/components/common/ScreenBody';
import { StackHeader } from '@/components/common/StackHeader';
import { ObligationCheck } from '@/components/obligation/ObligationCheck';
import { useTranslate } from '@/hooks/use-translate';
import { useActiveHousehold } from '@/services/households/queries';

export default function ObligationScreen(): ReactNode {
  const t = useTranslate();
  const { data: record, error } = useActiveHousehold();
  return (
    <>
      <StackHeader title={t('tool.obligation.title')} />
      {record === undefined ? (
        <ScreenBody>
          <QueryFallback error={error} />
        </ScreenBody>
      ) : (
        <ObligationCheck key={record?.id} record={record} />
      )}
    </>
  );
}
