import type { SqlConnection, SqlValue } from '@/api/database/connection';
import { migrateDatabase, readSchemaVersion } from '@/api/database/migrations';
import { DATABASE_OPEN_TIMEOUT_MS } from '@/constants/config';
import { withTimeout } from '@/lib/timeout';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs `task` in one transaction. It must use only the connection that it is given. */
  runTransaction(task: Task<unknown>): Promise<void>;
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
 * Wraps one connection, opened on first use. Reads and writes share one queue, so transactions never
 * overlap and no read sees uncommitted rows. After a failed open, the next call tries again.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let connection: SqlConnection | undefined;
  let isInitialized = false;
  let queue: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await withTimeout(openConnection(), DATABASE_OPEN_TIMEOUT_MS);
    if (!isInitialized) await initializeConnection(connection);
    isInitialized = true;
    return connection;
  }

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = queue.then(getConnection).then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  function runTransaction(task: Task<unknown>): Promise<void> {
    return enqueueTask((activeConnection) =>
      activeConnection.withTransactionAsync(async () => {
        await task(activeConnection);
      }),
    );
  }

  return {
    queryRows: (sql, params = []) =>
      enqueueTask((activeConnection) => activeConnection.getAllAsync(sql, params)),
    runTransaction,
    async runDeletion(task) {
      await runTransaction(task);
      // The deletion is committed, so a failed checkpoint is not a failed write. The next launch repeats it.
      await enqueueTask((activeConnection) => activeConnection.execAsync(TRUNCATE_LOG)).catch(
        () => undefined,
      );
    },
  };
}
