import type { FetchFailure } from '@/api/fetch-rules-pack';
import type { IsoDate } from '@/engine/calendar';
import type { RulesPack } from '@/engine/rules/schema';

export interface Rules {
  today: IsoDate;
  /** The pack in force today. */
  pack: RulesPack;
  /** The bundled and downloaded packs. */
  packs: RulesPack[];
}

export interface DownloadedPacks {
  packs: RulesPack[];
  /** True when this read removed a stored pack that no longer validates. */
  hasDroppedPack: boolean;
}

export type UpdateOutcome =
  | { status: FetchFailure | 'notConfigured' | 'upToDate' }
  | { status: 'updated' | 'scheduled'; pack: RulesPack };
