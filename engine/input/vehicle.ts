import { parseKoreanNumber } from '@/engine/input/korean-number';
import { normalizeInput, type ParseResult } from '@/engine/input/text';

export type DisplacementError = 'displacementInLitres' | 'displacementInvalid';

export const MIN_MODEL_YEAR = 1980;

const MAX_DISPLACEMENT_CC = 30_000n;
const MAX_SEAT_COUNT = 99;
const LITRES = /^(?:[1-9]|\d[.,]\d{1,2})$|(?:l|ℓ|리터)$/;

/** Reads a displacement in cc. Blank is 0. Litres are refused: a "2.0" is usually 1,99x cc. */
export function parseDisplacement(input: string): ParseResult<number, DisplacementError> {
  const text = normalizeInput(input).replace(/ ?(?:cc|㏄|시시|씨씨)$/, '');
  if (LITRES.test(text)) return { ok: false, error: 'displacementInLitres' };

  const parsed = parseKoreanNumber(text || '0');
  return parsed.ok && parsed.value <= MAX_DISPLACEMENT_CC
    ? { ok: true, value: Number(parsed.value) }
    : { ok: false, error: 'displacementInvalid' };
}

/** Reads "2015", "2015년식" or "15년식", from `MIN_MODEL_YEAR` to `currentYear`. */
export function parseModelYear(input: string, currentYear: number): ParseResult<number, 'modelYear'> {
  const text = normalizeInput(input);
  const fourDigits = /^(\d{4}) ?(?:년식|년형|연식|년)?$/.exec(text)?.[1];
  const twoDigits = /^['’]?(\d{2}) ?(?:년식|년형|연식)$/.exec(text)?.[1];
  const candidates = twoDigits ? [`20${twoDigits}`, `19${twoDigits}`] : [fourDigits];
  const year = candidates.map(Number).find((value) => value >= MIN_MODEL_YEAR && value <= currentYear);
  return year === undefined ? { ok: false, error: 'modelYear' } : { ok: true, value: year };
}

/** Reads "7" or "7인승". Blank and 0 give null, which means unanswered. */
export function parseSeatCount(input: string): ParseResult<number | null, 'seats'> {
  const digits = normalizeInput(input).replace(/ ?(?:인승|인|명|석|seats?)$/, '');
  return /^\d*$/.test(digits) && Number(digits) <= MAX_SEAT_COUNT
    ? { ok: true, value: Number(digits) || null }
    : { ok: false, error: 'seats' };
}
