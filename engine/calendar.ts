/** A calendar date as `YYYY-MM-DD`. Such strings compare in date order. */
export type IsoDate = string;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const MS_PER_DAY = 86_400_000;
const KOREA_UTC_OFFSET_MS = 9 * 3_600_000;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const WEEKEND: Weekday[] = [0, 6];

function toEpochMs(date: IsoDate): number {
  const { year, month, day } = splitDate(date);
  return Date.UTC(year, month - 1, day);
}

function fromEpochMs(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function splitDate(date: IsoDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function isIsoDate(text: string): boolean {
  return ISO_DATE_PATTERN.test(text) && fromEpochMs(toEpochMs(text)) === text;
}

/** Returns the calendar date in Korea at `instant`, whatever the device's time zone. */
export function getKoreanDate(instant: Date): IsoDate {
  return fromEpochMs(instant.getTime() + KOREA_UTC_OFFSET_MS);
}

/** Returns the time of day in Korea at `instant`, as `HH:MM`. */
export function getKoreanTime(instant: Date): string {
  return new Date(instant.getTime() + KOREA_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochMs(toEpochMs(date) + dayCount * MS_PER_DAY);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (toEpochMs(end) - toEpochMs(start)) / MS_PER_DAY;
}

export function getWeekday(date: IsoDate): Weekday {
  return new Date(toEpochMs(date)).getUTCDay() as Weekday;
}

/** Returns `date`, or the Friday before it when it falls on a weekend. */
export function getWeekdayOnOrBefore(date: IsoDate): IsoDate {
  return WEEKEND.includes(getWeekday(date)) ? getWeekdayOnOrBefore(addDays(date, -1)) : date;
}
