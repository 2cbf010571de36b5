import * as changes from 'context/changes';
import { DEFAULT_SCHEDULE } from 'engine/schedule/plan';
import { wordsIn } from 'locales';
import { createStorage } from 'services/storage';

import { createTestSqlite } from '../standIns/sqlite';
import { dumpTables, openSqlStore, readDatabaseFixture } from '../support/database';
import { holidayOn, hourly, instantOf } from '../support/plans';

const INJECTED_ERROR = new Error('Injected statement failure');

const stopOpenSlack = changes.stopSlack({
  id: 2,
  endedAt: instantOf('2027-01-11 23:01'),
  shares: [{ workDate: '2027-01-11', paidSeconds: 60, earnedFen: 3_00 }],
});

const CHANGES = {
  onboarding: changes.together([
    changes.setPay(hourly(49)),
    changes.finishOnboarding(DEFAULT_SCHEDULE, wordsIn('en').t),
  ]),
  'saving pay': changes.together([
    changes.setPay(hourly(49)),
    changes.setSchedule(DEFAULT_SCHEDULE),
  ]),
  'saving a schedule': changes.setSchedule(DEFAULT_SCHEDULE),
  'saving an override': changes.setOverride(holidayOn('2027-01-16')),
  'deleting an override': changes.removeOverride('2027-01-13'),
  'saving settings': changes.setSettings({ haptics: true, animations: true }),
  'saving a calculator input': changes.setCalculator({ rentFen: 1 }),
  'saving an equivalent': changes.setItems('equivalents', [
    { name: 'Tea', icon: '🍵', priceFen: 1 },
  ]),
  'saving a figure': changes.setItems('figures', [
    { id: 2, label: 'Landlord', annualIncomeFen: 100, estimateYear: null },
  ]),
  'deleting an item': changes.removeItem('equivalents', 1),
  'reordering items': changes.setOrder('equivalents', [1, 2]),
  'stopping the slack timer': stopOpenSlack,
  'starting the slack timer': changes.together([
    stopOpenSlack,
    changes.startSlack(instantOf('2027-01-12 00:00')),
  ]),
  'deleting a slack entry': (tables) => tables.deleteSlack(1),
};

const OPERATIONS = [
  ...Object.entries(CHANGES).map(([name, change]) => [name, (store) => store.commit(change)]),
  ['reset', (store) => store.reset()],
];

async function countStatements(sqlite, operation) {
  sqlite.beforeStatement = jest.fn();
  await operation();
  return sqlite.beforeStatement.mock.calls.length;
}

/** Makes the statement at `failingIndex`, counted from now, throw. */
function injectFailure(sqlite, failingIndex) {
  let statementIndex = -1;
  sqlite.beforeStatement = () => {
    statementIndex += 1;
    if (statementIndex === failingIndex) throw INJECTED_ERROR;
  };
}

test.each(OPERATIONS)('%s changes nothing when any one statement fails', async (_, operation) => {
  const fixtureBytes = readDatabaseFixture(1);
  const expectedTables = await dumpTables(fixtureBytes);
  const dryRun = await openSqlStore(fixtureBytes);
  const statementCount = await countStatements(dryRun.sqlite, () => operation(dryRun.store));
  expect(statementCount).toBeGreaterThanOrEqual(3);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    const { sqlite, store } = await openSqlStore(fixtureBytes);
    const expectedState = store.getState();
    injectFailure(sqlite, failingIndex);

    await expect(operation(store)).rejects.toBe(INJECTED_ERROR);
    expect(store.getState()).toBe(expectedState);
    await store.open();
    expect(await dumpTables(sqlite.file)).toEqual(expectedTables);
  }
});

test('a migration can be rerun after any one statement fails', async () => {
  const dryRunSqlite = createTestSqlite();
  const statementCount = await countStatements(dryRunSqlite, createStorage(dryRunSqlite).open);
  expect(statementCount).toBeGreaterThan(10);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    const sqlite = createTestSqlite();
    const storage = createStorage(sqlite);
    injectFailure(sqlite, failingIndex);
    await expect(storage.open()).rejects.toBe(INJECTED_ERROR);

    // A leftover table would fail its CREATE here, and a missing one would fail clear().
    await storage.open();
    await expect(storage.transact((tables) => tables.clear())).resolves.toBeUndefined();
  }
});
