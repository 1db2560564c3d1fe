import { assessHousehold } from '@/engine/assessment/assess';
import type { Reading } from '@/engine/assessment/types';
import { getYear } from '@/engine/calendar';
import { calculateAppealDeadline } from '@/engine/deadlines';
import { getHouseholdSchema } from '@/engine/input/household-schema';
import { evaluateObligation, MEDICAL_EXEMPTIONS, OBLIGOR_BANDS } from '@/engine/obligation';
import { dateSchema } from '@/engine/rules/field-schemas';
import type { RulesPack } from '@/engine/rules/schema';
import { selectPack } from '@/engine/rules/select';
import { TRANSLATORS } from '@/lib/i18n';
import { describeInputError } from '@/lib/text/input-errors';
import { z } from 'zod/v3';

type CaseOutput = Record<string, unknown>;

const caseSchema = z
  .object({
    today: dateSchema,
    household: z.record(z.unknown()),
    noticeDate: dateSchema.nullish(),
    obligation: z
      .object({
        hasObligor: z.boolean().default(false),
        obligorBand: z
          .enum(OBLIGOR_BANDS)
          .nullish()
          .transform((band) => band ?? 'unknown'),
        obligorHouseholdSize: z.number().default(1),
        medicalExemptions: z.array(z.enum(MEDICAL_EXEMPTIONS)).default([]),
        specialCircumstance: z.boolean().default(false),
      })
      .strict()
      .nullish(),
  })
  .refine(({ today, noticeDate }) => !noticeDate || noticeDate <= today, {
    message: 'dateFuture',
    path: ['noticeDate'],
  });

function describeIssues({ issues }: z.ZodError): string {
  return issues
    .map(({ path, message }) => `${path.join('.') || 'case'}: ${describeInputError(message, TRANSLATORS.en)}`)
    .join('; ');
}

function toReadingOutput(reading: Reading): CaseOutput {
  const { benefitStatuses } = reading;
  return {
    carTest: reading.carTestRuleId,
    recognizedIncome: reading.recognizedIncome,
    medicalIncome: reading.medicalIncome,
    withinThreshold: Object.fromEntries(
      benefitStatuses.map(({ type, status }) => [type, status === 'eligible']),
    ),
    livelihoodPayment: reading.livelihoodPayment,
    housingPayment: reading.housing.payment,
    components: reading.components.map(({ label, amount }) => ({ label, amount })),
    benefitStatuses,
  };
}

/** Runs one entry of a case file. Input that the form would refuse gives `{ id, error }`. */
export function assessCase(input: unknown, packs: RulesPack[]): CaseOutput {
  const id = (input as { id?: unknown } | null)?.id ?? null;
  const parsedCase = caseSchema.safeParse(input);
  if (!parsedCase.success) return { id, error: describeIssues(parsedCase.error) };

  const { today, noticeDate, obligation } = parsedCase.data;
  const parsedHousehold = getHouseholdSchema(getYear(today)).safeParse(parsedCase.data.household);
  if (!parsedHousehold.success) return { id, error: describeIssues(parsedHousehold.error) };

  const household = parsedHousehold.data;
  const pack = selectPack(packs, today);
  const { readings, unknowns } = assessHousehold(household, pack, today);
  const output: CaseOutput = { id, rulesVersion: pack.version, readings: readings.map(toReadingOutput) };
  if (unknowns.length > 0) output.unknowns = unknowns;
  if (obligation) {
    const answers = { ...obligation, severelyDisabledRecipient: household.severelyDisabled };
    const { outcome, livelihood, medical } = evaluateObligation(answers, pack, today);
    output.obligationOutcome = outcome;
    output.obligationEffects = { livelihood, medical };
  }
  if (noticeDate) output.appealDaysLeft = calculateAppealDeadline(noticeDate, pack, today).daysLeft;
  return output;
}
