import { parseArgs } from 'node:util';

import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { getKoreanDate } from '@/engine/calendar';
import { parseRulesPack } from '@/engine/rules/validate';

import { assessCase } from '@/dev/commands/assess-case';
import { readJsonFile, runCommand } from '@/dev/commands/command-line';

runCommand(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { pack: { type: 'string', multiple: true, default: [] } },
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s assess -- FILE [--pack FILE]');

  const cases = readJsonFile(positionals[0]);
  if (!Array.isArray(cases)) throw new Error(`${positionals[0]} must contain a JSON array of cases`);

  const addedPacks = values.pack.map((path) => parseRulesPack(readJsonFile(path), getKoreanDate(new Date())));
  // Added packs come first, so that one with the version of a bundled pack replaces it.
  const packs = [...addedPacks, ...BUNDLED_PACKS];
  console.log(
    JSON.stringify(
      cases.map((input) => assessCase(input, packs)),
      null,
      2,
    ),
  );
});
