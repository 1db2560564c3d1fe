import type { EvaluationSource } from '@/engine/evaluate';
import type { DocumentFlags } from '@/engine/household/profile';
import { hasSpecialCircumstance } from '@/engine/obligation';
import type { RequiredDocument, RulesPack } from '@/engine/rules/schema';

export interface ChecklistState {
  /** Flags changed on the checklist. The rest follow the profile. */
  flagOverrides: Partial<DocumentFlags>;
  /** May name documents that the current flags or pack hide. */
  checkedKeys: string[];
}

export interface ChecklistSource extends EvaluationSource {
  checklist: ChecklistState;
}

export interface ChecklistItem {
  document: RequiredDocument;
  checked: boolean;
}

export interface Checklist {
  flags: DocumentFlags;
  items: ChecklistItem[];
  checkedCount: number;
}

/** An unknown (null) amount is not 0, so it also calls for its document. */
function deriveDocumentFlags({ flags, tenure, household, obligation }: ChecklistSource): DocumentFlags {
  return {
    ...flags,
    rentFree: tenure === 'rentFree',
    wageEarner: household.earners.some(({ earned }) => earned !== 0),
    businessIncome: household.earners.some(({ business }) => business !== 0),
    debts: household.debts !== 0,
    medicalCosts: household.medicalCosts !== 0,
    unfitForWork: household.nobodyCanWork === true && !flags.elderly && !flags.severelyDisabled,
    specialCircumstance: hasSpecialCircumstance(obligation),
    proxy: false,
  };
}

export function buildChecklist(source: ChecklistSource, pack: RulesPack): Checklist {
  const { flagOverrides, checkedKeys } = source.checklist;
  const flags = { ...deriveDocumentFlags(source), ...flagOverrides };
  const items = pack.documents
    .filter(({ whenFlags }) => whenFlags.length === 0 || whenFlags.some((flag) => flags[flag]))
    .map((document) => ({ document, checked: checkedKeys.includes(document.docKey) }));
  return { flags, items, checkedCount: items.filter(({ checked }) => checked).length };
}
