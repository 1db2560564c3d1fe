import type { IsoDate } from '@/engine/calendar';
import { isDecisionDateRequired } from '@/engine/deadlines';
import { parsePastDate, toDateInput, type DateInput } from '@/engine/input/date';
import type { RejectionNotice } from '@/engine/rejection/types';
import type { RulesPack } from '@/engine/rules/schema';

export interface NoticeFormValues extends Pick<RejectionNotice, 'benefit' | 'noticeCategory'> {
  noticeDate: DateInput;
  decisionDate: DateInput;
}

export interface ParsedNoticeForm {
  /** Null until every required date is valid. */
  notice: RejectionNotice | null;
  /** Set as soon as the day of receipt alone is valid. */
  noticeDate: IsoDate | null;
  asksDecisionDate: boolean;
  isDecisionAfterNotice: boolean;
}

export function toNoticeFormValues(notice: RejectionNotice | null): NoticeFormValues {
  return {
    noticeDate: toDateInput(notice?.noticeDate ?? null),
    decisionDate: toDateInput(notice?.decisionDate ?? null),
    benefit: notice?.benefit ?? null,
    noticeCategory: notice?.noticeCategory ?? null,
  };
}

function parseDateOrNull(input: DateInput, today: IsoDate): IsoDate | null {
  const parsed = parsePastDate(input, today);
  return parsed.ok ? parsed.value : null;
}

export function parseNoticeForm(
  values: NoticeFormValues,
  packs: RulesPack[],
  today: IsoDate,
): ParsedNoticeForm {
  const noticeDate = parseDateOrNull(values.noticeDate, today);
  if (!noticeDate) return { notice: null, noticeDate, asksDecisionDate: false, isDecisionAfterNotice: false };

  const asksDecisionDate = isDecisionDateRequired(noticeDate, packs);
  const decisionDate = asksDecisionDate ? parseDateOrNull(values.decisionDate, today) : null;
  const isDecisionAfterNotice = decisionDate !== null && decisionDate > noticeDate;
  const isValid = !asksDecisionDate || (decisionDate !== null && !isDecisionAfterNotice);
  const notice = isValid ? { ...values, noticeDate, decisionDate } : null;
  return { notice, noticeDate, asksDecisionDate, isDecisionAfterNotice };
}
