import { calculateMedicalLine, evaluateObligation } from '@/engine/obligation';
import { buildObligation, editPack, PACK_2027, TODAY } from '@/test/support/builders';

const evaluateAnswers = (answers, date = TODAY, pack = PACK_2027) =>
  evaluateObligation(buildObligation(answers), pack, date);

const SEVERE = { severelyDisabledRecipient: true };
const SPECIAL = { specialCircumstance: true };

test.each([
  [{ hasObligor: false, ...SEVERE, ...SPECIAL }, '2027-06-30', 'exempt'],
  [{ ...SEVERE, ...SPECIAL }, '2027-07-01', 'exempt'],
  [{ ...SEVERE, ...SPECIAL }, '2027-06-30', 'likelyExempt'],
  [SEVERE, '2027-06-30', 'exemptFromDate'],
  [{}, '2027-07-01', 'applies'],
])('the answers %j on %s give the outcome %s', (answers, date, expected) => {
  expect(evaluateAnswers(answers, date).outcome).toBe(expected);
});

test.each([
  ['high', {}, 'blocks', 'blocks'],
  ['mid', {}, 'passes', 'mayBlock'],
  ['low', {}, 'passes', 'likelyPasses'],
  ['unknown', {}, 'passesUnlessHigh', 'officeChecks'],
  ['high', { hasObligor: false }, 'passes', 'passes'],
  ['high', SPECIAL, 'officeDecides', 'officeDecides'],
  ['mid', SPECIAL, 'passes', 'officeDecides'],
  ['mid', SEVERE, 'passes', 'passes'],
  ['high', SEVERE, 'blocks', 'blocks'],
  ['mid', { medicalExemptions: ['youngSingleParent'] }, 'passes', 'passes'],
  ['mid', { medicalExemptions: ['careLeaver'] }, 'passes', 'passes'],
  ['unknown', { medicalExemptions: ['obligorPension'] }, 'passesUnlessHigh', 'passesUnlessHigh'],
])(
  'today, the band %s with %j gives livelihood %s and medical %s',
  (obligorBand, answers, livelihood, medical) => {
    expect(evaluateAnswers({ obligorBand, ...answers })).toMatchObject({ livelihood, medical });
  },
);

test.each([
  [false, 'passesIfAbolished'],
  [true, 'passes'],
])('with abolitionConfirmed=%s, the abolition makes only livelihood %s', (isConfirmed, livelihood) => {
  const pack = editPack(({ obligationRules }) => (obligationRules.abolitionConfirmed = isConfirmed));
  expect(evaluateAnswers({ obligorBand: 'high', ...SEVERE }, '2027-07-01', pack)).toMatchObject({
    livelihood,
    medical: 'blocks',
  });
});

test.each([
  [1, 1, 3_830_459],
  [2, 4, 1_792_258 + 6_929_885],
])('the medical line for sizes %d and %d is %d', (applicantSize, obligorSize, expected) => {
  expect(calculateMedicalLine(PACK_2027, applicantSize, obligorSize)).toBe(expected);
});
