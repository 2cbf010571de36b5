import initSqlJs from 'sql.js';

/**
 * The part of expo-sqlite that the app uses, over real SQLite in memory. `file` holds the bytes
 * while the database is closed, and `beforeStatement` sees each statement and may throw.
 */
export function createTestSqlite(file) {
  const sqlite = {
    file,
    beforeStatement() {},
    async openDatabaseAsync() {
      const { Database } = await initSqlJs();
      return connect(new Database(sqlite.file && Uint8Array.from(sqlite.file)), sqlite);
    },
    async deleteDatabaseAsync() {
      sqlite.file = undefined;
    },
  };
  return sqlite;
}

function connect(database, sqlite) {
  async function query(sql, params) {
    sqlite.beforeStatement(sql);
    const [{ columns, values } = { values: [] }] = database.exec(sql, params);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  return {
    execAsync: query,
    runAsync: query,
    getAllAsync: query,
    getFirstAsync: async (sql, params) => (await query(sql, params))[0] ?? null,
    async withTransactionAsync(work) {
      await query('BEGIN');
      await work()
        .then(() => query('COMMIT'))
        .catch((error) => {
          database.exec('ROLLBACK');
          throw error;
        });
    },
    async closeAsync() {
      sqlite.file = database.export();
      database.close();
    },
  };
}
