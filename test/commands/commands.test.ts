import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { assessCase } from '@/dev/commands/assess-case';
import { createNewerPack } from '@/dev/fakes';
import { buildVehicle, PACK_2027, TODAY } from '@/test/support/builders';

const directory = mkdtempSync(join(tmpdir(), 'mirisem-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeJsonFile(name, value) {
  writeFileSync(join(directory, name), JSON.stringify(value));
  return join(directory, name);
}

function runScript(name, ...scriptArguments) {
  return spawnSync('npm', ['run', '-s', name, '--', ...scriptArguments], { encoding: 'utf8' });
}

function buildCase(household = {}, overrides = {}) {
  return {
    id: 'case',
    today: TODAY,
    household: { householdSize: 1, area: 'seoul', ...household },
    ...overrides,
  };
}

describe('assess', () => {
  test('prints one entry for each case, and a refused case does not stop the others', () => {
    const validCase = buildCase(
      { earners: [{ group: 'youth', earned: '100만 원' }] },
      { obligation: { hasObligor: true, obligorBand: 'low' }, noticeDate: '2026-10-19' },
    );
    const { stdout } = runScript(
      'assess',
      writeJsonFile('cases.json', [buildCase({ debts: '-1' }), validCase]),
    );
    expect(JSON.parse(stdout)).toMatchObject([
      { id: 'case', error: expect.stringMatching(/debts: .*minus sign/) },
      {
        readings: [
          {
            recognizedIncome: 280_000,
            medicalIncome: 280_000,
            withinThreshold: { livelihood: true },
            livelihoodPayment: 595_540,
            housingPayment: 0,
          },
        ],
        obligationOutcome: 'applies',
        appealDaysLeft: 10,
      },
    ]);
  });

  test("--pack with only the handbook's car test removes the second reading", () => {
    const cases = writeJsonFile('cases.json', [
      buildCase({ vehicles: [buildVehicle({ cc: 1999, modelYear: 2015 })] }),
    ]);
    const { stdout } = runScript(
      'assess',
      cases,
      '--pack',
      writeJsonFile('pack.json', createNewerPack(PACK_2027)),
    );
    expect(JSON.parse(stdout)[0].readings).toMatchObject([{ recognizedIncome: 0 }]);
  });

  test.each([
    [null, /case: /],
    [buildCase({}, { today: '2027-02-30' }), /today: /],
    [buildCase({}, { noticeDate: '2027-01-08' }), /noticeDate: .*future/],
    [buildCase({ householdSize: 8 }), /householdSize: .*8 or more/],
    [buildCase({ finacial: 9 }), /finacial/],
  ])('refuses %j', (input, expectedError) => {
    expect(assessCase(input, BUNDLED_PACKS).error).toMatch(expectedError);
  });
});

describe('rules:check', () => {
  test('accepts the bundled pack', () => {
    expect(runScript('rules:check', 'assets/rules/2027.json')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('2027.1'),
    });
  });

  test('names every missing section', () => {
    const pack = { ...PACK_2027, incomeRules: undefined, paymentRules: undefined };
    expect(runScript('rules:check', writeJsonFile('pack.json', pack))).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/incomeRules: Required\npaymentRules: Required/),
    });
  });
});
