import { parseKoreanNumber, type NumberError } from '@/engine/input/korean-number';
import { normalizeInput, type ParseResult } from '@/engine/input/text';
import { MAX_AMOUNT } from '@/engine/money';

export type AmountError =
  NumberError | 'negative' | 'range' | 'arithmetic' | 'yearly' | 'currency' | 'tooLarge' | 'tooLong';

export const WON_PER_MAN = 10_000;

const MAX_INPUT_LENGTH = 60;
const ZERO_WORDS = ['', '없음', '없어요', '없다', '없습니다', 'none'];

/** Korean Windows shows the backslash as ₩. Contracts write "금 …원정". */
const PREFIX = /^(?:(?:매월|매달|월) ?)?(?:(?:약|일금|금) ?)?(?:(?:₩|\\|krw) ?)?/;
const SUFFIX = /(?: ?(?:원정|원|won|krw|₩))?(?: ?(?:정도|쯤))?$/;

const REJECTED_FORMS: [RegExp, AmountError][] = [
  [/^[-−–△▲]|^\(.*\)$|^마이너스/, 'negative'],
  [/[~∼〜–-]|에서|부터/, 'range'],
  [/^[연년]|\/ ?(년|year)/, 'yearly'],
  [/[+*×/÷=]/, 'arithmetic'],
  [/[$€£¥]|달러|usd/, 'currency'],
];

/** Reads an amount of won as a person types it. Blank is 0. */
export function parseAmount(input: string): ParseResult<number, AmountError> {
  const text = normalizeInput(input);
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, error: 'tooLong' };
  if (ZERO_WORDS.includes(text)) return { ok: true, value: 0 };

  const numberText = text.replace(PREFIX, '').replace(SUFFIX, '');
  const rejectedForm = REJECTED_FORMS.find(([pattern]) => pattern.test(numberText));
  if (rejectedForm) return { ok: false, error: rejectedForm[1] };

  const parsed = parseKoreanNumber(numberText);
  if (!parsed.ok) return parsed;
  return parsed.value > BigInt(MAX_AMOUNT)
    ? { ok: false, error: 'tooLarge' }
    : { ok: true, value: Number(parsed.value) };
}

/** True when `amount` is so small that it was probably meant in units of 만. */
export function isLikelyInManUnits(amount: number): boolean {
  return amount > 0 && amount < WON_PER_MAN;
}

/** Writes a whole number with thousands separators, in a form that `parseAmount` reads back. */
export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
