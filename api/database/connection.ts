export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Keeps a statement far below SQLite's limit of 32,766 bound parameters. */
const MAX_ROWS_PER_INSERT = 200;

/** `table` and the keys of `rows` are identifiers from the source code. Only values are bound. */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: Record<string, SqlValue>[],
  conflictClause = '',
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_INSERT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_INSERT);
    const columns = Object.keys(batch[0]);
    const placeholders = batch.map(() => `(${columns.map(() => '?').join(', ')})`).join(', ');
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${placeholders} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** Inserts `row`, or updates its columns in the row with the same key. Child rows are kept. */
export function upsertRow(
  connection: SqlConnection,
  table: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(row).map((column) => `${column} = excluded.${column}`);
  return insertRows(connection, table, [row], `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`);
}
