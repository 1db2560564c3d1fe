import type { ReactNode } from 'react';

import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { WhatIf } from '@/components/what-if/WhatIf';
import { useTranslate } from '@/hooks/use-translate';

export default function WhatIfScreen(): ReactNode {
  const t = useTranslate();
  return (
    <HouseholdScreen title={t('tool.whatIf.title')}>{(record) => <WhatIf record={record} />}</HouseholdScreen>
  );
}
