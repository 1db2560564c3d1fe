import { addDays, countDaysBetween, getWeekdayOnOrBefore, type IsoDate } from '@/engine/calendar';
import type { RulesPack } from '@/engine/rules/schema';
import { selectPack } from '@/engine/rules/select';

export interface AppealDeadline {
  lastDay: IsoDate;
  /** `lastDay`, or the Friday before it when it falls on a weekend. */
  advisedDay: IsoDate;
  /** 0 on the last day and negative after it. */
  daysLeft: number;
}

export interface DecisionDeadline {
  dueDate: IsoDate;
  latestDate: IsoDate;
}

/** The day of receipt, `noticeDate`, is not counted. */
export function calculateAppealDeadline(
  noticeDate: IsoDate,
  pack: RulesPack,
  today: IsoDate,
): AppealDeadline {
  const lastDay = addDays(noticeDate, pack.appealDays);
  return { lastDay, advisedDay: getWeekdayOnOrBefore(lastDay), daysLeft: countDaysBetween(today, lastDay) };
}

export function calculateDecisionDeadline(
  applicationDate: IsoDate,
  { procedure }: RulesPack,
): DecisionDeadline {
  return {
    dueDate: addDays(applicationDate, procedure.decisionDays),
    latestDate: addDays(applicationDate, procedure.maxDecisionDays),
  };
}

/** True when the notice came so soon after a change of pack that the older one may have decided it. */
export function isDecisionDateRequired(noticeDate: IsoDate, packs: RulesPack[]): boolean {
  const { effectiveFrom, procedure } = selectPack(packs, noticeDate);
  return (
    packs.some((pack) => pack.effectiveFrom < effectiveFrom) &&
    countDaysBetween(effectiveFrom, noticeDate) <= procedure.packTransitionDays
  );
}
