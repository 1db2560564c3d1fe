import type { IsoDate } from '@/engine/calendar';
import type { ChecklistSource } from '@/engine/checklist';
import type { ResultFreshness } from '@/services/results/types';

/** A profile with everything that its screens and its row in the household list need. */
export interface HouseholdRecord extends ChecklistSource {
  id: string;
  createdAt: string;
  applicationDate: IsoDate | null;
  latestResult: ResultFreshness | null;
  /** The receipt dates of the rejection cases that are not closed, the earliest first. */
  openNoticeDates: IsoDate[];
}

export interface HouseholdFilter {
  searchText: string;
  /** The earliest receipt date whose appeal period is still running. */
  minNoticeDate: IsoDate;
  rulesVersion: string;
}
