import { z } from 'zod/v3';

import {
  AREAS,
  EARNER_GROUPS,
  ELECTRIC_SIZES,
  MAX_EARNER_COUNT,
  MAX_HOUSEHOLD_SIZE,
  MAX_TRANSFER_COUNT,
  MAX_VEHICLE_COUNT,
  TRANSFER_KINDS,
  VEHICLE_BODIES,
  VEHICLE_PURPOSES,
  type HouseholdAnswers,
  type Vehicle,
} from '@/engine/household/types';
import { parseAmount, type AmountError } from '@/engine/input/amount';
import type { DateError } from '@/engine/input/date';
import { parsePersonCount } from '@/engine/input/person-count';
import type { ParseResult } from '@/engine/input/text';
import {
  parseDisplacement,
  parseModelYear,
  parseSeatCount,
  type DisplacementError,
} from '@/engine/input/vehicle';

/** Every validation message is one of these codes. The locale files hold their text. */
export type InputError =
  | AmountError
  | DateError
  | DisplacementError
  | 'amountRequired'
  | 'choiceRequired'
  | 'decisionAfterNotice'
  | 'displacementRequired'
  | 'householdSizeRequired'
  | 'householdTooLarge'
  | 'labelTooLong'
  | 'longTermSavingsTooLarge'
  | 'modelYear'
  | 'personCount'
  | 'seats'
  | 'tooManyChildren'
  | 'tooManyEarners'
  | 'tooManyTransfers'
  | 'tooManyVehicles';

type Parser<Value> = (text: string) => ParseResult<Value, InputError>;
type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Accepts typed text or a JSON integer. A missing key is blank text. */
function createTextSchema<Value>(parse: Parser<Value>): Schema<Value> {
  return z
    .union([z.string(), z.number().int('fraction')])
    .default('')
    .transform((input, context) => {
      const parsed = parse(String(input));
      if (parsed.ok) return parsed.value;
      context.addIssue({ code: 'custom', message: parsed.error, fatal: true });
      return z.NEVER;
    });
}

function createIssue(message: InputError, field: string): z.CustomErrorParams {
  return { message, path: [field] };
}

/** Only these vehicles are tested on displacement. */
function isDisplacementRequired({ body, purpose }: Pick<Vehicle, 'body' | 'purpose'>): boolean {
  return body === 'car' || body === 'motorcycle' || purpose === 'disabilityUse';
}

const CHOICE_REQUIRED = { required_error: 'choiceRequired' satisfies InputError };
const personCountSchema = createTextSchema(parsePersonCount);
const amountSchema = createTextSchema(parseAmount).nullable();

const earnerSchema = z
  .object({
    group: z.enum(EARNER_GROUPS).default('general'),
    groups: z.array(z.enum(EARNER_GROUPS)).min(1, 'choiceRequired').optional(),
    earned: amountSchema,
    business: amountSchema,
  })
  .strict()
  .transform(({ group, groups, earned, business }) => ({ groups: groups ?? [group], earned, business }));

const transferSchema = z
  .object({ amount: amountSchema, kind: z.enum(TRANSFER_KINDS, CHOICE_REQUIRED) })
  .strict();

function createVehicleSchema(currentYear: number): Schema<Vehicle<number | null>> {
  const yearSchema = createTextSchema((text) => parseModelYear(text, currentYear));
  return z
    .object({
      body: z.enum(VEHICLE_BODIES).default('car'),
      purpose: z.enum(VEHICLE_PURPOSES).default('general'),
      cc: createTextSchema(parseDisplacement),
      electricSize: z.enum(ELECTRIC_SIZES).nullable().default(null),
      valueKrw: amountSchema,
      modelYear: yearSchema,
      firstRegistrationYear: yearSchema.nullable().default(null),
      seats: createTextSchema(parseSeatCount).nullable(),
    })
    .strict()
    .refine(
      (vehicle) => vehicle.cc > 0 || vehicle.electricSize !== null || !isDisplacementRequired(vehicle),
      createIssue('displacementRequired', 'cc'),
    );
}

function createHouseholdSchema(currentYear: number): Schema<HouseholdAnswers> {
  return z
    .object({
      householdSize: personCountSchema.pipe(
        z.number().min(1, 'householdSizeRequired').max(MAX_HOUSEHOLD_SIZE, 'householdTooLarge'),
      ),
      area: z.enum(AREAS, CHOICE_REQUIRED),
      severelyDisabled: z.boolean().default(false),
      childrenUnder18: personCountSchema.nullable().default(null),
      nobodyCanWork: z.boolean().nullable().default(null),
      privateTransferIsRegular: z.boolean().nullable().default(null),
      earners: z.array(earnerSchema).max(MAX_EARNER_COUNT, 'tooManyEarners').default([]),
      publicTransfers: z.array(transferSchema).max(MAX_TRANSFER_COUNT, 'tooManyTransfers').default([]),
      privateTransfer: amountSchema,
      propertyIncome: amountSchema,
      medicalCosts: amountSchema,
      pensionContribution: amountSchema,
      tuition: amountSchema,
      home: amountSchema,
      deposit: amountSchema,
      monthlyRent: amountSchema,
      financial: amountSchema,
      longTermSavings: amountSchema,
      other: amountSchema,
      debts: amountSchema,
      vehicles: z
        .array(createVehicleSchema(currentYear))
        .max(MAX_VEHICLE_COUNT, 'tooManyVehicles')
        .default([]),
    })
    .strict()
    .refine(
      ({ financial, longTermSavings }) => financial === null || (longTermSavings ?? 0) <= financial,
      createIssue('longTermSavingsTooLarge', 'longTermSavings'),
    )
    .refine(
      ({ childrenUnder18, householdSize }) => (childrenUnder18 ?? 0) <= householdSize,
      createIssue('tooManyChildren', 'childrenUnder18'),
    );
}

const schemasByYear = new Map<number, Schema<HouseholdAnswers>>();

/** Returns the schema that validates a household for both the profile editor and the case files. */
export function getHouseholdSchema(currentYear: number): Schema<HouseholdAnswers> {
  const schema = schemasByYear.get(currentYear) ?? createHouseholdSchema(currentYear);
  schemasByYear.set(currentYear, schema);
  return schema;
}
