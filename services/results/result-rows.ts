import { nanoid } from 'nanoid/non-secure';

import type { SqlValue } from '@/api/database/connection';
import { assessHousehold } from '@/engine/assessment/assess';
import type { Assessment, Reading } from '@/engine/assessment/types';
import { getKoreanDate } from '@/engine/calendar';
import { selectCitations } from '@/engine/rules/lookup';
import type { RuleId } from '@/engine/rules/rule-ids';
import type { Citation, RulesPack } from '@/engine/rules/schema';
import type { HouseholdRecord } from '@/services/households/types';
import type { SavedResult } from '@/services/results/types';

export interface ResultRow extends Pick<
  SavedResult,
  'id' | 'profileId' | 'label' | 'rulesVersion' | 'createdAt'
> {
  stale: number;
  recognizedIncome: number;
  components: string;
  benefitStatuses: string;
  details: string;
}

/** The `details` column: the parts of an assessment that have no column of their own. */
interface ResultDetails extends Pick<Assessment, 'householdSize' | 'unknowns'> {
  primaryReading: Omit<Reading, 'recognizedIncome' | 'components' | 'benefitStatuses'>;
  alternativeReadings: Reading[];
  citations: Citation[];
}

/** The rules that every result cites, besides those of its rows. */
const RESULT_RULE_IDS: RuleId[] = ['THRESHOLD', 'INCOME-MEDICAL', 'PAY-LIVELIHOOD', 'PAY-HOUSING'];

/** Assesses the household as of `now` and returns the row to insert. */
export function createResultRow(
  record: HouseholdRecord,
  pack: RulesPack,
  now: Date,
): Record<string, SqlValue> {
  const { rulesVersion, readings, ...assessment } = assessHousehold(
    record.household,
    pack,
    getKoreanDate(now),
  );
  const [{ recognizedIncome, components, benefitStatuses, ...primaryReading }, ...alternativeReadings] =
    readings;
  const ruleIds = readings.flatMap((reading) => [
    reading.carTestRuleId,
    ...reading.components.flatMap((component) => component.ruleIds),
  ]);
  const citations = selectCitations(pack.rules, [...RESULT_RULE_IDS, ...ruleIds]);
  const details: ResultDetails = { ...assessment, primaryReading, alternativeReadings, citations };
  return {
    id: nanoid(),
    profileId: record.id,
    rulesVersion,
    createdAt: now.toISOString(),
    recognizedIncome,
    components: JSON.stringify(components),
    benefitStatuses: JSON.stringify(benefitStatuses),
    details: JSON.stringify(details),
  };
}

export function parseResultRow(row: ResultRow): SavedResult {
  const { id, profileId, label, rulesVersion, createdAt, recognizedIncome } = row;
  const { primaryReading, alternativeReadings, citations, ...rest }: ResultDetails = JSON.parse(row.details);
  const reading: Reading = {
    ...primaryReading,
    recognizedIncome,
    components: JSON.parse(row.components),
    benefitStatuses: JSON.parse(row.benefitStatuses),
  };
  const assessment = { ...rest, rulesVersion, readings: [reading, ...alternativeReadings] };
  return { id, profileId, label, rulesVersion, createdAt, stale: row.stale === 1, assessment, citations };
}
