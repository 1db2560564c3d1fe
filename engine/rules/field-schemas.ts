import { z } from 'zod/v3';

import { isIsoDate } from '@/engine/calendar';
import { RATE_DECIMALS } from '@/engine/money';

const OFFICIAL_URL = /^https:\/\/(?:[a-z0-9-]+\.)*(?:[a-z0-9-]+\.go|korea)\.kr(?:[/?#][^\s\\]*)?$/;

export const textSchema = z.string().trim().min(1).max(600);
export const dateSchema = z.string().refine(isIsoDate, 'Expected a real date as YYYY-MM-DD');
export const urlSchema = z
  .string()
  .max(600)
  .regex(OFFICIAL_URL, 'Expected an https URL on a go.kr or korea.kr host');
export const phoneSchema = z.string().regex(/^\d[\d-]{2,13}$/, 'Expected a phone number');

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

export function createRateSchema(min: number, max: number): z.ZodEffects<z.ZodNumber> {
  return z
    .number()
    .min(min)
    .max(max)
    .refine(
      (rate) => Number(rate.toFixed(RATE_DECIMALS)) === rate,
      `Expected at most ${RATE_DECIMALS} decimals`,
    );
}

/** An array with exactly one row for each of `expectedKeys`, in any order. */
export function createTableSchema<Row extends z.ZodTypeAny, Key extends keyof z.output<Row> & string>(
  key: Key,
  expectedKeys: readonly z.output<Row>[Key][],
  rowSchema: Row,
): z.ZodEffects<z.ZodArray<Row>> {
  return z
    .array(rowSchema)
    .refine(
      (rows) =>
        rows.length === expectedKeys.length &&
        expectedKeys.every((expectedKey) => rows.some((row) => row[key] === expectedKey)),
      `Expected exactly one row for each ${key}: ${expectedKeys.join(', ')}`,
    );
}
