import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createAppStore } from 'context/store';
import { createStorage } from 'services/storage';

import { createTestClock } from '../standIns/clock';
import { createTestSqlite } from '../standIns/sqlite';

/** Returns the bytes of the database fixture with format `version`. */
export const readDatabaseFixture = (version) =>
  readFileSync(join(__dirname, `../fixtures/databases/v${version}.db`));

export async function openStore(storage) {
  const clock = createTestClock('2027-01-11T10:00Z');
  const store = createAppStore({ storage, clock, locale: { region: () => 'GB' } });
  await store.open();
  return store;
}

/** Opens the app store on a copy of `fileBytes`, or on a new database when that is undefined. */
export async function openSqlStore(fileBytes) {
  const sqlite = createTestSqlite(fileBytes);
  return { sqlite, store: await openStore(createStorage(sqlite)) };
}

/** Returns the rows of every table in `fileBytes`, keyed by table name. */
export async function dumpTables(fileBytes) {
  const database = await createTestSqlite(fileBytes).openDatabaseAsync();
  const tables = await database.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rowsByTable = {};
  for (const { name } of tables)
    rowsByTable[name] = await database.getAllAsync(`SELECT * FROM ${name}`);
  await database.closeAsync();
  return rowsByTable;
}
