import { toProfileFormValues } from '@/engine/profile-form/from-profile';
import { parseProfileForm } from '@/engine/profile-form/parse';
import { findFirstIssue } from '@/engine/profile-form/steps';
import { EMPTY_PROFILE_FORM, EMPTY_VEHICLE } from '@/engine/profile-form/values';
import { buildLargestProfile, PACK_2027, TODAY } from '@/test/support/builders';

function parseForm(values) {
  return parseProfileForm(
    { ...EMPTY_PROFILE_FORM, householdSize: 1, place: 'seoul', tenure: 'renting', ...values },
    PACK_2027,
    TODAY,
  );
}

function buildCarValues(changes, householdSize = 1) {
  return {
    householdSize,
    vehicles: [{ ...EMPTY_VEHICLE, cc: '2200', valueKrw: '900만', modelYear: '2012', ...changes }],
  };
}

test.each([
  ['a small deposit', { deposit: '500만' }, []],
  ['property over the basic deduction', { deposit: '1억 2천' }, ['nobodyCanWork']],
  ['property over the no-work limit', { deposit: '2억' }, []],
  ['unknown savings', { financial: null }, ['nobodyCanWork']],
  ['gifts under the allowance', { privateTransfer: '41만' }, []],
  ['gifts over the allowance', { privateTransfer: '42만' }, ['privateTransferIsRegular']],
  [
    'gifts, while another field is invalid',
    { privateTransfer: '42만', debts: '?' },
    ['privateTransferIsRegular'],
  ],
  ['a large old car and one member', buildCarValues({}), []],
  ['a large old car and four members', buildCarValues({}, 4), ['vehicles.0.seats', 'childrenUnder18']],
  ['a five-seater and four members', buildCarValues({ seats: '5' }, 4), ['vehicles.0.seats']],
  ['a large old car and six members', buildCarValues({}, 6), ['vehicles.0.seats']],
  ['a car that passes both tests', buildCarValues({ cc: '1500', valueKrw: '300만' }, 4), []],
  [
    'a car that is one year short',
    buildCarValues({ cc: '1999', modelYear: '2018' }),
    ['vehicles.0.isRegisteredEarlier'],
  ],
  ['a car that is two years short', buildCarValues({ cc: '1999', modelYear: '2019' }), []],
  ['a work van', buildCarValues({ body: 'smallVan', purpose: 'business' }), ['vehicles.0.seats']],
])('the follow-up questions for %s', (_name, values, expected) => {
  expect(parseForm(values).questionPaths).toEqual(expected);
});

test.each([
  [{ deposit: '1억 2천' }, 'nobodyCanWork'],
  [{ earners: [{ earned: '50만', business: '', groups: [] }] }, 'earners.0.groups'],
  [{ publicTransfers: [{ amount: null, kind: null }] }, 'publicTransfers.0.kind'],
  [buildCarValues({ isElectric: true }), 'vehicles.0.electricSize'],
  [buildCarValues({ valueKrw: '' }), 'vehicles.0.valueKrw'],
  [buildCarValues({ cc: '2.0', modelYear: '' }), 'vehicles.0.modelYear'],
  [{ debts: '?', tenure: null, medicalCosts: '?' }, 'medicalCosts'],
])('the first invalid field of %j is %s', (values, expected) => {
  expect(findFirstIssue(parseForm(values).issues).path).toBe(expected);
});

test('amounts hidden by the tenure are not evaluated', () => {
  expect(
    parseForm({ tenure: 'owning', home: '5000만', deposit: '?', monthlyRent: '30만' }).content.household,
  ).toMatchObject({
    home: 50_000_000,
    deposit: 0,
    monthlyRent: 0,
  });
});

test.each([
  [{}, { tenant: true, homeowner: false, vehicleOwner: false }],
  [buildCarValues({}), { vehicleOwner: true }],
  [{ flags: { severelyDisabled: true, disabled: false } }, { disabled: true }],
  [{ publicTransfers: [{ amount: '35만', kind: 'basicPension' }] }, { elderly: true }],
  [
    { publicTransfers: [{ amount: '43만', kind: 'disabilityPension' }] },
    { severelyDisabled: true, disabled: true },
  ],
])('the answers %j give the flags %j', (values, expected) => {
  expect(parseForm(values).content.flags).toMatchObject(expected);
});

test('a saved profile survives a round trip through the form', () => {
  const profile = buildLargestProfile({ debts: null });
  expect(profile).toMatchObject(parseForm(toProfileFormValues(profile)).content);
});
