import * as fc from 'fast-check';

import { groupDigits, isLikelyInManUnits, parseAmount } from '@/engine/input/amount';
import { formatSpokenWon } from '@/lib/format';
import { assertProperty, SEED } from '@/test/support/arbitraries';

const MAX_AMOUNT = 100_000_000_000;

describe.each([
  [
    1_200_000,
    ['1200000', '1,200,000', '1,200,000원', '₩1,200,000', '1 200 000', '1.200.000', '１２０００００'],
  ],
  [1_200_000, ['120만', '120만 원', '1백20만', '백이십만', '120 만원', '0120만', '1,200천원']],
  [1_200_000, ['￦１，２００，０００', '\\1,200,000', 'KRW 1,200,000', '1,200,000 won', '1,200,000.00']],
  [1_200_000, [' 120만\n', '\u200b120만', '1\u00a0200\u00a0000', '백이십만'.normalize('NFD')]],
  [1_200_000, ['월 120만 원', '약 120만원 정도', '금 일백이십만원정']],
  [349_700, ['34만 9700', '34만 9,700원', '삼십사만구천칠백']],
  [35_000, ['3만5천', '3.5만']],
  [350_000, ['350.000']],
  [10_000, ['만 원']],
  [15_000_000, ['1.5천만', '천오백만', '1천 500만', '1,500만']],
  [120_000_000, ['1억 2천만', '1억2000만', '1.2억', '1억 2천', '1억 2000', '1억 2,000']],
  [105_000_000, ['1억 500']],
  [230_000_000, ['2.3억']],
  [0, ['0', '없음', '', '   ', '0원']],
  [35, ['35']],
  [MAX_AMOUNT, ['100,000,000,000', '1000억']],
])('the amount %d', (value, inputs) => {
  test.each(inputs)('is read from %j', (input) => {
    expect(parseAmount(input)).toEqual({ ok: true, value });
  });
});

describe.each([
  ['fraction', ['12.5', '1.23456만']],
  ['ambiguous', ['1,5만', '1.200만', '1,20,000', '350.00', '12 34', '3만5', '1억 5', '1.5억 2천']],
  ['negative', ['-50000', '−50000', '(50,000)', '₩-500']],
  ['range', ['100~120만', '100-120만']],
  ['arithmetic', ['50만+30만', '10만*3']],
  ['yearly', ['연 1200만', '연봉 3000만']],
  ['currency', ['$500', '500달러']],
  ['unreadable', ['1e6', '0x10', '10²', '원', '모름', 'Infinity']],
  ['unitOrder', ['1만2억', '120만만', '3만 20000', '1억만', '2백3천']],
  ['tooLarge', ['100,000,000,001', '1001억', '1조', '9'.repeat(40)]],
  ['tooLong', ['1'.repeat(61)]],
])('the error %s', (error, inputs) => {
  test.each(inputs)('is given for %j', (input) => {
    expect(parseAmount(input)).toEqual({ ok: false, error });
  });
});

test.each([
  [0, false],
  [1, true],
  [500, true],
  [9_999, true],
  [10_000, false],
])('suggesting 만 for %d is %s', (amount, expected) => {
  expect(isLikelyInManUnits(amount)).toBe(expected);
});

test.each([
  ['grouped digits', groupDigits],
  ['the spoken form', (amount) => formatSpokenWon(amount, 'ko')],
])('any amount is read back from %s', (_name, formatAmount) => {
  assertProperty(fc.integer({ min: 0, max: MAX_AMOUNT }), (value) => {
    expect(parseAmount(formatAmount(value))).toEqual({ ok: true, value });
  });
});

test('fuzzed text is refused or gives a whole amount within the limit', () => {
  const amountLike = fc.string({ unit: fc.constantFrom(...'0012359,. 만억천백십일이원₩-'), maxLength: 12 });
  const property = fc.property(fc.oneof(amountLike, fc.string({ unit: 'binary' })), (text) => {
    const parsed = parseAmount(text);
    expect(
      !parsed.ok || (Number.isInteger(parsed.value) && parsed.value >= 0 && parsed.value <= MAX_AMOUNT),
    ).toBe(true);
  });
  fc.assert(property, { seed: SEED, numRuns: 5000 });
});
