import { buildChecklist } from '@/engine/checklist';
import { buildObligation, buildProfile, PACK_2027 } from '@/test/support/builders';

const ALWAYS = ['identification', 'bankbook', 'application', 'financialConsent'];

const listKeys = (profile) => buildChecklist(profile, PACK_2027).items.map(({ document }) => document.docKey);
const buildFlagOverrides = (flagOverrides) => ({ checklist: { flagOverrides, checkedKeys: [] } });

test('a document with no flags is always listed', () => {
  expect(listKeys(buildProfile())).toEqual(ALWAYS);
});

test.each([
  [{}, { flags: { tenant: true, vehicleOwner: true } }, ['lease', 'vehicleRegistration']],
  [{}, { flags: { homeowner: true } }, ['propertyRegister']],
  [{}, { flags: { disabled: true } }, ['disabilityCard']],
  [{}, { flags: { severelyDisabled: true } }, ['disabilityCard']],
  [{}, { flags: { schoolChild: true } }, ['enrolment']],
  [{ nobodyCanWork: true }, { flags: { elderly: true } }, []],
  [{ nobodyCanWork: true }, {}, ['workAbility']],
  [{}, { tenure: 'rentFree' }, ['rentFree']],
  [{}, { obligation: buildObligation({ specialCircumstance: true }) }, ['obligorStatement']],
  [{}, { obligation: buildObligation({ specialCircumstance: true, hasObligor: false }) }, []],
  [{ earners: [{ earned: 1 }] }, {}, ['wageStatement']],
  [{ earners: [{ business: 1 }] }, {}, ['businessStatement']],
  [{ debts: null }, {}, ['debtStatement']],
  [{ medicalCosts: 1 }, {}, ['medicalReceipts']],
  [{}, buildFlagOverrides({ proxy: true }), ['proxy']],
  [{ debts: 1 }, buildFlagOverrides({ debts: false }), []],
])('the household %j with %j adds %j', (household, overrides, expected) => {
  expect(listKeys(buildProfile(household, overrides)).filter((key) => !ALWAYS.includes(key))).toEqual(
    expected,
  );
});

test('ticks on hidden or removed documents are not counted', () => {
  const checklist = { flagOverrides: {}, checkedKeys: ['identification', 'lease', 'removedFromPack'] };
  expect(buildChecklist(buildProfile({}, { checklist }), PACK_2027).checkedCount).toBe(1);
});
