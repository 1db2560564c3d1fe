export type ParseResult<Value, ErrorCode extends string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode };

const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E\uFFE6]/g;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/**
 * Folds full-width forms, case and white space. NFKC is applied to full-width forms only,
 * because on the whole string it would turn "10²" into "102".
 */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
