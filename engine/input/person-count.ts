import { normalizeInput, type ParseResult } from '@/engine/input/text';

/** Reads "3", "3명" or "3인". Blank is 0. */
export function parsePersonCount(input: string): ParseResult<number, 'personCount'> {
  const digits = normalizeInput(input).replace(/ ?[명인]$/, '');
  return /^\d*$/.test(digits) ? { ok: true, value: Number(digits) } : { ok: false, error: 'personCount' };
}
