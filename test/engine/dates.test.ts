import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { getKoreanDate } from '@/engine/calendar';
import {
  calculateAppealDeadline,
  calculateDecisionDeadline,
  isDecisionDateRequired,
} from '@/engine/deadlines';
import { parseNoticeForm, toNoticeFormValues } from '@/engine/rejection/notice-form';
import { PACK_2027, TODAY } from '@/test/support/builders';

test.each([
  ['2027-06-30T14:59:59.999Z', '2027-06-30'],
  ['2027-06-30T15:00:00Z', '2027-07-01'],
  ['2027-12-31T14:59:59.999Z', '2027-12-31'],
  ['2027-12-31T15:00:00Z', '2028-01-01'],
])('the date in Korea at %s is %s', (instant, expected) => {
  expect(getKoreanDate(new Date(instant))).toBe(expected);
});

test.each([
  ['2026-10-19', 90],
  ['2027-01-07', 10],
  ['2027-01-17', 0],
  ['2027-01-18', -1],
])('on %s, a notice received on 2026-10-19 has %d days left', (today, expected) => {
  expect(calculateAppealDeadline('2026-10-19', PACK_2027, today).daysLeft).toBe(expected);
});

test.each([
  ['2026-10-18', '2027-01-16', '2027-01-15'],
  ['2026-10-19', '2027-01-17', '2027-01-15'],
  ['2026-10-20', '2027-01-18', '2027-01-18'],
])('a notice of %s ends on %s and is best answered by %s', (noticeDate, lastDay, advisedDay) => {
  expect(calculateAppealDeadline(noticeDate, PACK_2027, TODAY)).toMatchObject({ lastDay, advisedDay });
});

test('a decision is due in 30 days, and in 60 at most', () => {
  expect(calculateDecisionDeadline('2027-01-07', PACK_2027)).toEqual({
    dueDate: '2027-02-06',
    latestDate: '2027-03-08',
  });
});

test.each([
  ['2026-01-05', false],
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-03-02', true],
  ['2027-03-03', false],
])('for a notice received on %s, asking for its printed date is %s', (noticeDate, expected) => {
  expect(isDecisionDateRequired(noticeDate, BUNDLED_PACKS)).toBe(expected);
});

test('a printed date after the day of receipt is refused', () => {
  const values = toNoticeFormValues({ noticeDate: '2027-01-04', decisionDate: '2027-01-05' });
  expect(parseNoticeForm(values, BUNDLED_PACKS, TODAY)).toMatchObject({
    notice: null,
    isDecisionAfterNotice: true,
  });
});
