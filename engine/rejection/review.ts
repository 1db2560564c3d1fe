import { assessHousehold } from '@/engine/assessment/assess';
import { calculateReading, getBenefitStatus, listRuleContexts } from '@/engine/assessment/reading';
import { judgeBenefit, type BenefitVerdict } from '@/engine/assessment/verdict';
import type { BenefitType } from '@/engine/benefits';
import type { IsoDate } from '@/engine/calendar';
import { getCircumstances, type EvaluationSource } from '@/engine/evaluate';
import { omitUnknownAmounts } from '@/engine/household/amounts';
import type { Household } from '@/engine/household/types';
import { calculateMedicalLine, hasSpecialCircumstance, type ObligationAnswers } from '@/engine/obligation';
import { listAmountFindings, type Baseline } from '@/engine/rejection/amount-findings';
import type {
  CauseCategory,
  DecisionReview,
  Finding,
  Recommendation,
  RejectionNotice,
} from '@/engine/rejection/types';
import type { RulesPack } from '@/engine/rules/schema';
import { selectPack } from '@/engine/rules/select';

const BLOCKING_EFFECTS: BenefitVerdict['obligation'][] = [
  'blocks',
  'mayBlock',
  'officeDecides',
  'passesIfAbolished',
];

/** The answers cannot show these causes. They are listed only when the notice names them. */
const NOTICE_ONLY = { isSupported: false, isDecisive: false, impact: 0 };

/** Of two car tests, the one with the higher total is the one that could explain a refusal. */
function selectBaseline(
  household: Household,
  benefit: BenefitType,
  pack: RulesPack,
  date: IsoDate,
): Baseline {
  return listRuleContexts(household, pack, date)
    .map((context) => ({
      household,
      context,
      status: getBenefitStatus(calculateReading(household, context), benefit),
    }))
    .reduce((highest, candidate) => (candidate.status.income > highest.status.income ? candidate : highest));
}

function examineObligation(
  { obligation: effect, type }: BenefitVerdict,
  answers: ObligationAnswers | null,
  { household, status, context: { pack } }: Baseline,
): Finding {
  const { highAnnualIncomeKrw, highPropertyKrw } = pack.obligationRules.bands;
  const isSupported = BLOCKING_EFFECTS.includes(effect) && answers?.obligorBand !== 'unknown';
  const medicalLine =
    type === 'medical' && answers?.obligorBand === 'mid'
      ? calculateMedicalLine(pack, household.householdSize, answers.obligorHouseholdSize)
      : 0;
  return {
    category: 'obligation',
    fixKey: 'obligation',
    evidence: { effect, annualIncomeLimit: highAnnualIncomeKrw, propertyLimit: highPropertyKrw, medicalLine },
    ruleIds: [type === 'medical' ? 'OBLIGATION-MEDICAL' : 'OBLIGATION-HIGH', 'OBLIGATION-SPECIAL'],
    isSupported,
    isDecisive: isSupported && status.status === 'eligible',
    impact: 0,
  };
}

/** The notice's own category first, then causes that decide the outcome alone, then by size in won. */
function rankCauses(findings: Finding[], noticeCategory: CauseCategory | null): Finding[] {
  const isNamed = ({ category }: Finding): boolean => category === noticeCategory;
  return findings
    .filter((finding) => finding.isSupported || isNamed(finding))
    .sort(
      (left, right) =>
        Number(isNamed(right)) - Number(isNamed(left)) ||
        Number(right.isDecisive) - Number(left.isDecisive) ||
        right.impact - left.impact,
    );
}

function getDecisionDate(notice: Pick<RejectionNotice, 'noticeDate' | 'decisionDate'>): IsoDate {
  return notice.decisionDate ?? notice.noticeDate;
}

/** Judges a refusal by the pack of its date. An unnamed benefit is taken to be 생계급여. */
export function reviewDecision(
  source: EvaluationSource,
  notice: RejectionNotice,
  packs: RulesPack[],
): DecisionReview {
  const date = getDecisionDate(notice);
  const pack = selectPack(packs, date);
  const benefit = notice.benefit ?? 'livelihood';
  const assessment = assessHousehold(source.household, pack, date);
  const verdict = judgeBenefit(benefit, assessment.readings, getCircumstances(source, pack, date));
  const baseline = selectBaseline(omitUnknownAmounts(source.household), benefit, pack, date);

  const findings: Finding[] = [
    ...listAmountFindings(baseline),
    examineObligation(verdict, source.obligation, baseline),
    {
      category: 'householdComposition',
      fixKey: 'householdComposition',
      evidence: { householdSize: assessment.householdSize, threshold: baseline.status.threshold },
      ruleIds: ['HOUSEHOLD-MEMBERS'],
      ...NOTICE_ONLY,
    },
    { category: 'documents', fixKey: 'documents', evidence: null, ruleIds: ['APPLICATION'], ...NOTICE_ONLY },
  ];
  return {
    assessment,
    verdict,
    causes: rankCauses(findings, notice.noticeCategory),
    hasSpecialCircumstance: hasSpecialCircumstance(source.obligation),
    citations: pack.rules,
  };
}

type Judgement = Pick<DecisionReview, 'assessment' | 'verdict'>;

/** True when two judgements have the same pack, incomes and verdict. */
export function isSameJudgement(left: Judgement, right: Judgement): boolean {
  const serializeJudgement = ({ assessment, verdict }: Judgement): string =>
    JSON.stringify([
      assessment.rulesVersion,
      assessment.readings.map((reading) => reading.benefitStatuses),
      verdict,
    ]);
  return serializeJudgement(left) === serializeJudgement(right);
}

export function recommendAction(atDecision: BenefitVerdict, today: BenefitVerdict): Recommendation {
  if (atDecision.mayQualify) return today.mayQualify ? 'both' : 'appeal';
  return today.mayQualify ? 'reapply' : 'askOffice';
}

/** 의료급여 and 교육급여 have their own addressee. */
export function getAppealRoute(benefit: BenefitType | null): 'general' | 'medical' | 'education' {
  return benefit === 'medical' || benefit === 'education' ? benefit : 'general';
}
