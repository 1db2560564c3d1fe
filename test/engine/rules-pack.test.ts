import * as fc from 'fast-check';

import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { assessHousehold } from '@/engine/assessment/assess';
import { isPackOutdated, selectPack } from '@/engine/rules/select';
import { validateRulesPack } from '@/engine/rules/validate';
import { buildCounterSheet } from '@/lib/print/counter-sheet';
import { renderPageHtml } from '@/lib/print/page';
import { householdArbitrary, SEED } from '@/test/support/arbitraries';
import { buildProfile, PACK_2027, TODAY } from '@/test/support/builders';
import { mutatedPackArbitrary, replacePackValue } from '@/test/support/pack-mutations';

describe('validation', () => {
  test.each(BUNDLED_PACKS)('accepts the bundled pack $version unchanged', (pack) => {
    expect(validateRulesPack(pack, pack.effectiveFrom)).toEqual({ ok: true, pack });
  });

  test.each([
    ['medianIncome.6.size', 6, 'medianIncome'],
    ['medianIncome.1.monthlyKrw', 2_000_000, 'medianIncome'],
    ['medianIncome.6.monthlyKrw', 10_152_665_000, 'medianIncome.6.monthlyKrw'],
    ['thresholdRates.livelihood', 32, 'thresholdRates.livelihood'],
    ['thresholdRates.livelihood', 0.45, 'thresholdRates'],
    ['assetConversionRate', Infinity, 'assetConversionRate'],
    ['assetConversionRate', 0.04166667, 'assetConversionRate'],
    ['propertyRules.homeRate', 0.1, 'propertyRules'],
    ['financialDeduction', -1, 'financialDeduction'],
    ['effectiveFrom', '2027-02-30', 'effectiveFrom'],
    ['version', '2026.9', 'version'],
    ['version', 'v2027', 'version'],
    ['documents.1.docKey', 'identification', 'documents.docKey'],
    ['documents.0.whenFlags', ['petOwner'], 'documents.0.whenFlags.0'],
    ['rules.0.id', 'UNKNOWN', 'rules.0.id'],
    ['rules', [], 'rules'],
    ['changesEn', [], 'changesEn'],
    ['incomeRules', undefined, 'incomeRules'],
    ['sources.0.url', 'http://www.mohw.go.kr', 'sources.0.url'],
    ['sources.0.url', 'https://www.mohw.go.kr.example.com', 'sources.0.url'],
    ['sources.0.url', 'https://www.mohw.go.kr@example.com', 'sources.0.url'],
    ['sources.0.url', 'https://notkorea.kr', 'sources.0.url'],
  ])('refuses %s = %j and names %s', (path, value, expectedField) => {
    const { errors } = validateRulesPack(replacePackValue(path, value), TODAY);
    expect(errors[0].split(':')[0]).toBe(expectedField);
  });

  test.each([
    [2028, true],
    [2029, false],
  ])('in 2027, accepting a pack for %d is %s', (year, expected) => {
    expect(
      validateRulesPack({ ...PACK_2027, version: `${year}.1`, effectiveFrom: `${year}-01-01` }, TODAY).ok,
    ).toBe(expected);
  });

  test('a fuzzed pack that is accepted gives finite, non-negative results that render', () => {
    let acceptedCount = 0;
    const property = fc.property(mutatedPackArbitrary, householdArbitrary, (input, household) => {
      const { ok, pack } = validateRulesPack(input, TODAY);
      if (!ok) return;
      acceptedCount += 1;
      const amounts = assessHousehold(household, pack, TODAY).readings.flatMap((reading) => [
        reading.recognizedIncome,
        reading.medicalIncome,
        reading.livelihoodPayment,
        reading.housing.payment,
      ]);
      expect(amounts.filter((amount) => !Number.isSafeInteger(amount) || amount < 0)).toEqual([]);
      expect(renderPageHtml(buildCounterSheet(buildProfile({}, { household }), pack, TODAY))).not.toMatch(
        /NaN|undefined|Infinity/,
      );
    });
    fc.assert(property, { seed: SEED, numRuns: 1500 });
    expect(acceptedCount).toBeGreaterThan(100);
  });
});

describe('selection', () => {
  const buildPack = (version, effectiveFrom) => ({ ...PACK_2027, version, effectiveFrom });

  test.each([
    ['2020-05-05', [], '2026.1'],
    ['2026-12-31', [], '2026.1'],
    ['2027-01-01', [], '2027.1'],
    ['2030-01-01', [], '2027.1'],
    [
      TODAY,
      [
        ['2027.10', '2027-01-01'],
        ['2027.9', '2027-01-01'],
      ],
      '2027.10',
    ],
    [TODAY, [['2027.0', '2027-01-01']], '2027.1'],
    [
      TODAY,
      [
        ['2028.1', '2028-01-01'],
        ['2027.2', '2027-01-01'],
      ],
      '2027.2',
    ],
    [
      '2027-07-01',
      [
        ['2027.2', '2027-07-01'],
        ['2027.3', '2027-01-01'],
      ],
      '2027.2',
    ],
  ])('on %s, with the downloads %j, the pack is %s', (date, downloads, expected) => {
    const packs = [...BUNDLED_PACKS, ...downloads.map((download) => buildPack(...download))];
    expect(selectPack(packs, date).version).toBe(expected);
  });

  test.each([
    ['2027-12-31', false],
    ['2028-01-01', true],
  ])('on %s, warning of newer standards is %s', (today, expected) => {
    expect(isPackOutdated(PACK_2027, today)).toBe(expected);
  });
});
