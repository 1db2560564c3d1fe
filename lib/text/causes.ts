import type { TFunction } from 'i18next';

import type { BenefitType } from '@/engine/benefits';
import type { AmountRef } from '@/engine/household/amounts';
import { getAppealRoute } from '@/engine/rejection/review';
import type { Finding, IncomeComparison } from '@/engine/rejection/types';
import type { RulesPack } from '@/engine/rules/schema';
import { describeAmount, listNonZeroFigures, type Explanation, type Figure } from '@/lib/text/common';
import { describeAmountRefs } from '@/lib/text/household';
import { describeResultAmount } from '@/lib/text/result-rows';
import { describeVehicleName, describeVehicleReason } from '@/lib/text/vehicles';

type AmountCause = Extract<Finding, { evidence: IncomeComparison }>;

function listComparisonFigures(
  { category, evidence }: AmountCause,
  isProvisional: boolean,
  t: TFunction,
): Figure[] {
  const isTransfer = category === 'publicTransfer';
  return [
    {
      label: t(isTransfer ? 'cause.countedInFull' : 'result.recognizedIncome'),
      value: describeResultAmount(evidence.incomeWith, isProvisional, t),
    },
    {
      label: t(isTransfer ? 'cause.countedCorrectly' : 'cause.incomeWithout'),
      value: describeResultAmount(evidence.incomeWithout, isProvisional, t),
    },
    { label: t('cause.threshold'), value: describeAmount(evidence.threshold, t) },
  ];
}

function describeEffect(
  { isDecisive, impact, evidence }: AmountCause,
  unknowns: AmountRef[],
  t: TFunction,
): string {
  if (unknowns.length > 0) return t('cause.effect.unknown', { names: describeAmountRefs(unknowns, t) });
  if (impact === 0) return t('cause.effect.none');
  if (isDecisive) return t('cause.effect.decisive', { impact });
  return t(
    evidence.incomeWith > evidence.threshold ? 'cause.effect.overAnyway' : 'cause.effect.withinAnyway',
    { impact },
  );
}

export function describeTransferNames({ evidence }: Finding<'publicTransfer'>, t: TFunction): string {
  return evidence.transfers.map(({ kind }) => t(`transferKind.${kind}.name`)).join(', ');
}

function listDetails(cause: AmountCause, t: TFunction): string[] {
  switch (cause.category) {
    case 'vehicle':
      return cause.evidence.vehicles.map(
        (row) => `${describeVehicleName(row, t)}: ${describeVehicleReason(row, t)}`,
      );
    case 'publicTransfer':
      return cause.isSupported ? [t('cause.transferDetail', { names: describeTransferNames(cause, t) })] : [];
    case 'financial':
      return cause.evidence.amount > 0 ? [t('cause.financialDetail', { ...cause.evidence })] : [];
    default:
      return [];
  }
}

/** Gives the evidence for a cause: a sentence, and the figure against its limit. */
export function explainCause(cause: Finding, unknowns: AmountRef[], t: TFunction): Explanation {
  switch (cause.category) {
    case 'obligation':
      return {
        sentence: t(`obligationEffect.${cause.evidence.effect}`),
        figures: [
          {
            label: t('cause.obligorIncomeLimit'),
            value: t('format.spokenWon', { amount: cause.evidence.annualIncomeLimit }),
          },
          {
            label: t('cause.obligorPropertyLimit'),
            value: t('format.spokenWon', { amount: cause.evidence.propertyLimit }),
          },
          ...listNonZeroFigures([[t('cause.obligorMedicalLine'), cause.evidence.medicalLine]], t),
        ],
      };
    case 'householdComposition':
      return { sentence: t('cause.householdDetail', { ...cause.evidence }), figures: [] };
    case 'documents':
      return { sentence: t('cause.documentsDetail'), figures: [] };
    default:
      return {
        sentence: [...listDetails(cause, t), describeEffect(cause, unknowns, t)].join(' '),
        // Without an effect, the table would give the same total twice.
        figures: cause.impact === 0 ? [] : listComparisonFigures(cause, unknowns.length > 0, t),
      };
  }
}

export function listAppealSteps(
  benefit: BenefitType,
  { procedure, appealDays }: RulesPack,
  t: TFunction,
): string[] {
  const periods = { ...procedure, appealDays };
  return [
    t('appeal.steps.ask'),
    t(`appeal.steps.file.${getAppealRoute(benefit)}`, periods),
    t('appeal.steps.wait', periods),
    t('appeal.steps.escalate', periods),
  ];
}
