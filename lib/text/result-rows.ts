import type { TFunction } from 'i18next';

import { getBenefitStatus } from '@/engine/assessment/reading';
import type { Component, ComponentLabel, Reading } from '@/engine/assessment/types';
import { getExpectedPayments, type BenefitVerdict } from '@/engine/assessment/verdict';
import type { AmountField, AmountRef } from '@/engine/household/amounts';
import type { RuleId } from '@/engine/rules/rule-ids';
import { describeAmount, listNonZeroFigures, type Explanation, type Figure } from '@/lib/text/common';
import { explainComponent } from '@/lib/text/component-explanations';
import { describeVehicleName } from '@/lib/text/vehicles';

/** A row of a result that opens its rule. */
export interface ExplainedFigure extends Figure {
  explanation: Explanation;
  ruleIds: RuleId[];
}

const FIELDS_BY_COMPONENT: Record<ComponentLabel, AmountField[]> = {
  earnedIncome: ['earned', 'business'],
  otherIncome: ['publicTransfer', 'privateTransfer', 'propertyIncome'],
  expenses: ['medicalCosts', 'pensionContribution', 'tuition'],
  assetConversion: ['home', 'deposit', 'financial', 'longTermSavings', 'other', 'debts'],
  vehicle: [],
  vehicleOffset: [],
};

function dependsOnUnknown(component: Component, unknowns: AmountRef[]): boolean {
  return unknowns.some((ref) =>
    component.label === 'vehicle' && ref.field === 'vehicleValue'
      ? ref.index === component.operands.index
      : FIELDS_BY_COMPONENT[component.label].includes(ref.field),
  );
}

/** An amount that leaves out an unknown is marked as provisional. */
export function describeResultAmount(amount: number, isProvisional: boolean, t: TFunction): string {
  return t(isProvisional ? 'format.provisionalWon' : 'format.won', { amount });
}

function toComponentRow(component: Component, unknowns: AmountRef[], t: TFunction): ExplainedFigure {
  const { amount, ruleIds } = component;
  const isProvisional = dependsOnUnknown(component, unknowns);
  const value =
    isProvisional && amount === 0 ? describeAmount(null, t) : describeResultAmount(amount, isProvisional, t);
  const row = { value, ruleIds, explanation: explainComponent(component, t) };
  if (component.label !== 'vehicle') return { ...row, label: t(`component.${component.label}`) };

  const { operands } = component;
  const caption = t(`vehicle.treatment.${operands.treatment}`, { rate: operands.rate });
  return { ...row, label: describeVehicleName(operands, t), caption };
}

/** Lists the rows of the breakdown, their total, and the total for 의료급여 when it differs. */
export function listBreakdownRows(reading: Reading, unknowns: AmountRef[], t: TFunction): ExplainedFigure[] {
  const isProvisional = unknowns.length > 0;
  const componentRows = reading.components.map((component) => toComponentRow(component, unknowns, t));
  const totalRow: ExplainedFigure = {
    label: t('result.recognizedIncome'),
    value: describeResultAmount(reading.recognizedIncome, isProvisional, t),
    explanation: { sentence: t('explain.total'), figures: componentRows },
    ruleIds: ['THRESHOLD'],
    isTotal: true,
  };
  if (reading.medicalIncome === reading.recognizedIncome) return [...componentRows, totalRow];

  const medicalRow: ExplainedFigure = {
    label: t('result.medicalIncome'),
    value: describeResultAmount(reading.medicalIncome, isProvisional, t),
    explanation: { sentence: t('explain.medicalIncome'), figures: [totalRow] },
    ruleIds: ['INCOME-MEDICAL'],
  };
  return [...componentRows, totalRow, medicalRow];
}

/** With unknown amounts, a payment is an upper bound. */
export function describePayment(amount: number, isProvisional: boolean, t: TFunction): string {
  return t(isProvisional && amount > 0 ? 'format.upToWon' : 'format.won', { amount });
}

/** Lists the monthly payments that the household may get. */
export function listPaymentRows(
  reading: Reading,
  verdicts: BenefitVerdict[],
  isProvisional: boolean,
  t: TFunction,
): ExplainedFigure[] {
  const payments = getExpectedPayments(reading, verdicts);
  const { actualRent, rentCap, ownShare } = reading.housing;
  const figures = {
    livelihood: listNonZeroFigures(
      [
        [t('explain.livelihoodThreshold'), getBenefitStatus(reading, 'livelihood').threshold],
        [t('result.recognizedIncome'), isProvisional ? null : -reading.recognizedIncome],
      ],
      t,
    ),
    housing: listNonZeroFigures(
      [
        [t('explain.actualRent'), isProvisional ? 0 : actualRent],
        [t('explain.rentCap'), rentCap],
        [t('explain.ownShare'), isProvisional ? null : -ownShare],
      ],
      t,
    ),
  };
  return (['livelihood', 'housing'] as const)
    .filter((type) => payments[type] > 0)
    .map((type) => ({
      label: t(`benefit.name.${type}`),
      value: describePayment(payments[type], isProvisional, t),
      explanation: { sentence: t(`explain.payment.${type}`), figures: figures[type] },
      ruleIds: [type === 'livelihood' ? 'PAY-LIVELIHOOD' : 'PAY-HOUSING'],
    }));
}
