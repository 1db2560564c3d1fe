import { readFileSync } from 'node:fs';

import { createDatabase } from '@/api/database/database';
import { readHousehold, saveProfile } from '@/services/households/api';
import { saveObligationAnswers } from '@/services/obligation/api';
import { buildProfile, NOW, PACK_2027 } from '@/test/support/builders';
import { openSqlJsConnection } from '@/test/support/sql-js-connection';

export async function openTestDatabase(bytes = undefined) {
  const connection = await openSqlJsConnection(bytes);
  return { connection, database: createDatabase(async () => connection) };
}

/** Returns the bytes of a new database after `populate` has written to it. */
export async function buildDatabaseFile(populate) {
  const { connection, database } = await openTestDatabase();
  await populate(database);
  // The browser's SQLite has no write-ahead log.
  await connection.execAsync('PRAGMA journal_mode = DELETE');
  return connection.exportBytes();
}

/** Saves `profile` with its obligation answers, and returns the stored record. */
export async function insertProfile(database, profile = buildProfile()) {
  const { id: profileId } = await saveProfile(
    database,
    { profileId: null, content: profile, pack: PACK_2027 },
    NOW,
  );
  if (profile.obligation) await saveObligationAnswers(database, { profileId, answers: profile.obligation });
  return readHousehold(database, profileId);
}

export function createMemoryStore(entries = {}) {
  return {
    entries,
    getItem: async (key) => entries[key] ?? null,
    setItem: async (key, value) => void (entries[key] = value),
    multiRemove: async (keys) => keys.forEach((key) => delete entries[key]),
  };
}

/** A database written by the release that introduced `formatVersion`. */
export function readDatabaseFixture(formatVersion) {
  return readFileSync(`test/fixtures/database-v${formatVersion}.sqlite`);
}
