import { createQueue } from '../queue';
import { listTables } from './listTables';
import { migrate } from './migrations';
import { planTables } from './planTables';
import { slackTables } from './slackTables';
import { valueTables } from './valueTables';

export const DATABASE_NAME = 'fenfall.db';

const TABLE_NAMES = [
  'pay',
  'schedule',
  'overrides',
  'equivalents',
  'figures',
  'slackShares',
  'slack',
  'calculator',
  'settings',
];

const tablesOf = (db) => ({
  ...planTables(db),
  ...listTables(db),
  ...slackTables(db),
  ...valueTables(db),
  async clear() {
    for (const name of TABLE_NAMES) await db.runAsync(`DELETE FROM ${name}`);
  },
});

/** The app's storage over the expo-sqlite module. */
export function createStorage(sqlite) {
  // expo-sqlite lets overlapping transactions run into each other, so everything takes its turn.
  const inTurn = createQueue();
  let db = null;

  async function close() {
    const closing = db;
    db = null;
    await closing?.closeAsync();
  }

  return {
    open: () =>
      inTurn(async () => {
        await close();
        db = await sqlite.openDatabaseAsync(DATABASE_NAME);
        // Without secure_delete, deleted pay would stay readable in the file.
        await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
        await migrate(db);
      }),

    /** Runs `work(tables)` as one transaction, and gives its result once that has committed. */
    transact: (work) =>
      inTurn(async () => {
        let result;
        await db.withTransactionAsync(async () => {
          result = await work(tablesOf(db));
        });
        return result;
      }),

    /** Deletes the file itself, which works even when nothing in it can be read. */
    erase: () =>
      inTurn(async () => {
        await close();
        await sqlite.deleteDatabaseAsync(DATABASE_NAME);
      }),
  };
}
