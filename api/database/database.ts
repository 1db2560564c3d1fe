import type { SqlConnection, SqlValue } from '@/api/database/connection';
import { migrateDatabase, readSchemaVersion } from '@/api/database/migrations';
import { DATABASE_OPEN_TIMEOUT_MS } from '@/constants/config';
import { withTimeout } from '@/lib/timeout';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs a `task` of exactly one statement, which is atomic without a transaction. */
  runStatement(task: Task<unknown>): Promise<void>;
  /** Runs `task` in one transaction. It must use only the connection that it is given. */
  runTransaction<Result>(task: Task<Result>): Promise<Result>;
  /** Like `runTransaction`, then removes the deleted bytes from the write-ahead log. */
  runDeletion(task: Task<unknown>): Promise<void>;
}

const TRUNCATE_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

async function initializeConnection(connection: SqlConnection): Promise<void> {
  // The version is read first, so that a database from a newer app is not written to at all.
  const schemaVersion = await readSchemaVersion(connection);
  await connection.execAsync(
    `PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL; ${TRUNCATE_LOG}`,
  );
  await migrateDatabase(connection, schemaVersion);
}

/**
 * Wraps one connection, opened on first use. Reads run side by side and a write runs alone, so
 * transactions never overlap and no read sees uncommitted rows. A failed open is tried again.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let openedConnection: SqlConnection | undefined;
  let readyConnection: Promise<SqlConnection> | undefined;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let allTasks: Promise<unknown> = Promise.resolve();

  async function prepareConnection(): Promise<SqlConnection> {
    openedConnection ??= await withTimeout(openConnection(), DATABASE_OPEN_TIMEOUT_MS);
    await initializeConnection(openedConnection);
    return openedConnection;
  }

  function getConnection(): Promise<SqlConnection> {
    readyConnection ??= prepareConnection().catch((error: unknown) => {
      readyConnection = undefined;
      throw error;
    });
    return readyConnection;
  }

  function runAfter<Result>(predecessor: Promise<unknown>, task: Task<Result>): Promise<Result> {
    const result = predecessor.then(getConnection).then(task);
    allTasks = Promise.allSettled([allTasks, result]).then(() => undefined);
    return result;
  }

  function runExclusive<Result>(task: Task<Result>): Promise<Result> {
    const result = runAfter(allTasks, task);
    lastWrite = allTasks;
    return result;
  }

  function runTransaction<Result>(task: Task<Result>): Promise<Result> {
    return runExclusive(async (connection) => {
      let result!: Result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  return {
    queryRows: (sql, params = []) => runAfter(lastWrite, (connection) => connection.getAllAsync(sql, params)),
    async runStatement(task) {
      await runExclusive(task);
    },
    runTransaction,
    async runDeletion(task) {
      await runTransaction(task);
      // The deletion is committed, so a failed checkpoint is not a failed write. The next launch repeats it.
      await runExclusive((connection) => connection.execAsync(TRUNCATE_LOG)).catch(() => undefined);
    },
  };
}
