import { getWeekday, splitDate, type IsoDate } from '@/engine/calendar';
import { groupDigits, WON_PER_MAN } from '@/engine/input/amount';
import { RATE_DECIMALS } from '@/engine/money';

const WON_PER_EOK = WON_PER_MAN * WON_PER_MAN;
const KOREAN_WEEKDAYS = ['일', '월', '화', '수', '목', '금', '토'];
const ENGLISH_WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const ENGLISH_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function formatWon(amount: number, language?: string): string {
  const sign = amount < 0 ? '−' : '';
  const digits = groupDigits(Math.abs(amount));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

/** In Korean, writes `amount` in 억 and 만: "1억 2,000만 원". */
export function formatSpokenWon(amount: number, language?: string): string {
  const eok = Math.floor(amount / WON_PER_EOK);
  const man = Math.floor((amount % WON_PER_EOK) / WON_PER_MAN);
  const won = amount % WON_PER_MAN;
  // "1억 2,000원" would be heard as 1억 2,000만 원.
  if (language !== 'ko' || amount === 0 || (man === 0 && won > 0)) return formatWon(amount, language);

  const parts = [];
  if (eok > 0) parts.push(`${groupDigits(eok)}억`);
  if (man > 0) parts.push(`${groupDigits(man)}만`);
  parts.push(won > 0 ? `${groupDigits(won)}원` : '원');
  return parts.join(' ');
}

export function formatPercent(rate: number): string {
  return `${Number((rate * 100).toFixed(RATE_DECIMALS - 2))}%`;
}

export function formatCalendarDate(date: IsoDate, language?: string): string {
  const { year, month, day } = splitDate(date);
  const weekday = getWeekday(date);
  return language === 'ko'
    ? `${year}년 ${month}월 ${day}일 (${KOREAN_WEEKDAYS[weekday]})`
    : `${ENGLISH_WEEKDAYS[weekday]} ${day} ${ENGLISH_MONTHS[month - 1]} ${year}`;
}
