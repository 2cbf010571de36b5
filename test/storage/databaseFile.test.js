import { setOverride, setPay, setSchedule } from 'context/changes';
import { DEFAULT_SCHEDULE } from 'engine/schedule/plan';

import { dumpTables, openSqlStore, readDatabaseFixture } from '../support/database';
import { holidayOn, SALARY, workdayOn } from '../support/plans';

// Byte positions in the SQLite file format.
const USER_VERSION_OFFSET = 60;
const PAGE_SIZE = 4096;

const CORRUPT_FILES = [
  ['an invalid header', () => readDatabaseFixture(1).fill(0xff, 0, 100)],
  ['invalid table pages', () => readDatabaseFixture(1).fill(0xff, PAGE_SIZE)],
  ['a missing end', () => readDatabaseFixture(1).subarray(0, 2 * PAGE_SIZE)],
];

describe.each(CORRUPT_FILES)('a file with %s', (_, createFileBytes) => {
  test('fails to open', async () => {
    const { store } = await openSqlStore(createFileBytes());
    expect(store.getState().status).toBe('failed');
  });

  test('accepts writes after erase()', async () => {
    const { store } = await openSqlStore(createFileBytes());
    await store.erase();
    await store.commit(setPay(SALARY));
    await store.open();
    expect(store.getState()).toMatchObject({ status: 'ready', pay: SALARY });
  });
});

test('a file with a newer version is refused and stays byte-identical', async () => {
  const fileBytes = readDatabaseFixture(1);
  fileBytes.writeInt32BE(999, USER_VERSION_OFFSET);
  const { sqlite, store } = await openSqlStore(fileBytes);
  await store.open();

  expect(store.getState().status).toBe('tooNew');
  expect(fileBytes.equals(sqlite.file)).toBe(true);
});

describe('after reset()', () => {
  let fileBytes;
  beforeAll(async () => {
    const { sqlite, store } = await openSqlStore(readDatabaseFixture(1));
    await store.reset();
    await store.open();
    fileBytes = Buffer.from(sqlite.file);
  });

  test('every table is empty', async () => {
    expect(Object.values(await dumpTables(fileBytes)).flat()).toEqual([]);
  });

  test('deleted text is not readable in the file', () => {
    expect(readDatabaseFixture(1).includes('My boss')).toBe(true);
    expect(fileBytes.includes('My boss')).toBe(false);
  });
});

test.each([
  ['zero pay', setPay({ mode: 'monthly', amountFen: 0 })],
  ['an unknown pay mode', setPay({ mode: 'weekly', amountFen: 100 })],
  [
    'a rotation schedule without a rotation',
    setSchedule({ ...DEFAULT_SCHEDULE, kind: 'rotation' }),
  ],
  ['a nonexistent date', setOverride(holidayOn('2027-02-30'))],
  ['weekday 7', setOverride(workdayOn('2027-02-01', { useWeekday: 7 }))],
])('a constraint rejects %s', async (_, change) => {
  const { store } = await openSqlStore();
  await expect(store.commit(change)).rejects.toThrow('CHECK constraint failed');
});
