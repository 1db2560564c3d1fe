import type { ReactNode } from 'react';

import { CarTestsCard } from '@/components/changes/CarTestsCard';
import { SourceList } from '@/components/changes/SourceList';
import { YearComparison } from '@/components/changes/YearComparison';
import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Notice } from '@/components/common/Notice';
import { NumberedList } from '@/components/common/NumberedList';
import { OutdatedRulesNotice } from '@/components/common/OutdatedRulesNotice';
import { PageTitle } from '@/components/common/PageTitle';
import { ScreenBody } from '@/components/common/ScreenBody';
import { getPackYear } from '@/engine/rules/lookup';
import { useTranslate } from '@/hooks/use-translate';
import { selectPackText } from '@/lib/i18n';
import { useRules } from '@/services/rules/queries';

export default function ChangesScreen(): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const changes = selectPackText(pack.changes, pack.changesEn, t);
  return (
    <ScreenBody>
      <PageTitle>{t('changes.title', { year: getPackYear(pack) })}</PageTitle>
      <OutdatedRulesNotice />
      {changes.length > 0 && (
        <Card>
          <NumberedList items={changes} />
        </Card>
      )}
      <CarTestsCard />
      <DeferredContent>
        <YearComparison />
        <SourceList />
        <Notice
          tone="warning"
          title={t('disclaimer.title')}
          message={`${t('disclaimer.text')} ${t('disclaimer.details', { date: pack.effectiveFrom })}`}
        />
      </DeferredContent>
    </ScreenBody>
  );
}
