import type { TFunction } from 'i18next';

import type { Component, OperandsByLabel } from '@/engine/assessment/types';
import { describeAmount, listNonZeroFigures, type Explanation, type Figure } from '@/lib/text/common';
import { describeVehicleReason } from '@/lib/text/vehicles';

function listEarnerFigures({ earners }: OperandsByLabel['earnedIncome'], t: TFunction): Figure[] {
  return earners
    .filter(({ gross }) => gross > 0)
    .map(({ gross, fixedDeduction, rate, counted }) => ({
      label: t(fixedDeduction > 0 ? 'explain.fixedAndRate' : 'explain.rateOnly', {
        gross,
        fixedDeduction,
        rate,
      }),
      value: describeAmount(counted, t),
    }));
}

function listOtherIncomeFigures(operands: OperandsByLabel['otherIncome'], t: TFunction): Figure[] {
  const { publicTransfers, privateTransfer, propertyIncome } = operands;
  return [
    ...publicTransfers.map((transfer) => ({ ...transfer, name: t(`transferKind.${transfer.kind}.name`) })),
    { ...privateTransfer, name: t('field.privateTransfer.name') },
    { amount: propertyIncome, counted: propertyIncome, name: t('field.propertyIncome.name') },
  ]
    .filter(({ amount }) => amount > 0)
    .map(({ name, amount, counted }) => ({
      label: counted === amount ? name : t('explain.countedPart', { name, amount }),
      value: describeAmount(counted, t),
    }));
}

function listExpenseFigures(operands: OperandsByLabel['expenses'], t: TFunction): Figure[] {
  return listNonZeroFigures(
    [
      [t('field.medicalCosts.name'), operands.medicalCosts],
      [t('explain.pensionShare', { rate: operands.pensionRate }), operands.pensionContribution],
      [t('explain.monthlyTuition'), operands.tuition],
    ],
    t,
  );
}

function listAssetFigures(operands: OperandsByLabel['assetConversion'], t: TFunction): Figure[] {
  const { home, general, financial, deposit, depositFactor, financialDeduction } = operands;
  const inputs = listNonZeroFigures(
    [
      [
        deposit > 0 ? t('explain.homeFromDeposit', { rate: depositFactor }) : t('propertyClass.home'),
        home.value,
      ],
      [t('propertyClass.general'), general.value],
      [t('propertyClass.financial'), financial.value + financialDeduction],
      [t('explain.financialDeduction'), -financialDeduction],
      [t('explain.basicDeduction'), -operands.basicDeduction],
      [t('field.debts.name'), -operands.debts],
    ],
    t,
  );
  const conversions = (['home', 'general', 'financial'] as const)
    .filter((name) => operands[name].remaining > 0)
    .map((name) => ({
      label: t('explain.remaining', { name: t(`propertyClass.${name}`) }),
      value: t('format.product', { amount: operands[name].remaining, rate: operands[name].rate }),
    }));
  return [...inputs, ...conversions];
}

export function explainComponent({ label, operands }: Component, t: TFunction): Explanation {
  switch (label) {
    case 'earnedIncome':
      return { sentence: t('explain.earnedIncome'), figures: listEarnerFigures(operands, t) };
    case 'otherIncome':
      return {
        sentence: t('explain.otherIncome', { allowance: operands.privateTransfer.allowance }),
        figures: listOtherIncomeFigures(operands, t),
      };
    case 'expenses':
      return { sentence: t('explain.expenses'), figures: listExpenseFigures(operands, t) };
    case 'assetConversion':
      return {
        sentence: t(operands.isWaived ? 'explain.noWork' : 'explain.assetConversion'),
        figures: listAssetFigures(operands, t),
      };
    case 'vehicle':
      return {
        sentence: `${describeVehicleReason(operands, t)} ${t(`explain.vehicle.${operands.treatment}`, { rate: operands.rate })}`,
        figures: [
          ...listNonZeroFigures([[t('field.vehicleValue.name'), operands.value]], t),
          { label: t('explain.rate'), value: t('format.percent', { rate: operands.rate }) },
        ],
      };
    case 'vehicleOffset':
      return {
        sentence: t(operands.isWaived ? 'explain.noWork' : 'explain.vehicleOffset'),
        figures: [
          {
            label: t('explain.coveredValue'),
            value: t('format.product', { amount: operands.coveredValue, rate: operands.rate }),
          },
        ],
      };
  }
}
