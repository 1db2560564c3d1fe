import type { ParseResult } from '@/engine/input/text';

export type NumberError = 'ambiguous' | 'fraction' | 'unitOrder' | 'unreadable';

type ScaledResult = ParseResult<bigint, NumberError>;

/** Values are parsed in fixed point with this many decimals, so "2.3억" stays exact. */
const DECIMALS = 12;
const ONE = BigInt(10 ** DECIMALS);
const MAN = 10_000n;

const HANGUL_DIGITS = '영일이삼사오육칠팔구';
const UNITS = [
  { symbol: '조', multiplier: MAN * MAN * MAN },
  { symbol: '억', multiplier: MAN * MAN },
  { symbol: '만', multiplier: MAN },
  { symbol: '천', multiplier: 1000n },
  { symbol: '백', multiplier: 100n },
  { symbol: '십', multiplier: 10n },
];

const GROUPED_DIGITS = /^[1-9]\d{0,2}([,. ])\d{3}(\1\d{3})*$/;
const DECIMAL_DIGITS = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/;
const DOT_GROUP_OR_DECIMAL = /^[1-9]\d{0,2}\.\d{3}$/;
const SINGLE_DIGIT = /^[1-9일이삼사오육칠팔구]$/;

/** Parses digits without a unit. `precedesUnit` is true for the "1.2" of "1.2억". */
function parseDigits(text: string, precedesUnit: boolean): ScaledResult {
  if (text.length === 1 && HANGUL_DIGITS.includes(text)) {
    return { ok: true, value: BigInt(HANGUL_DIGITS.indexOf(text)) * ONE };
  }
  // "1.200만" is either 1.2만 or 1,200만.
  if (precedesUnit && DOT_GROUP_OR_DECIMAL.test(text)) return { ok: false, error: 'ambiguous' };
  if (GROUPED_DIGITS.test(text)) return { ok: true, value: BigInt(text.replace(/[,. ]/g, '')) * ONE };

  const match = DECIMAL_DIGITS.exec(text);
  if (!match) return { ok: false, error: /^[\d,. ]+$/.test(text) ? 'ambiguous' : 'unreadable' };

  const integerDigits = match[1].replace(/,/g, '');
  const fractionDigits = match[2] ?? '';
  if (fractionDigits.length > DECIMALS) return { ok: false, error: 'fraction' };
  // "1,200,000.00" is a spreadsheet's whole number, but "350.00" may be a mistyped "350.000".
  const isMistypedGroup =
    /^0+$/.test(fractionDigits) &&
    integerDigits !== '0' &&
    (integerDigits.length <= 3 || fractionDigits.length >= 3);
  if (!precedesUnit && isMistypedGroup) return { ok: false, error: 'ambiguous' };
  return { ok: true, value: BigInt(integerDigits + fractionDigits.padEnd(DECIMALS, '0')) };
}

/** Parses what follows the unit `symbol`: the "2천" of "1억 2천". */
function parseRemainder(text: string, symbol: string, precedesUnit: boolean): ScaledResult {
  if (text === '') return { ok: true, value: 0n };
  // "3만5" is 35,000 in speech and 30,005 as written.
  if (SINGLE_DIGIT.test(text) && '억만'.includes(symbol)) return { ok: false, error: 'ambiguous' };
  if (/^[조억만]/.test(text)) return { ok: false, error: 'unitOrder' };

  const remainder = parseScaled(text, precedesUnit);
  // Speech omits the 만 after 억: "1억 2천" is 1억 2천만.
  const omitsMan = remainder.ok && symbol === '억' && !text.includes('만') && remainder.value < MAN * ONE;
  return omitsMan ? { ok: true, value: remainder.value * MAN } : remainder;
}

/** Splits `text` at its largest unit into coefficient × unit + remainder. */
function parseScaled(text: string, precedesUnit: boolean): ScaledResult {
  const unit = UNITS.find(({ symbol }) => text.includes(symbol));
  if (!unit) return parseDigits(text, precedesUnit);

  const parts = text.split(unit.symbol).map((part) => part.trim());
  if (parts.length > 2 || /[억만]/.test(parts[0])) return { ok: false, error: 'unitOrder' };
  if (unit.multiplier < MAN && /[백십]/.test(parts[0])) return { ok: false, error: 'unitOrder' };

  const coefficient = parseScaled(parts[0] || '1', true);
  if (!coefficient.ok) return coefficient;
  const remainder = parseRemainder(parts[1], unit.symbol, precedesUnit);
  if (!remainder.ok) return remainder;
  if (remainder.value >= unit.multiplier * ONE) return { ok: false, error: 'unitOrder' };
  if (remainder.value > 0n && coefficient.value % ONE !== 0n) return { ok: false, error: 'ambiguous' };
  return { ok: true, value: coefficient.value * unit.multiplier + remainder.value };
}

/** Parses a whole number written in digits, Hangul numerals or both. `text` must be normalized. */
export function parseKoreanNumber(text: string): ParseResult<bigint, NumberError> {
  const scaled = parseScaled(text, false);
  if (!scaled.ok) return scaled;
  return scaled.value % ONE === 0n
    ? { ok: true, value: scaled.value / ONE }
    : { ok: false, error: 'fraction' };
}
