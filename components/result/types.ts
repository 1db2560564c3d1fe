import type { Evaluation } from '@/engine/evaluate';
import type { Citation } from '@/engine/rules/schema';

/** A current or a saved result, with the sources of its rules. */
export interface ResultProps extends Evaluation {
  citations: Citation[];
}
