import { AREA_BY_PLACE } from '@/engine/household/profile';
import type { HouseholdRecord } from '@/services/households/types';

export interface RecordRow {
  record: string;
}

function toJsonBoolean(expression: string): string {
  return `json(CASE ${expression} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
}

/** Selects the profile's rows of `table`, in order, as a JSON array of objects with `fields`. */
function selectChildRows(table: string, fields: string): string {
  return `json((SELECT json_group_array(json_object(${fields}))
    FROM (SELECT * FROM ${table} WHERE profileId = profile.id ORDER BY position)))`;
}

const HOUSEHOLD_JSON = `json_object(
  'householdSize', householdSize,
  'severelyDisabled', flags -> '$.severelyDisabled',
  'childrenUnder18', childrenUnder18,
  'nobodyCanWork', ${toJsonBoolean('nobodyCanWork')},
  'privateTransfer', privateTransfer,
  'privateTransferIsRegular', ${toJsonBoolean('privateTransferIsRegular')},
  'propertyIncome', propertyIncome,
  'medicalCosts', medicalCosts,
  'pensionContribution', pensionContribution,
  'tuition', tuition,
  'home', housing,
  'deposit', deposit,
  'monthlyRent', monthlyRent,
  'financial', financial,
  'longTermSavings', longTermSavings,
  'other', other,
  'debts', debts,
  'earners', ${selectChildRows('Earner', `'groups', json(earnerGroups), 'earned', earned, 'business', business`)},
  'publicTransfers', ${selectChildRows('PublicTransfer', `'kind', kind, 'amount', amount`)},
  'vehicles', ${selectChildRows(
    'Vehicle',
    `'cc', cc, 'valueKrw', valueKrw, 'modelYear', modelYear, 'purpose', purpose, 'body', body,
    'electricSize', electricSize, 'firstRegistrationYear', firstRegistrationYear, 'seats', seats`,
  )}
)`;

// Severe disability is one fact, stored in the profile's flags and shared with the obligation check.
const OBLIGATION_JSON = `(SELECT json_object(
  'hasObligor', ${toJsonBoolean('hasObligor')},
  'severelyDisabledRecipient', profile.flags -> '$.severelyDisabled',
  'obligorBand', obligorBand,
  'obligorHouseholdSize', obligorHouseholdSize,
  'medicalExemptions', json(medicalExemptions),
  'specialCircumstance', ${toJsonBoolean('specialCircumstance')}
) FROM ObligationAnswers WHERE profileId = profile.id)`;

const CHECKLIST_JSON = `json_object(
  'checkedKeys', json((SELECT json_group_array(docKey)
    FROM ChecklistItem WHERE profileId = profile.id AND checked)),
  'flagOverrides', json((SELECT json_group_object(flag, ${toJsonBoolean('enabled')})
    FROM ChecklistFlag WHERE profileId = profile.id))
)`;

const RECORD_JSON = `json_object(
  'id', profile.id,
  'label', label,
  'place', place,
  'tenure', tenure,
  'flags', json(flags),
  'createdAt', createdAt,
  'applicationDate', applicationDate,
  'household', ${HOUSEHOLD_JSON},
  'obligation', json(${OBLIGATION_JSON}),
  'checklist', ${CHECKLIST_JSON},
  'latestResult', json((SELECT json_object('stale', ${toJsonBoolean('stale')}, 'rulesVersion', rulesVersion)
    FROM CalcResult WHERE profileId = profile.id ORDER BY sequence DESC LIMIT 1)),
  'openNoticeDates', json((SELECT json_group_array(noticeDate)
    FROM (SELECT noticeDate FROM RejectionCase WHERE profileId = profile.id AND closed = 0 ORDER BY noticeDate)))
)`;

/**
 * Builds one statement that returns whole records, because each statement is a round trip to the
 * database thread. `selection` is a query that returns profile ids; `orderBy` refers to its columns.
 */
export function buildRecordQuery(selection: string, orderBy = 'selection.id'): string {
  return `SELECT ${RECORD_JSON} AS record
    FROM (${selection}) AS selection
    JOIN HouseholdProfile AS profile ON profile.id = selection.id
    JOIN IncomeEntry ON IncomeEntry.profileId = profile.id
    JOIN AssetEntry ON AssetEntry.profileId = profile.id
    ORDER BY ${orderBy}`;
}

export const RECORD_BY_ID_QUERY = buildRecordQuery('SELECT ? AS id');

export function parseRecordRow(row: RecordRow): HouseholdRecord {
  const record: HouseholdRecord = JSON.parse(row.record);
  return { ...record, household: { ...record.household, area: AREA_BY_PLACE[record.place] } };
}

export function parseFirstRecord([row]: RecordRow[]): HouseholdRecord | null {
  return row ? parseRecordRow(row) : null;
}
