import type { ReactNode } from 'react';

import { Disclaimer } from '@/components/common/Disclaimer';
import { Notice } from '@/components/common/Notice';
import { PrintButton } from '@/components/common/PrintButton';
import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { PagePreview } from '@/components/visit/PagePreview';
import { useTranslate } from '@/hooks/use-translate';
import { buildCounterSheet } from '@/lib/print/counter-sheet';
import { useRules } from '@/services/rules/queries';

export default function CounterSheetScreen(): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  return (
    <HouseholdScreen title={t('tool.counterSheet.title')}>
      {(record) => {
        const page = buildCounterSheet(record, pack, today);
        return (
          <>
            <Notice tone="brand" title={t('visit.sheetHelp')}>
              <PrintButton page={page} />
            </Notice>
            <PagePreview page={page} />
            {t('languageCode') !== 'ko' && <Disclaimer />}
          </>
        );
      }}
    </HouseholdScreen>
  );
}
