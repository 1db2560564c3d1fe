import { z } from 'zod/v3';

import { DOCUMENT_FLAGS } from '@/engine/household/profile';
import { HOUSEHOLD_SIZES, REGION_CLASSES } from '@/engine/household/types';
import {
  createIntegerSchema,
  createRateSchema,
  createTableSchema,
  dateSchema,
  textSchema,
  urlSchema,
} from '@/engine/rules/field-schemas';
import { CAR_TEST_RULE_IDS, RULE_IDS } from '@/engine/rules/rule-ids';
import {
  areasSchema,
  conversionRateSchema,
  displacementSchema,
  guidanceSchema,
  incomeRulesSchema,
  otherSupportSchema,
  paymentRulesSchema,
  procedureSchema,
  propertyAmountSchema,
  propertyRulesSchema,
  vehicleReliefSchema,
  yearSchema,
} from '@/engine/rules/section-schemas';

export const DOCUMENT_KINDS = ['bring', 'fillIn', 'ifAsked'] as const;

const thresholdRateSchema = createRateSchema(0.1, 1);

const carTestSchema = z.object({
  ruleId: z.enum(CAR_TEST_RULE_IDS),
  maxCc: displacementSchema,
  maxValue: createIntegerSchema(100_000, 100_000_000),
  minAgeYears: createIntegerSchema(1, 30),
  requiresOldAndCheap: z.boolean(),
  takesSlot: z.boolean(),
});

const documentSchema = z.object({
  docKey: z.string().regex(/^[a-zA-Z][\w-]{0,59}$/),
  title: textSchema,
  titleEn: textSchema,
  whenFlags: z.array(z.enum(DOCUMENT_FLAGS)),
  kind: z.enum(DOCUMENT_KINDS),
  reason: textSchema,
  reasonEn: textSchema,
  issuer: textSchema,
  issuerEn: textSchema,
});

const citationSchema = z.object({
  id: z.enum(RULE_IDS),
  source: textSchema,
  sourceEn: textSchema,
  sourceYear: yearSchema,
});

/** The shape and value ranges of a pack. `validateRulesPack` adds the checks that span fields. */
export const rulesPackSchema = z.object({
  version: z.string().regex(/^\d{4}(\.\d{1,6}){1,3}$/, 'Expected dotted integers such as 2027.1'),
  effectiveFrom: dateSchema,
  medianIncome: createTableSchema(
    'size',
    HOUSEHOLD_SIZES,
    z.object({ size: z.number(), monthlyKrw: createIntegerSchema(1_000_000, 30_000_000) }),
  ),
  thresholdRates: z.object({
    livelihood: thresholdRateSchema,
    medical: thresholdRateSchema,
    housing: thresholdRateSchema,
    education: thresholdRateSchema,
  }),
  closeMarginRate: createRateSchema(0, 0.5),
  areas: areasSchema,
  regionDeduction: createTableSchema(
    'regionClass',
    REGION_CLASSES,
    z.object({ regionClass: z.enum(REGION_CLASSES), krw: propertyAmountSchema }),
  ),
  financialDeduction: createIntegerSchema(0, 100_000_000),
  earnedIncomeDeductionRate: createRateSchema(0, 0.9),
  assetConversionRate: conversionRateSchema,
  incomeRules: incomeRulesSchema,
  propertyRules: propertyRulesSchema,
  vehicleRules: carTestSchema.extend({
    relaxedRate: conversionRateSchema,
    generalRate: createRateSchema(0.2, 1),
  }),
  alternativeCarTest: carTestSchema.nullish(),
  vehicleRelief: vehicleReliefSchema,
  paymentRules: paymentRulesSchema,
  obligationRules: z.object({
    abolitionSeverelyDisabledFrom: dateSchema,
    abolitionConfirmed: z.boolean(),
    bands: z.object({
      highAnnualIncomeKrw: createIntegerSchema(10_000_000, 1_000_000_000),
      highPropertyKrw: createIntegerSchema(100_000_000, 10_000_000_000),
      medicalApplicantMedianRate: createRateSchema(0, 2),
      medicalObligorMedianRate: createRateSchema(0.1, 2),
    }),
  }),
  appealDays: createIntegerSchema(7, 365),
  procedure: procedureSchema,
  otherSupport: otherSupportSchema,
  guidance: guidanceSchema,
  documents: z.array(documentSchema).min(1).max(100),
  rules: z.array(citationSchema),
  sources: z
    .array(z.object({ title: textSchema, titleEn: textSchema, url: urlSchema }))
    .min(1)
    .max(30),
  changes: z.array(textSchema).max(20),
  changesEn: z.array(textSchema).max(20),
});

export type RulesPack = z.infer<typeof rulesPackSchema>;
export type CarTest = z.infer<typeof carTestSchema>;
export type Citation = z.infer<typeof citationSchema>;
export type RequiredDocument = z.infer<typeof documentSchema>;
