import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { CarTestsCard } from '@/components/changes/CarTestsCard';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Notice } from '@/components/common/Notice';
import { BenefitCard } from '@/components/compare/BenefitCard';
import { ObligationSummary } from '@/components/result/ObligationSummary';
import { OtherSupportCard } from '@/components/result/OtherSupportCard';
import { ProvisionalCard } from '@/components/result/ProvisionalCard';
import { getBenefitStatus } from '@/engine/assessment/reading';
import type { Reading } from '@/engine/assessment/types';
import { getExpectedPayments, hasRefusal } from '@/engine/assessment/verdict';
import type { BenefitType } from '@/engine/benefits';
import type { Evaluation } from '@/engine/evaluate';
import { listOtherSupport } from '@/engine/other-support';
import { useTranslate } from '@/hooks/use-translate';
import { openTool } from '@/lib/navigation';
import { describePayment } from '@/lib/text/result-rows';
import { describeHeadline } from '@/lib/text/verdicts';
import { useEvaluation } from '@/services/households/evaluation';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

function describeEntitlement(
  type: BenefitType,
  reading: Reading,
  evaluation: Evaluation,
  t: TFunction,
): string | undefined {
  if (type === 'medical' || type === 'education') return undefined;

  const payment = getExpectedPayments(reading, evaluation.verdicts)[type];
  if (payment > 0)
    return t('compare.payment', {
      payment: describePayment(payment, evaluation.assessment.unknowns.length > 0, t),
    });

  const { repairRate } = reading.housing;
  return type === 'housing' && repairRate !== null ? t('compare.repairs', { rate: repairRate }) : undefined;
}

export function ProfileComparison({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const evaluation = useEvaluation(record);
  const { assessment, verdicts } = evaluation;
  return (
    <>
      <Notice tone="brand" title={describeHeadline(verdicts, t)} />
      {assessment.unknowns.length > 0 && <ProvisionalCard citations={pack.rules} {...evaluation} />}
      {assessment.readings.length > 1 && <CarTestsCard />}
      {verdicts.map((verdict, index) => (
        <DeferredContent key={verdict.type} isOnScreen={index === 0}>
          <BenefitCard
            verdict={verdict}
            readings={assessment.readings.map((reading) => ({
              status: getBenefitStatus(reading, verdict.type),
              carTestRuleId: assessment.readings.length > 1 ? reading.carTestRuleId : undefined,
              entitlement: describeEntitlement(verdict.type, reading, evaluation, t),
            }))}
          />
        </DeferredContent>
      ))}
      <DeferredContent>
        {record.obligation === null && (
          <ObligationSummary verdicts={verdicts} onOpenCheck={() => openTool('obligation')} />
        )}
        {hasRefusal(verdicts) && <OtherSupportCard programmes={listOtherSupport(assessment, pack)} />}
      </DeferredContent>
    </>
  );
}
