import initSqlJs from 'sql.js';

const sqlJsModule = initSqlJs();

/** An in-memory SQLite with the methods of expo-sqlite that the app uses. */
export async function openSqlJsConnection(bytes = undefined) {
  const { Database } = await sqlJsModule;
  const sqlite = new Database(bytes && Uint8Array.from(bytes));

  const connection = {
    /** Called before each statement. A test makes the statement fail by throwing from it. */
    onStatement: (_sql) => {},
    exportBytes: () => Buffer.from(sqlite.export()),
    dumpTables() {
      const [tables] = sqlite.exec("SELECT name FROM sqlite_schema WHERE type = 'table'");
      const entries = tables.values.map(([name]) => [
        name,
        sqlite.exec(`SELECT * FROM ${name}`)[0]?.values ?? [],
      ]);
      return Object.fromEntries(entries);
    },

    async execAsync(sql) {
      connection.onStatement(sql);
      sqlite.exec(sql);
    },
    runAsync: (sql, params) => connection.getAllAsync(sql, params),
    async getAllAsync(sql, params) {
      connection.onStatement(sql);
      const [{ columns, values } = { columns: [], values: [] }] = sqlite.exec(sql, params);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
    async withTransactionAsync(task) {
      await connection.execAsync('BEGIN');
      try {
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return connection;
}
