import { setSettings } from 'context/changes';
import { DEFAULT_SCHEDULE } from 'engine/schedule/plan';
import { createStorage } from 'services/storage';

import { createMemoryStorage } from '../standIns/memoryStorage';
import { createTestSqlite } from '../standIns/sqlite';
import { openStore } from '../support/database';
import { holidayOn, hourly, hours, SALARY, workdayOn } from '../support/plans';

const TEA = { name: 'Tea', icon: '🍵', priceFen: 15_00 };
const CAKE = { name: 'Cake', icon: '🍰', priceFen: 32_50 };

describe.each([
  ['in-memory storage', createMemoryStorage],
  ['SQL storage', () => createStorage(createTestSqlite())],
])('%s', (_, createImplementation) => {
  let storage;
  beforeEach(async () => {
    storage = createImplementation();
    await storage.open();
  });

  const callMethod = (name, ...args) => storage.transact((tables) => tables[name](...args));

  /** Adds a stopped slack entry with a share of 60 seconds and ¥3 for each of `workDates`. */
  async function addSlackEntry(...workDates) {
    await callMethod('startSlack', 1000);
    const { id } = await callMethod('getOpenSlack');
    const shares = workDates.map((workDate) => ({ workDate, paidSeconds: 60, earnedFen: 3_00 }));
    await callMethod('stopSlack', { id, endedAt: 2000, shares });
    return id;
  }

  test('returns null for rows that were never saved', async () => {
    expect(await callMethod('getPay')).toBeNull();
    expect(await callMethod('getSchedule')).toBeNull();
    expect(await callMethod('getOpenSlack')).toBeNull();
  });

  test('keeps data after reopening', async () => {
    await callMethod('savePay', SALARY);
    await storage.open();
    expect(await callMethod('getPay')).toEqual(SALARY);
  });

  test('round-trips a schedule with a rotation', async () => {
    const rotation = { anchor: '2027-01-11', days: [hours('20:00-08:00'), []] };
    const schedule = { ...DEFAULT_SCHEDULE, kind: 'rotation', rotation };
    await callMethod('saveSchedule', schedule);
    expect(await callMethod('getSchedule')).toEqual(schedule);
  });

  test('keeps one override per date', async () => {
    const replacement = workdayOn('2027-01-13', { segments: hours('10:00-14:00') });
    await callMethod('saveOverride', holidayOn('2027-01-13'));
    await callMethod('saveOverride', replacement);
    expect(await callMethod('getOverrides')).toEqual(new Map([['2027-01-13', replacement]]));
  });

  test('deletes only the override of the given date', async () => {
    await callMethod('saveOverride', holidayOn('2027-01-13'));
    await callMethod('saveOverride', holidayOn('2027-01-14'));
    await callMethod('deleteOverride', '2027-01-13');
    expect([...(await callMethod('getOverrides')).keys()]).toEqual(['2027-01-14']);
  });

  describe('with two list items', () => {
    beforeEach(async () => {
      await callMethod('saveItem', 'equivalents', TEA);
      await callMethod('saveItem', 'equivalents', CAKE);
    });

    const listNames = async () =>
      (await callMethod('listItems', 'equivalents')).map(({ name }) => name);

    test('updates an item at its index', async () => {
      await callMethod('saveItem', 'equivalents', { ...TEA, id: 1, name: 'Green tea' });
      expect(await listNames()).toEqual(['Green tea', 'Cake']);
    });

    test('appends a new item after a reorder', async () => {
      await callMethod('reorderItems', 'equivalents', [2, 1]);
      await callMethod('saveItem', 'equivalents', { ...TEA, name: 'Oolong' });
      expect(await listNames()).toEqual(['Cake', 'Tea', 'Oolong']);
    });

    test('deletes an item', async () => {
      await callMethod('deleteItem', 'equivalents', 1);
      expect(await listNames()).toEqual(['Cake']);
    });

    test('stores SQL syntax in a name as text', async () => {
      const name = "'); DROP TABLE pay--";
      await callMethod('saveItem', 'equivalents', { ...TEA, name });
      expect(await listNames()).toEqual(['Tea', 'Cake', name]);
    });
  });

  test('rejects a second open slack timer', async () => {
    await callMethod('startSlack', 1000);
    await expect(callMethod('startSlack', 2000)).rejects.toThrow();
    expect(await callMethod('getOpenSlack')).toEqual({ id: 1, startedAt: 1000 });
  });

  test('lists a stopped slack entry with the sum of its shares', async () => {
    await addSlackEntry('2027-01-08', '2027-01-11');
    expect(await callMethod('listSlack', { limit: 5 })).toEqual([
      { id: 1, startedAt: 1000, endedAt: 2000, paidSeconds: 120, earnedFen: 6_00 },
    ]);
  });

  test('pages slack history from the newest entry', async () => {
    for (let count = 0; count < 3; count += 1) await addSlackEntry('2027-01-11');
    expect(await callMethod('listSlack', { limit: 2 })).toMatchObject([{ id: 3 }, { id: 2 }]);
    expect(await callMethod('listSlack', { limit: 2, beforeId: 2 })).toMatchObject([{ id: 1 }]);
  });

  test('totals the shares in an inclusive date range', async () => {
    await addSlackEntry('2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01');
    expect(await callMethod('totalSlack', '2027-01-01', '2027-01-31')).toEqual({
      paidSeconds: 120,
      earnedFen: 6_00,
    });
  });

  test('deletes the shares with their slack entry', async () => {
    await callMethod('deleteSlack', await addSlackEntry('2027-01-11'));
    expect(await callMethod('totalSlack', '2027-01-11', '2027-01-11')).toEqual({
      paidSeconds: 0,
      earnedFen: 0,
    });
  });

  test('merges saved values into their group', async () => {
    await callMethod('saveValues', 'settings', { haptics: false, animations: false });
    await callMethod('saveValues', 'settings', { animations: true });
    expect(await callMethod('getValues', 'settings')).toEqual({ haptics: false, animations: true });
  });

  test('rolls back a failed transaction without affecting a concurrent one', async () => {
    const failingTransaction = storage.transact(async (tables) => {
      await tables.savePay(hourly(49));
      throw new Error('Injected failure');
    });
    await Promise.allSettled([failingTransaction, callMethod('startSlack', 1000)]);
    expect(await callMethod('getPay')).toBeNull();
    expect(await callMethod('getOpenSlack')).toEqual({ id: 1, startedAt: 1000 });
  });

  test('lets the app store keep both of two concurrent commits', async () => {
    const store = await openStore(storage);
    await Promise.all([
      store.commit(setSettings({ haptics: false })),
      store.commit(setSettings({ animations: false })),
    ]);
    expect(store.getState().settings).toMatchObject({ haptics: false, animations: false });
  });
});
