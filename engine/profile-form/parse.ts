import { getYear, type IsoDate } from '@/engine/calendar';
import type { ProfileContent } from '@/engine/household/profile';
import { listRelevantQuestions, type QuestionPath } from '@/engine/household/questions';
import type { HouseholdAnswers } from '@/engine/household/types';
import { getHouseholdSchema, type InputError } from '@/engine/input/household-schema';
import { parseLabel } from '@/engine/input/label';
import { resolveFlags } from '@/engine/profile-form/flags';
import { toHouseholdInput } from '@/engine/profile-form/household-input';
import type { ProfileFormValues } from '@/engine/profile-form/values';
import type { RulesPack } from '@/engine/rules/schema';

export interface FieldIssue {
  /** A dotted path into `ProfileFormValues`. */
  path: string;
  error: InputError;
}

export interface ParsedProfileForm {
  /** Null when there are issues. */
  content: ProfileContent | null;
  issues: FieldIssue[];
  /** The paths of the follow-up questions to show. */
  questionPaths: string[];
}

function toFormPath(path: QuestionPath): string {
  return path.replace('firstRegistrationYear', 'isRegisteredEarlier');
}

function removeEmptyRows(household: HouseholdAnswers): HouseholdAnswers {
  return {
    ...household,
    earners: household.earners.filter(({ earned, business }) => earned !== 0 || business !== 0),
    publicTransfers: household.publicTransfers.filter(({ amount }) => amount !== 0),
  };
}

/** Parses what is valid of `input`, so that follow-up questions can appear in an unfinished form. */
function parseValidFields(
  input: Record<string, unknown>,
  issues: FieldIssue[],
  year: number,
): HouseholdAnswers | undefined {
  const invalidKeys = issues.map(({ path }) => path.split('.')[0]);
  const validEntries = Object.entries(input).filter(([key]) => !invalidKeys.includes(key));
  return getHouseholdSchema(year).safeParse(Object.fromEntries(validEntries)).data;
}

/** Lists the issues of the fields that only the form has. */
function listFormIssues({ label, tenure, vehicles }: ProfileFormValues): FieldIssue[] {
  const issues: FieldIssue[] = [];
  const parsedLabel = parseLabel(label);
  if (!parsedLabel.ok) issues.push({ path: 'label', error: parsedLabel.error });
  if (tenure === null) issues.push({ path: 'tenure', error: 'choiceRequired' });
  vehicles.forEach(({ isElectric, electricSize, valueKrw }, index) => {
    // Blank means "none" elsewhere, but a vehicle always has a value.
    if (valueKrw?.trim() === '') issues.push({ path: `vehicles.${index}.valueKrw`, error: 'amountRequired' });
    if (isElectric && electricSize === null) {
      issues.push({ path: `vehicles.${index}.electricSize`, error: 'choiceRequired' });
    }
  });
  return issues;
}

export function parseProfileForm(
  values: ProfileFormValues,
  pack: RulesPack,
  today: IsoDate,
): ParsedProfileForm {
  const year = getYear(today);
  const input = toHouseholdInput(values, year);
  const parsed = getHouseholdSchema(year).safeParse(input);
  const schemaIssues = (parsed.error?.issues ?? []).map(({ path, message }) => ({
    path: path.join('.').replace(/^area$/, 'place'),
    error: message as InputError,
  }));

  const household = parsed.data ?? parseValidFields(input, schemaIssues, year);
  const questions = household ? listRelevantQuestions(household, pack, today) : [];
  const questionIssues = questions
    .filter(({ isAnswered }) => !isAnswered)
    .map(({ path }): FieldIssue => ({
      path: toFormPath(path),
      error: path.endsWith('seats') ? 'seats' : 'choiceRequired',
    }));

  const issues = [...listFormIssues(values), ...schemaIssues, ...questionIssues];
  const questionPaths = questions.map(({ path }) => toFormPath(path));
  const { place, tenure } = values;
  const label = parseLabel(values.label);
  if (issues.length > 0 || !household || !label.ok || !place || !tenure) {
    return { content: null, issues, questionPaths };
  }
  const content = {
    label: label.value,
    place,
    tenure,
    flags: resolveFlags(values),
    household: removeEmptyRows(household),
  };
  return { content, issues, questionPaths };
}
