import type { SqlConnection } from '@/api/database/connection';
import { INITIAL_SCHEMA } from '@/api/database/initial-schema';

/** Entry N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {}

/** Throws a `NewerDatabaseError` for a database that a later version of the app wrote. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`user_version is ${version}; the highest supported is ${MIGRATIONS.length}`);
  }
  return version;
}

export async function migrateDatabase(connection: SqlConnection, schemaVersion: number): Promise<void> {
  for (let version = schemaVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
