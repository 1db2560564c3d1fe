import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';

import { runCommand } from '@/dev/commands/command-line';

interface Measurement {
  name: string;
  bytes: number;
  maxBytes: number;
}

const WEB_DIRECTORY = 'dist/web';
const NATIVE_DIRECTORY = 'dist/native';
const MAX_WEB_GZIP_BYTES = 800_000;
const MAX_BYTECODE_BYTES = 4_000_000;
const MAX_ASSET_BYTES = 6_000_000;

/** Throws when nothing matches, so that a changed export layout cannot pass unmeasured. */
function listFiles(directory: string, extension = ''): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((path) => join(directory, path))
    .filter((path) => path.endsWith(extension) && statSync(path).isFile());
  if (paths.length === 0) throw new Error(`No *${extension} file in ${directory}`);
  return paths;
}

function sumBytes(contents: Buffer[]): number {
  return contents.reduce((total, { length }) => total + length, 0);
}

function readFiles(directory: string, extension?: string): Buffer[] {
  return listFiles(directory, extension).map((path) => readFileSync(path));
}

function measureExports(bytecodePlatforms: string[]): Measurement[] {
  const gzippedScripts = readFiles(WEB_DIRECTORY, '.js').map((script) => gzipSync(script));
  return [
    { name: 'web JS, gzipped', bytes: sumBytes(gzippedScripts), maxBytes: MAX_WEB_GZIP_BYTES },
    ...bytecodePlatforms.map((platform) => ({
      name: `${platform} Hermes bytecode`,
      bytes: sumBytes(readFiles(join(NATIVE_DIRECTORY, '_expo/static/js', platform), '.hbc')),
      maxBytes: MAX_BYTECODE_BYTES,
    })),
    ...[WEB_DIRECTORY, NATIVE_DIRECTORY].map((directory) => ({
      name: `${directory} assets`,
      bytes: sumBytes(readFiles(join(directory, 'assets'))),
      maxBytes: MAX_ASSET_BYTES,
    })),
  ];
}

function listBundledSources(): string[] {
  return [WEB_DIRECTORY, NATIVE_DIRECTORY]
    .flatMap((directory) => readFiles(directory, '.map'))
    .flatMap((sourceMap): string[] => JSON.parse(sourceMap.toString()).sources);
}

runCommand(() => {
  const { values } = parseArgs({ options: { 'no-bytecode': { type: 'boolean' } } });
  const bytecodePlatforms = values['no-bytecode'] ? [] : ['android', 'ios'];
  const measurements = measureExports(bytecodePlatforms);
  console.table(measurements);
  const oversized = measurements.filter(({ bytes, maxBytes }) => bytes > maxBytes);
  if (oversized.length > 0) throw new Error(`Over budget: ${oversized.map(({ name }) => name).join(', ')}`);

  const sources = listBundledSources();
  if (!sources.includes('/index.tsx')) throw new Error('Expected /index.tsx among the source map paths');
  const unshippable = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (unshippable.length > 0) throw new Error(`Bundled from dev/ or test/: ${unshippable.join(', ')}`);
});
