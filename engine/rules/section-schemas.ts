import { z } from 'zod/v3';

import {
  AREAS,
  HOUSEHOLD_SIZES,
  REGION_CLASSES,
  SPECIAL_EARNER_GROUPS,
  TRANSFER_KINDS,
} from '@/engine/household/types';
import { MONTHS_PER_YEAR } from '@/engine/money';
import {
  createIntegerSchema,
  createRateSchema,
  createTableSchema,
  phoneSchema,
} from '@/engine/rules/field-schemas';

const RENT_ZONE_COUNT = 4;

const shareSchema = createRateSchema(0, 1);
const ageSchema = createIntegerSchema(1, 100);
const dayCountSchema = createIntegerSchema(1, 365);
const seatCountSchema = createIntegerSchema(1, 50);
const smallAmountSchema = createIntegerSchema(0, 5_000_000);

export const yearSchema = createIntegerSchema(2000, 2100);
export const displacementSchema = createIntegerSchema(50, 10_000);
export const conversionRateSchema = createRateSchema(0.001, 0.2);
export const propertyAmountSchema = createIntegerSchema(1_000_000, 1_000_000_000);

export const areasSchema = createTableSchema(
  'area',
  AREAS,
  z.object({
    area: z.enum(AREAS),
    regionClass: z.enum(REGION_CLASSES),
    rentZone: createIntegerSchema(1, RENT_ZONE_COUNT),
  }),
);

export const incomeRulesSchema = z.object({
  deductsBusinessIncome: z.boolean(),
  medicalEarnedDeductionRate: shareSchema,
  earnerGroups: createTableSchema(
    'group',
    SPECIAL_EARNER_GROUPS,
    z.object({
      group: z.enum(SPECIAL_EARNER_GROUPS),
      fixedKrw: smallAmountSchema,
      rate: createRateSchema(0, 0.9),
    }),
  ),
  publicTransfers: createTableSchema(
    'kind',
    TRANSFER_KINDS,
    z.object({ kind: z.enum(TRANSFER_KINDS), counted: z.boolean(), allowanceMedianRate: shareSchema }),
  ),
  privateTransferAllowanceRate: shareSchema,
  pensionContributionRate: shareSchema,
  tuitionMonths: createIntegerSchema(1, MONTHS_PER_YEAR).refine(
    (monthCount) => MONTHS_PER_YEAR % monthCount === 0,
    'Expected a divisor of 12',
  ),
});

export const propertyRulesSchema = z.object({
  homeRate: conversionRateSchema,
  financialRate: conversionRateSchema,
  depositFactor: createRateSchema(0.5, 1),
  longTermSavingsDeduction: createIntegerSchema(0, 100_000_000),
  deductionCoversVehicles: z.boolean(),
  regionLimits: createTableSchema(
    'regionClass',
    REGION_CLASSES,
    z.object({
      regionClass: z.enum(REGION_CLASSES),
      homeKrw: propertyAmountSchema.nullable(),
      noWork: z.object({ netKrw: propertyAmountSchema, financialKrw: propertyAmountSchema }).nullable(),
    }),
  ),
});

export const vehicleReliefSchema = z.object({
  maxVehicles: createIntegerSchema(0, 3),
  maxPerSlot: createIntegerSchema(0, 3),
  electricMidSizeCc: displacementSchema,
  oldOrCheap: z.object({ maxValue: createIntegerSchema(100_000, 100_000_000), minAgeYears: ageSchema }),
  disability: z.object({
    excludesEveryVehicle: z.boolean(),
    maxCc: displacementSchema,
    severeMaxCc: displacementSchema,
    vanMinSeats: seatCountSchema,
    vanMaxSeats: seatCountSchema,
  }),
  business: z.object({ maxCc: displacementSchema, vanMinSeats: seatCountSchema }),
  family: z.object({
    minHouseholdSize: createIntegerSchema(1, 20),
    minChildren: createIntegerSchema(1, 20),
    maxCc: displacementSchema,
    minSeats: seatCountSchema,
  }),
  motorcycle: z.object({ maxCcInclusive: displacementSchema, countWithoutSlot: createIntegerSchema(0, 10) }),
});

export const paymentRulesSchema = z.object({
  roundingKrw: createIntegerSchema(1, 1000),
  depositAnnualRate: createRateSchema(0, 0.2),
  ownShareRate: shareSchema,
  minHousingKrw: createIntegerSchema(0, 100_000),
  excessiveRentMultiple: createIntegerSchema(1, 100),
  rentCaps: createTableSchema(
    'size',
    HOUSEHOLD_SIZES,
    z.object({
      size: z.number(),
      krwByZone: z.array(createIntegerSchema(50_000, 5_000_000)).length(RENT_ZONE_COUNT),
    }),
  ),
  repairTiers: z
    .array(z.object({ maxMedianRate: shareSchema, coveredRate: shareSchema }))
    .min(1)
    .max(10),
});

export const procedureSchema = z.object({
  decisionDays: dayCountSchema,
  maxDecisionDays: dayCountSchema,
  appealForwardDays: dayCountSchema,
  appealDecisionDays: dayCountSchema,
  secondAppealDays: dayCountSchema,
  medicalAppealMaxDays: dayCountSchema,
  packTransitionDays: dayCountSchema,
  nearFinancialDeductionRate: shareSchema,
});

export const otherSupportSchema = z.object({
  nearPovertyMedianRate: shareSchema,
  emergencyMedianRate: createRateSchema(0, 2),
});

/** Figures that appear in explanations and take no part in a calculation. */
export const guidanceSchema = z.object({
  helpline: phoneSchema,
  interpreterLine: phoneSchema,
  adultAge: ageSchema,
  youthMaxAge: ageSchema,
  seniorAge: ageSchema,
  dependentChildAge: ageSchema,
  youngParentAge: ageSchema,
  postpartumMonths: createIntegerSchema(1, 36),
  treatmentMonths: createIntegerSchema(1, 36),
  dayLabourMonths: createIntegerSchema(1, 36),
  longTermSavingsYears: createIntegerSchema(1, 30),
  shortCardLoanYears: createIntegerSchema(1, 30),
  regularTransferCount: createIntegerSchema(1, 365),
  smallTruckTonnes: z.number().min(0.1).max(10),
  vehicleSaleMonths: createIntegerSchema(1, 36),
  paymentDay: createIntegerSchema(1, 31),
  interestAllowanceKrw: smallAmountSchema,
  education: z.object({
    year: yearSchema,
    elementaryKrw: smallAmountSchema,
    middleKrw: smallAmountSchema,
    highKrw: smallAmountSchema,
  }),
  medical: z.object({
    year: yearSchema,
    minVisitKrw: smallAmountSchema,
    maxVisitKrw: smallAmountSchema,
    inpatientRate: shareSchema,
    outpatientRate: shareSchema,
  }),
});
