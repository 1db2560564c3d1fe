import { isIsoDate, splitDate, type IsoDate } from '@/engine/calendar';
import { normalizeInput, type ParseResult } from '@/engine/input/text';

/** The text of the three date boxes. */
export interface DateInput {
  year: string;
  month: string;
  day: string;
}

export type DateError = 'dateIncomplete' | 'dateYear' | 'dateImpossible' | 'dateFuture';

export const EMPTY_DATE_INPUT: DateInput = { year: '', month: '', day: '' };

function normalizeDatePart(text: string): string {
  return normalizeInput(text).replace(/ ?[년월일.]$/, '');
}

export function toDateInput(date: IsoDate | null): DateInput {
  if (date === null) return EMPTY_DATE_INPUT;
  const { year, month, day } = splitDate(date);
  return { year: String(year), month: String(month), day: String(day) };
}

/** Reads a date of this century that is not after `today`. The year may have two digits. */
export function parsePastDate(input: DateInput, today: IsoDate): ParseResult<IsoDate, DateError> {
  const [year, month, day] = [input.year, input.month, input.day].map(normalizeDatePart);
  if (!year || !month || !day) return { ok: false, error: 'dateIncomplete' };
  if (!/^(20)?\d{2}$/.test(year)) return { ok: false, error: 'dateYear' };

  const date = `20${year.slice(-2)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isIsoDate(date)) return { ok: false, error: 'dateImpossible' };
  return date > today ? { ok: false, error: 'dateFuture' } : { ok: true, value: date };
}
