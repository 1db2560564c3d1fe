import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import type { IsoDate } from '@/engine/calendar';
import { calculateDecisionDeadline } from '@/engine/deadlines';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

export function DecisionDueNotice({ applicationDate }: { applicationDate: IsoDate }): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  const { dueDate, latestDate } = calculateDecisionDeadline(applicationDate, pack);
  const isOverdue = today > dueDate;
  return (
    <Notice
      tone={isOverdue ? 'warning' : 'success'}
      title={t('visit.decisionDue', { dueDate })}
      message={t(isOverdue ? 'visit.decisionOverdue' : 'visit.decisionLatest', { latestDate })}
    />
  );
}
