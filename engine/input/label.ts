import type { ParseResult } from '@/engine/input/text';

export const DEFAULT_LABEL = '우리 집';
export const MAX_LABEL_LENGTH = 30;

/** Control characters would cut a bound string short (NUL) or break a one-line label. */
const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F]+/g;

/** Trims and composes a household label. The length is counted in code points. */
export function parseLabel(input: string): ParseResult<string, 'labelTooLong'> {
  const label = input.replace(CONTROL_CHARACTERS, ' ').trim().normalize('NFC');
  return [...label].length > MAX_LABEL_LENGTH
    ? { ok: false, error: 'labelTooLong' }
    : { ok: true, value: label || DEFAULT_LABEL };
}
