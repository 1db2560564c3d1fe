import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Choice } from '@/components/common/Choice';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { Notice } from '@/components/common/Notice';
import { OutdatedRulesNotice } from '@/components/common/OutdatedRulesNotice';
import { PageTitle } from '@/components/common/PageTitle';
import { Typography } from '@/components/common/Typography';
import { AppealCountdown } from '@/components/rejection/AppealCountdown';
import { AppealStepsCard } from '@/components/rejection/AppealStepsCard';
import { CauseCard } from '@/components/rejection/CauseCard';
import { JudgementCard } from '@/components/rejection/JudgementCard';
import { OtherSupportCard } from '@/components/result/OtherSupportCard';
import { listOtherSupport } from '@/engine/other-support';
import { isSameJudgement, recommendAction } from '@/engine/rejection/review';
import { getRow } from '@/engine/rules/lookup';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';
import { useEvaluation } from '@/services/households/evaluation';
import type { HouseholdRecord } from '@/services/households/types';
import { useDeleteRejectionCase, useSaveCaseClosed } from '@/services/rejections/mutations';
import { usePrefetchAppealText } from '@/services/rejections/queries';
import type { RejectionCase } from '@/services/rejections/types';
import { useRules } from '@/services/rules/queries';

export function RejectionAnalysis({
  rejectionCase,
  record,
}: {
  rejectionCase: RejectionCase;
  record: HouseholdRecord;
}): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const { mutate: saveClosed } = useSaveCaseClosed();
  const { mutate: deleteCase } = useDeleteRejectionCase(navigateBack);
  const { id, review, closed } = rejectionCase;
  const { assessment, verdicts } = useEvaluation(record);
  const verdictToday = getRow(verdicts, 'type', review.verdict.type);
  const recommendation = recommendAction(review.verdict, verdictToday);
  const isUnchanged = isSameJudgement(review, { assessment, verdict: verdictToday });
  const isProvisional = review.assessment.unknowns.length > 0;
  const params = { caseId: id };
  usePrefetchAppealText(id);

  return (
    <>
      <Card>
        <Typography variant="caption">{record.label}</Typography>
        <PageTitle>{t(`recommendation.${recommendation}.title`)}</PageTitle>
        <Typography>{t(`recommendation.${recommendation}.reason`)}</Typography>
      </Card>
      <AppealCountdown noticeDate={rejectionCase.noticeDate} />
      <Button
        variant={review.verdict.mayQualify ? 'primary' : 'secondary'}
        icon="create-outline"
        label={t('appeal.openDraft')}
        onPress={() => router.navigate({ pathname: '/rejections/[caseId]/appeal', params })}
      />
      <DeferredContent>
        <OutdatedRulesNotice />
        {rejectionCase.stale && (
          <Notice tone="warning" title={t('rejection.staleTitle')} message={t('rejection.staleMessage')} />
        )}
        {isProvisional && (
          <Notice tone="warning" title={t('provisional.title')} message={t('provisional.omitted')} />
        )}
        <JudgementCard
          title={t(isUnchanged ? 'rejection.thenAndToday' : 'rejection.atDecision')}
          {...review}
        />
        {!isUnchanged && (
          <JudgementCard
            title={t('rejection.today')}
            assessment={assessment}
            verdict={verdictToday}
            citations={pack.rules}
          />
        )}
        <PageTitle>{t('cause.title')}</PageTitle>
        {review.assessment.readings.length > 1 && (
          <Typography color="secondary">{t('cause.twoReadings')}</Typography>
        )}
        {!review.causes.some(({ isSupported }) => isSupported) && (
          <Notice
            tone="brand"
            title={t('cause.noneTitle')}
            message={t(isProvisional ? 'cause.noneProvisional' : 'cause.noneMessage')}
          />
        )}
        {review.causes.map((cause, index) => (
          <CauseCard key={index} cause={cause} rank={index + 1} rejectionCase={rejectionCase} />
        ))}
        <AppealStepsCard benefit={review.verdict.type} />
        <OtherSupportCard programmes={verdictToday.mayQualify ? [] : listOtherSupport(assessment, pack)} />
        <Choice
          role="checkbox"
          label={t('rejection.closed')}
          description={t('rejection.closedHint')}
          isChecked={closed}
          onPress={() => saveClosed({ id, closed: !closed })}
        />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('rejection.analyseAgain')}
          onPress={() => router.navigate({ pathname: '/rejections/[caseId]/edit', params })}
        />
        <ConfirmButton
          label={t('rejection.delete')}
          message={t('rejection.deleteMessage')}
          onConfirm={() => deleteCase(id)}
        />
        <Disclaimer />
      </DeferredContent>
    </>
  );
}
