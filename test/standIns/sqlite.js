import initSqlJs from 'sql.js';

/**
 * The part of expo-sqlite that the app uses, over real SQLite in memory. `file` is the database's
 * bytes as of its last close. `beforeStatement` is called with each statement and may throw.
 */
export function createTestSqlite(initialBytes) {
  let readBytes = () => initialBytes;

  const sqlite = {
    get file() {
      return readBytes();
    },
    beforeStatement() {},
    async openDatabaseAsync() {
      const { Database } = await initSqlJs();
      const bytes = readBytes();
      const database = new Database(bytes && Uint8Array.from(bytes));
      return {
        ...createQueryMethods(database, sqlite),
        async closeAsync() {
          // Lazy, because sql.js throws when it exports a corrupt database.
          readBytes = () => database.export();
        },
      };
    },
    async deleteDatabaseAsync() {
      readBytes = () => undefined;
    },
  };
  return sqlite;
}

function createQueryMethods(database, sqlite) {
  async function runQuery(sql, params) {
    sqlite.beforeStatement(sql);
    const [{ columns, values } = { values: [] }] = database.exec(sql, params);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  return {
    execAsync: runQuery,
    runAsync: runQuery,
    getAllAsync: runQuery,
    getFirstAsync: async (sql, params) => (await runQuery(sql, params))[0] ?? null,
    async withTransactionAsync(task) {
      await runQuery('BEGIN');
      try {
        await task();
        await runQuery('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
