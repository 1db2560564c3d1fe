import { createDatabase } from '@/api/database/database';
import { NewerDatabaseError } from '@/api/database/migrations';
import { TimeoutError } from '@/lib/timeout';
import { countHouseholds } from '@/services/households/api';
import { openSqlJsConnection } from '@/test/support/sql-js-connection';
import { insertProfile, openTestDatabase, readDatabaseFixture } from '@/test/support/test-storage';

function recordStatements(connection) {
  const statements = [];
  connection.onStatement = (sql) => statements.push(sql);
  return statements;
}

test('a database from a newer app is refused after one read', async () => {
  const { connection, database } = await openTestDatabase(readDatabaseFixture(1));
  await connection.execAsync('PRAGMA user_version = 999');
  const statements = recordStatements(connection);
  await expect(insertProfile(database)).rejects.toThrow(NewerDatabaseError);
  expect(statements).toEqual(['PRAGMA user_version']);
});

test('a corrupt file is refused after one read', async () => {
  const { connection, database } = await openTestDatabase(Buffer.alloc(8192, 'not a database'));
  const statements = recordStatements(connection);
  await expect(countHouseholds(database)).rejects.toThrow('not a database');
  expect(statements).toEqual(['PRAGMA user_version']);
});

test('a failed open is tried again by the next call', async () => {
  const database = createDatabase(jest.fn(openSqlJsConnection).mockRejectedValueOnce(new Error('locked')));
  await expect(countHouseholds(database)).rejects.toThrow('locked');
  expect(await countHouseholds(database)).toBe(0);
});

test('an interrupted migration is rolled back and run again', async () => {
  const { connection, database } = await openTestDatabase();
  connection.onStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk full');
  };
  await expect(countHouseholds(database)).rejects.toThrow('disk full');
  connection.onStatement = () => {};
  expect(await countHouseholds(database)).toBe(0);
});

test('an open that hangs times out', async () => {
  jest.useFakeTimers();
  const assertion = expect(countHouseholds(createDatabase(() => new Promise(() => {})))).rejects.toThrow(
    TimeoutError,
  );
  await jest.advanceTimersByTimeAsync(15_000);
  await assertion;
  jest.useRealTimers();
});

test('a read issued during a failing transaction never sees its changes', async () => {
  const { database } = await openTestDatabase(readDatabaseFixture(1));
  const write = database.runTransaction(async (connection) => {
    await connection.execAsync('DELETE FROM HouseholdProfile');
    await new Promise(setImmediate);
    throw new Error('failed');
  });
  const [, read] = await Promise.allSettled([write, countHouseholds(database)]);
  expect(read.value).toBe(1);
});

test('concurrent saves do not overlap', async () => {
  const { database } = await openTestDatabase();
  await Promise.all([insertProfile(database), insertProfile(database), insertProfile(database)]);
  expect(await countHouseholds(database)).toBe(3);
});
