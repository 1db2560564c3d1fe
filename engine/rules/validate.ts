import { BENEFIT_TYPES } from '@/engine/benefits';
import { getYear, type IsoDate } from '@/engine/calendar';
import { HOUSEHOLD_SIZES } from '@/engine/household/types';
import { getMedianIncome, getPackYear, listCarTests } from '@/engine/rules/lookup';
import { COMMON_RULE_IDS } from '@/engine/rules/rule-ids';
import { rulesPackSchema, type RulesPack } from '@/engine/rules/schema';

export type PackValidation = { ok: true; pack: RulesPack } | { ok: false; errors: string[] };

function isStrictlyIncreasing(values: number[]): boolean {
  return values.every((value, index) => index === 0 || value > values[index - 1]);
}

function listDuplicateErrors(field: string, values: string[]): string[] {
  return values
    .filter((value, index) => values.indexOf(value) !== index)
    .map((value) => `${field}: Duplicate value ${value}`);
}

function listConsistencyErrors(pack: RulesPack, today: IsoDate): string[] {
  const errors: string[] = [];
  const packYear = getPackYear(pack);
  const citedIds = pack.rules.map(({ id }) => id);
  const carTestIds = listCarTests(pack).map(({ ruleId }) => ruleId);

  if (!pack.version.startsWith(`${packYear}.`)) {
    errors.push(`version: Expected the year of effectiveFrom (${packYear}), received ${pack.version}`);
  }
  if (packYear > getYear(today) + 1) {
    errors.push(`effectiveFrom: ${packYear} is more than one year after ${getYear(today)}`);
  }
  if (!isStrictlyIncreasing(HOUSEHOLD_SIZES.map((size) => getMedianIncome(pack, size)))) {
    errors.push('medianIncome: Expected monthlyKrw to increase with size');
  }
  if (!isStrictlyIncreasing(BENEFIT_TYPES.map((type) => pack.thresholdRates[type]))) {
    errors.push(`thresholdRates: Expected ${BENEFIT_TYPES.join(' < ')}`);
  }
  const { homeRate, financialRate } = pack.propertyRules;
  if (homeRate > pack.assetConversionRate || pack.assetConversionRate > financialRate) {
    errors.push('propertyRules: Expected homeRate <= assetConversionRate <= financialRate');
  }
  if (!isStrictlyIncreasing(pack.paymentRules.repairTiers.map((tier) => tier.maxMedianRate))) {
    errors.push('paymentRules.repairTiers: Expected maxMedianRate to increase');
  }
  if (pack.changesEn.length !== pack.changes.length) {
    errors.push(`changesEn: Expected ${pack.changes.length} entries, one for each of changes`);
  }
  for (const id of [...COMMON_RULE_IDS, ...carTestIds]) {
    if (!citedIds.includes(id)) errors.push(`rules: Missing the source of ${id}`);
  }
  return [
    ...errors,
    ...listDuplicateErrors('rules.id', citedIds),
    ...listDuplicateErrors('alternativeCarTest.ruleId', carTestIds),
    ...listDuplicateErrors(
      'documents.docKey',
      pack.documents.map(({ docKey }) => docKey),
    ),
    ...listDuplicateErrors(
      'sources.url',
      pack.sources.map(({ url }) => url),
    ),
  ];
}

/** Checks the shape and meaning of a bundled, downloaded or stored pack. Each error names its field. */
export function validateRulesPack(input: unknown, today: IsoDate): PackValidation {
  const parsed = rulesPackSchema.safeParse(input);
  if (!parsed.success) {
    const errors = parsed.error.issues.map(({ path, message }) => `${path.join('.') || 'pack'}: ${message}`);
    return { ok: false, errors };
  }
  const errors = listConsistencyErrors(parsed.data, today);
  return errors.length === 0 ? { ok: true, pack: parsed.data } : { ok: false, errors };
}

/** Like `validateRulesPack`, but throws an error with one line for each invalid field. */
export function parseRulesPack(input: unknown, today: IsoDate): RulesPack {
  const validation = validateRulesPack(input, today);
  if (!validation.ok) throw new Error(`Invalid rules pack:\n${validation.errors.join('\n')}`);
  return validation.pack;
}
