import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { assessHousehold } from '@/engine/assessment/assess';
import { AREA_BY_PLACE, PLACES, PROFILE_FLAGS } from '@/engine/household/profile';
import { getHouseholdSchema } from '@/engine/input/household-schema';

export const [PACK_2026, PACK_2027] = BUNDLED_PACKS;
export const TODAY = '2027-01-07';
export const NOW = new Date('2027-01-07T10:00:00+09:00');
export const MILLION = 1_000_000;

/** One person in Seoul with nothing, plus `overrides` in the format of the case files. */
export function buildHousehold(overrides = {}) {
  return getHouseholdSchema(2027).parse({ householdSize: 1, area: 'seoul', ...overrides });
}

/** A car that passes no relief test. */
export function buildVehicle(overrides = {}) {
  return { cc: 3000, valueKrw: 10 * MILLION, modelYear: 2025, seats: 5, ...overrides };
}

export function buildPension(amount, kind = 'nationalPension') {
  return { publicTransfers: [{ kind, amount }] };
}

export function buildObligation(overrides = {}) {
  return {
    hasObligor: true,
    severelyDisabledRecipient: false,
    obligorBand: 'low',
    obligorHouseholdSize: 1,
    medicalExemptions: [],
    specialCircumstance: false,
    ...overrides,
  };
}

export function buildProfile(householdOverrides = {}, { flags = {}, ...overrides } = {}) {
  const household = buildHousehold(householdOverrides);
  const noFlags = Object.fromEntries(PROFILE_FLAGS.map((flag) => [flag, false]));
  return {
    label: '우리 집',
    place: PLACES.find((place) => AREA_BY_PLACE[place] === household.area),
    tenure: 'renting',
    flags: { ...noFlags, severelyDisabled: household.severelyDisabled, ...flags },
    household,
    obligation: null,
    checklist: { flagOverrides: {}, checkedKeys: [] },
    ...overrides,
  };
}

/** The largest household that the form accepts, with every kind of row. */
export function buildLargestProfile(householdOverrides = {}) {
  const bodies = ['car', 'car', 'motorcycle', 'smallTruck', 'smallVan'];
  const purposes = ['general', 'business', 'disabilityUse'];
  const kinds = PACK_2027.incomeRules.publicTransfers.map(({ kind }) => kind);
  return buildProfile(
    {
      householdSize: 7,
      severelyDisabled: true,
      nobodyCanWork: true,
      childrenUnder18: 2,
      privateTransferIsRegular: true,
      earners: Array(7).fill({ group: 'youth', earned: 550_001, business: 150_003 }),
      publicTransfers: kinds.map((kind) => ({ kind, amount: 110_000 })),
      vehicles: Array.from({ length: 10 }, (_, index) =>
        buildVehicle({
          body: bodies[index % bodies.length],
          purpose: purposes[index % purposes.length],
          cc: index % bodies.length === 2 ? 125 : 1998,
          valueKrw: 100_000 + index * 11_111,
          modelYear: 2010,
        }),
      ),
      ...{
        privateTransfer: 1_600_000,
        propertyIncome: 50_000,
        medicalCosts: 90_000,
        pensionContribution: 45_000,
      },
      ...{ tuition: 2 * MILLION, deposit: 90 * MILLION, monthlyRent: 500_000, financial: 20 * MILLION },
      ...{ longTermSavings: 3 * MILLION, other: 10 * MILLION, debts: 5 * MILLION },
      ...householdOverrides,
    },
    {
      label: '가'.repeat(30),
      flags: Object.fromEntries(PROFILE_FLAGS.map((flag) => [flag, true])),
      obligation: buildObligation({
        obligorBand: 'unknown',
        specialCircumstance: true,
        severelyDisabledRecipient: true,
      }),
    },
  );
}

export function calculateReadings(overrides, pack = PACK_2027, date = TODAY) {
  return assessHousehold(buildHousehold(overrides), pack, date).readings;
}

/** The recognized income under the first car test of the 2027 pack. */
export function calculateIncome(overrides) {
  return calculateReadings(overrides)[0].recognizedIncome;
}

/** Returns a copy of the 2027 pack after `edit` has changed it. */
export function editPack(edit) {
  const pack = JSON.parse(JSON.stringify(PACK_2027));
  edit(pack);
  return pack;
}

export function buildNotice(overrides = {}) {
  return { noticeDate: TODAY, decisionDate: null, benefit: null, noticeCategory: null, ...overrides };
}
