import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { WhatIf } from '@/components/what-if/WhatIf';

export default function WhatIfScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <HouseholdScreen title={t('tool.whatIf.title')}>{(record) => <WhatIf record={record} />}</HouseholdScreen>
  );
}
