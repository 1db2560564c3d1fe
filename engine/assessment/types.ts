import type { BenefitType } from '@/engine/benefits';
import type { AmountRef } from '@/engine/household/amounts';
import type { EarnerGroup, TransferKind, VehicleBody } from '@/engine/household/types';
import type { ExactWon } from '@/engine/money';
import type { CarTestRuleId, RuleId, VehicleRuleId } from '@/engine/rules/rule-ids';
import type { CarTest, RulesPack } from '@/engine/rules/schema';

// `Assessment` and the types inside it are stored as JSON with saved results and rejection cases.
// Changing their shape requires a database migration.

export interface RuleContext {
  pack: RulesPack;
  carTest: CarTest;
  /** The calendar year that vehicle ages are counted to. */
  year: number;
}

export type VehicleTreatment = 'excluded' | 'reduced' | 'full';

export interface VehicleCondition {
  name:
    'displacement' | 'motorcycleDisplacement' | 'electricSize' | 'value' | 'age' | 'minSeats' | 'maxSeats';
  passed: boolean;
  actual: number;
  limit: number;
}

export interface EarnerOperands {
  gross: number;
  group: EarnerGroup;
  fixedDeduction: number;
  rate: number;
  counted: number;
}

export interface PropertyClassOperands {
  value: number;
  /** What is left of `value` after the basic deduction and debts. */
  remaining: number;
  rate: number;
}

export interface OperandsByLabel {
  earnedIncome: { earners: EarnerOperands[] };
  otherIncome: {
    publicTransfers: { kind: TransferKind; amount: number; counted: number }[];
    privateTransfer: { amount: number; allowance: number; counted: number };
    propertyIncome: number;
  };
  expenses: { medicalCosts: number; pensionContribution: number; pensionRate: number; tuition: number };
  assetConversion: {
    home: PropertyClassOperands;
    general: PropertyClassOperands;
    financial: PropertyClassOperands;
    deposit: number;
    depositFactor: number;
    financialDeduction: number;
    basicDeduction: number;
    debts: number;
    isWaived: boolean;
  };
  vehicle: {
    index: number;
    body: VehicleBody;
    value: number;
    rate: number;
    treatment: VehicleTreatment;
    ruleId: VehicleRuleId;
    /** Set on a full-rate vehicle that passes a test but for which no relief slot is left. */
    isOverVehicleLimit: boolean;
    failedConditions: VehicleCondition[];
  };
  vehicleOffset: { coveredValue: number; rate: number; isWaived: boolean };
}

export type ComponentLabel = keyof OperandsByLabel;

/** One row of the breakdown. */
export type Component<Label extends ComponentLabel = ComponentLabel, Amount = number> = {
  [Key in Label]: { label: Key; amount: Amount; ruleIds: RuleId[]; operands: OperandsByLabel[Key] };
}[Label];

export type ExactComponent<Label extends ComponentLabel = ComponentLabel> = Component<Label, ExactWon>;

export type ThresholdStatus = 'eligible' | 'close' | 'not';

/** The values of one or more amounts for which the household passes a benefit's income test. */
export type QualifyingRange =
  { kind: 'always' | 'never' | 'depends' } | { kind: 'atMost' | 'atLeast'; amount: number };

export interface BenefitStatus {
  type: BenefitType;
  income: number;
  threshold: number;
  status: ThresholdStatus;
  /** Present when amounts are unknown. `income` and `status` then cover the known amounts only. */
  range?: QualifyingRange;
}

export interface HousingSupport {
  payment: number;
  actualRent: number;
  rentCap: number;
  ownShare: number;
  /** The share of repair costs covered for an owner who passes the income test. */
  repairRate: number | null;
}

/** The result under one car test. With unknown amounts, the payments are upper bounds. */
export interface Reading {
  carTestRuleId: CarTestRuleId;
  recognizedIncome: number;
  medicalIncome: number;
  components: Component[];
  benefitStatuses: BenefitStatus[];
  livelihoodPayment: number;
  housing: HousingSupport;
}

export interface Assessment {
  rulesVersion: string;
  householdSize: number;
  /** Has a second entry only when the two car tests give different results. */
  readings: Reading[];
  unknowns: AmountRef[];
}
