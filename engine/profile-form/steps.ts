import type { FieldIssue } from '@/engine/profile-form/parse';
import type { ProfileFormValues } from '@/engine/profile-form/values';

interface ProfileStep {
  name: 'household' | 'income' | 'assets' | 'vehicles' | 'situation';
  /** In screen order. */
  fields: (keyof ProfileFormValues)[];
}

export const PROFILE_STEPS: ProfileStep[] = [
  { name: 'household', fields: ['householdSize', 'place', 'label'] },
  {
    name: 'income',
    fields: [
      'earners',
      'publicTransfers',
      'privateTransfer',
      'privateTransferIsRegular',
      'propertyIncome',
      'medicalCosts',
      'pensionContribution',
      'tuition',
    ],
  },
  {
    name: 'assets',
    fields: ['tenure', 'home', 'deposit', 'monthlyRent', 'financial', 'other', 'debts', 'longTermSavings'],
  },
  { name: 'vehicles', fields: ['vehicles', 'childrenUnder18'] },
  { name: 'situation', fields: ['flags', 'nobodyCanWork'] },
];

/** The fields of an earner, a transfer and a vehicle row, each in screen order. */
const ROW_FIELDS = [
  ['earned', 'business', 'groups'],
  ['amount', 'kind'],
  ['valueKrw', 'modelYear', 'electricSize', 'cc', 'isRegisteredEarlier', 'seats'],
];
const FIELD_ORDER: string[] = [...PROFILE_STEPS.flatMap(({ fields }) => fields), ...ROW_FIELDS.flat()];

export function getStepIndex(path: string): number {
  const [rootField] = path.split('.');
  return PROFILE_STEPS.findIndex(({ fields }) => fields.some((field) => field === rootField));
}

function compareScreenOrder(left: FieldIssue, right: FieldIssue): number {
  const [leftField, leftRow = 0, leftRowField = ''] = left.path.split('.');
  const [rightField, rightRow = 0, rightRowField = ''] = right.path.split('.');
  return (
    FIELD_ORDER.indexOf(leftField) - FIELD_ORDER.indexOf(rightField) ||
    Number(leftRow) - Number(rightRow) ||
    FIELD_ORDER.indexOf(leftRowField) - FIELD_ORDER.indexOf(rightRowField)
  );
}

export function findFirstIssue(issues: FieldIssue[]): FieldIssue | undefined {
  return [...issues].sort(compareScreenOrder)[0];
}
