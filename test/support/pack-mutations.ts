import * as fc from 'fast-check';

import { editPack, PACK_2027 } from '@/test/support/builders';

/** Returns the 2027 pack with `value` at the dotted `path`. */
export function replacePackValue(path, value) {
  const keys = path.split('.');
  return editPack((pack) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], pack)[keys.at(-1)] = value;
  });
}

function listEntries(node, prefix = '') {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) => [
    { path: prefix + key, value },
    ...listEntries(value, `${prefix}${key}.`),
  ]);
}

const ENTRIES = listEntries(PACK_2027);

/** The 2027 pack with one number scaled, or with any one value replaced by arbitrary JSON. */
export const mutatedPackArbitrary = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(...ENTRIES.filter(({ value }) => typeof value === 'number')),
      fc.constantFrom(-1, 0, 0.5, 2, 10, 1e9),
    )
    .map(([{ path, value }, factor]) => replacePackValue(path, value * factor)),
  fc
    .tuple(fc.constantFrom(...ENTRIES), fc.jsonValue({ maxDepth: 2 }))
    .map(([{ path }, value]) => replacePackValue(path, value)),
);
