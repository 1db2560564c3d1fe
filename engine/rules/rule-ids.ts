/** Every pack must cite a source for each of these rules. */
export const COMMON_RULE_IDS = [
  'INCOME-WORK',
  'INCOME-MEDICAL',
  'INCOME-PUBLIC',
  'INCOME-PRIVATE',
  'INCOME-PROPERTY',
  'INCOME-EXPENSES',
  'ASSET-CONVERSION',
  'ASSET-FINANCIAL',
  'ASSET-DEBTS',
  'ASSET-NO-WORK',
  'VEHICLE-DISABILITY',
  'VEHICLE-BUSINESS',
  'VEHICLE-FAMILY',
  'VEHICLE-COMMERCIAL',
  'VEHICLE-MOTORCYCLE',
  'VEHICLE-FULL',
  'VEHICLE-DISCRETION',
  'HOUSEHOLD-MEMBERS',
  'THRESHOLD',
  'PAY-LIVELIHOOD',
  'PAY-HOUSING',
  'OBLIGATION-SCOPE',
  'OBLIGATION-HIGH',
  'OBLIGATION-MEDICAL',
  'OBLIGATION-MEDICAL-EXEMPT',
  'OBLIGATION-SPECIAL',
  'OBLIGATION-ABOLITION',
  'APPLICATION',
  'APPEAL',
  'APPEAL-MEDICAL',
] as const;

/** A pack must cite a source only for the car tests that it uses. */
export const CAR_TEST_RULE_IDS = ['VEHICLE-CAR-2027', 'VEHICLE-CAR-HANDBOOK'] as const;

export const RULE_IDS = [...COMMON_RULE_IDS, ...CAR_TEST_RULE_IDS] as const;

export type CarTestRuleId = (typeof CAR_TEST_RULE_IDS)[number];
export type RuleId = (typeof RULE_IDS)[number];
export type ObligationRuleId = Extract<RuleId, `OBLIGATION-${string}`>;
export type VehicleRuleId = Exclude<Extract<RuleId, `VEHICLE-${string}`>, 'VEHICLE-DISCRETION'>;
