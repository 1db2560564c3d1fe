import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { MAX_PACK_BYTES } from '@/constants/config';
import { getKoreanDate } from '@/engine/calendar';
import { parseRulesPack } from '@/engine/rules/validate';

import { readJsonFile, resolveArgumentPath, runCommand } from '@/dev/commands/command-line';

runCommand(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run rules:check -- FILE');

  const [path] = positionals;
  const { size } = statSync(resolveArgumentPath(path));
  if (size > MAX_PACK_BYTES)
    throw new Error(`${path} has ${size} bytes; the app accepts at most ${MAX_PACK_BYTES}`);

  const pack = parseRulesPack(readJsonFile(path), getKoreanDate(new Date()));
  console.log(`Valid: version ${pack.version}, effective from ${pack.effectiveFrom}`);
});
