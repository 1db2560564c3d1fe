import { buildChecklist } from '@/engine/checklist';
import type { RulesPack } from '@/engine/rules/schema';
import type { HouseholdRecord } from '@/services/households/types';
import { isResultOutdated } from '@/services/results/freshness';

export const APPLICATION_STEPS = ['figures', 'result', 'obligation', 'documents', 'visit'] as const;

export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

export interface ApplicationProgress {
  isDone: Record<ApplicationStep, boolean>;
  /** Null once the household has applied. */
  nextStep: ApplicationStep | null;
}

export function hasCurrentResult({ latestResult }: HouseholdRecord, pack: RulesPack): boolean {
  return latestResult !== null && !isResultOutdated(latestResult, pack);
}

export function getApplicationProgress(record: HouseholdRecord, pack: RulesPack): ApplicationProgress {
  const { items } = buildChecklist(record, pack);
  const isDone = {
    figures: true,
    result: hasCurrentResult(record, pack),
    obligation: record.obligation !== null,
    // The other kinds are filled in at the office or needed only if it asks.
    documents: items.every(({ document, checked }) => checked || document.kind !== 'bring'),
    visit: record.applicationDate !== null,
  };
  return {
    isDone,
    nextStep: isDone.visit ? null : (APPLICATION_STEPS.find((step) => !isDone[step]) ?? null),
  };
}
