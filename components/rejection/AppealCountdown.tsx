import { memo, type ReactNode } from 'react';

import { HelplineButton } from '@/components/common/HelplineButton';
import { Notice } from '@/components/common/Notice';
import type { IsoDate } from '@/engine/calendar';
import { calculateAppealDeadline } from '@/engine/deadlines';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

export const AppealCountdown = memo(function AppealCountdown({
  noticeDate,
}: {
  noticeDate: IsoDate;
}): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  const { daysLeft, lastDay, advisedDay } = calculateAppealDeadline(noticeDate, pack, today);

  if (daysLeft < 0) {
    return (
      <Notice
        isAlert
        tone="warning"
        title={t('appeal.passed', { appealDays: pack.appealDays })}
        message={t('appeal.passedAdvice')}
      >
        <HelplineButton />
      </Notice>
    );
  }
  const weekendAdvice = advisedDay < today ? t('appeal.weekendNow') : t('appeal.fileBy', { advisedDay });
  return (
    <Notice
      isAlert
      tone="brand"
      title={t('appeal.daysLeft', { count: daysLeft })}
      message={`${t('appeal.lastDay', { lastDay })} ${advisedDay === lastDay ? t('appeal.holiday') : weekendAdvice}`}
    />
  );
});
