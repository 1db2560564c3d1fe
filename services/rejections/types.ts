import type { DecisionReview, RejectionNotice } from '@/engine/rejection/types';

export interface RejectionCase extends RejectionNotice {
  id: string;
  profileId: string;
  /** Describes the household as it was confirmed. Later edits only set `stale`. */
  review: DecisionReview;
  stale: boolean;
  /** True once the user has filed or dropped the appeal. Its deadline is then no longer urgent. */
  closed: boolean;
}
