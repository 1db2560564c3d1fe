import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { MenuRow } from '@/components/common/MenuRow';
import { QueryFallback } from '@/components/common/QueryContent';
import { calculateAppealDeadline } from '@/engine/deadlines';
import { useTranslate } from '@/hooks/use-translate';
import { useRejectionCases } from '@/services/rejections/queries';
import type { RejectionCase } from '@/services/rejections/types';
import { useRules } from '@/services/rules/queries';

function RejectionCaseRow({ id, noticeDate, closed, review }: RejectionCase): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  const { daysLeft } = calculateAppealDeadline(noticeDate, pack, today);
  const deadline =
    daysLeft < 0
      ? t('appeal.passed', { appealDays: pack.appealDays })
      : t('appeal.daysLeft', { count: daysLeft });
  return (
    <MenuRow
      icon={closed ? 'checkmark' : 'alarm'}
      tone={closed || daysLeft < 0 ? 'neutral' : 'danger'}
      label={closed ? t('rejection.closed') : deadline}
      caption={t('rejection.caseCaption', { benefit: t(`benefit.name.${review.verdict.type}`), noticeDate })}
      onPress={() => router.navigate({ pathname: '/rejections/[caseId]', params: { caseId: id } })}
    />
  );
}

export const RejectionCaseList = memo(function RejectionCaseList({
  profileId,
}: {
  profileId: string;
}): ReactNode {
  const t = useTranslate();
  const { data: cases, error } = useRejectionCases(profileId);
  if (error) return <QueryFallback error={error} />;
  if (!cases?.length) return null;
  return (
    <Card title={t('rejection.savedCases')}>
      {cases.map((rejectionCase) => (
        <RejectionCaseRow key={rejectionCase.id} {...rejectionCase} />
      ))}
    </Card>
  );
});
