import type { Assessment, OperandsByLabel } from '@/engine/assessment/types';
import type { BenefitVerdict } from '@/engine/assessment/verdict';
import type { BenefitType } from '@/engine/benefits';
import type { IsoDate } from '@/engine/calendar';
import type { RuleId } from '@/engine/rules/rule-ids';
import type { Citation } from '@/engine/rules/schema';

// `DecisionReview` and the types inside it are stored as JSON with rejection cases.
// Changing their shape requires a database migration.

export const CAUSE_CATEGORIES = [
  'income',
  'property',
  'financial',
  'vehicle',
  'publicTransfer',
  'obligation',
  'householdComposition',
  'documents',
] as const;

export type CauseCategory = (typeof CAUSE_CATEGORIES)[number];

export interface RejectionNotice {
  /** The day the notice was received. */
  noticeDate: IsoDate;
  /** The date printed on the notice, when it was asked for. */
  decisionDate: IsoDate | null;
  benefit: BenefitType | null;
  noticeCategory: CauseCategory | null;
}

/** The benefit's income from two runs of the engine, with the cause and without it. */
export interface IncomeComparison {
  incomeWith: number;
  incomeWithout: number;
  threshold: number;
}

interface EvidenceByCategory {
  income: IncomeComparison;
  property: IncomeComparison;
  financial: IncomeComparison & { amount: number; deduction: number };
  vehicle: IncomeComparison & { vehicles: OperandsByLabel['vehicle'][] };
  publicTransfer: IncomeComparison & { transfers: OperandsByLabel['otherIncome']['publicTransfers'] };
  obligation: {
    effect: BenefitVerdict['obligation'];
    annualIncomeLimit: number;
    propertyLimit: number;
    /** 0 unless the benefit is 의료급여 and the obligor is in the mid band. */
    medicalLine: number;
  };
  householdComposition: { householdSize: number; threshold: number };
  documents: null;
}

export type Finding<Category extends CauseCategory = CauseCategory> = {
  [Key in Category]: {
    category: Key;
    evidence: EvidenceByCategory[Key];
    fixKey: Key;
    ruleIds: RuleId[];
    /** True when the household's own answers point to this cause. */
    isSupported: boolean;
    /** True when this cause could explain the refusal, and the income test passes without it. */
    isDecisive: boolean;
    /** The won that this cause adds to the monthly total. */
    impact: number;
  };
}[Category];

/** The decision, judged by the pack that was in force when it was made. */
export interface DecisionReview {
  assessment: Assessment;
  verdict: BenefitVerdict;
  causes: Finding[];
  hasSpecialCircumstance: boolean;
  citations: Citation[];
}

export type Recommendation = 'appeal' | 'reapply' | 'both' | 'askOffice';
