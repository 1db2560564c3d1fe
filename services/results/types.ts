import type { Assessment } from '@/engine/assessment/types';
import type { Citation } from '@/engine/rules/schema';

export interface ResultFreshness {
  /** True when the profile was edited after the result was saved. */
  stale: boolean;
  rulesVersion: string;
}

export interface SavedResult extends ResultFreshness {
  id: string;
  profileId: string;
  label: string;
  createdAt: string;
  assessment: Assessment;
  /** Kept with the result, because the pack that it came from may be replaced. */
  citations: Citation[];
}
