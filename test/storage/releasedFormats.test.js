// Every later release must pass these tests with the fixture files unchanged.

import { MIGRATIONS } from 'services/storage/migrations';

import { dumpTables, openSqlStore, readDatabaseFixture } from '../support/database';
import { holidayOn, hours, instantOf, weekOf, workdayOn } from '../support/plans';

test('the current format has a fixture with rows in every table', async () => {
  const { sqlite, store } = await openSqlStore();
  await store.open();
  const tableNames = Object.keys(await dumpTables(sqlite.file));

  const fixtureRows = await dumpTables(readDatabaseFixture(MIGRATIONS.length));
  expect(tableNames.filter((name) => fixtureRows[name].length > 0)).toEqual(tableNames);
});

describe('a version 1 database', () => {
  let store;
  beforeAll(async () => {
    ({ store } = await openSqlStore(readDatabaseFixture(1)));
  });

  test('keeps the pay', () => {
    expect(store.getState().pay).toEqual({ mode: 'monthly', amountFen: 21_750_50 });
  });

  test('keeps both patterns', () => {
    expect(store.getState().schedule).toEqual({
      kind: 'rotation',
      week: weekOf({ mon: hours('09:00-12:00', '13:00-18:00') }),
      rotation: {
        anchor: '2027-01-11',
        days: [hours('22:00-02:00', '02:00-02:30 lunch +1', '02:30-06:00 +1'), []],
      },
      bases: { week: 'standard', rotation: 'schedule' },
      publicHolidays: true,
    });
  });

  test('keeps each type of override', () => {
    expect([...store.getState().overrides.values()]).toEqual([
      holidayOn('2027-01-13'),
      workdayOn('2027-01-16', { useWeekday: 1 }),
      workdayOn('2027-01-18', { segments: hours('10:00-14:00') }),
    ]);
  });

  test('keeps the equivalents in order', () => {
    expect(store.getState().equivalents).toEqual([
      { id: 2, name: 'Metro ride', icon: '🚇', priceFen: 4_00 },
      { id: 1, name: '奶茶', icon: '🧋', priceFen: 15_50 },
    ]);
  });

  test('keeps the figures', () => {
    expect(store.getState().figures).toEqual([
      { id: 1, label: 'Eileen Gu', annualIncomeFen: 165_000_990_00, estimateYear: 2025 },
      { id: 2, label: 'My boss', annualIncomeFen: 1e15, estimateYear: null },
    ]);
  });

  test('keeps the running slack timer', () => {
    expect(store.getState().openSlack).toEqual({ id: 2, startedAt: instantOf('2027-01-11 23:00') });
  });

  test('keeps the slack history', async () => {
    expect(await store.transact((tables) => tables.listSlack({ limit: 10 }))).toEqual([
      {
        id: 1,
        startedAt: instantOf('2027-01-08 17:30'),
        endedAt: instantOf('2027-01-11 09:10'),
        paidSeconds: 2400,
        earnedFen: 83_33,
      },
    ]);
  });

  test('keeps the slack shares by work date', async () => {
    const total = await store.transact((tables) => tables.totalSlack('2027-01-11', '2027-01-11'));
    expect(total).toEqual({ paidSeconds: 600, earnedFen: 20_83 });
  });

  test('keeps the calculator inputs', () => {
    expect(store.getState().calculator).toEqual({
      grossFen: 10_000_00,
      targetNetFen: 8_810_00,
      insuranceBasisPoints: 1000,
      deductionFen: 1_500_00,
      thresholdFen: 5_000_00,
      rentFen: 3_000_00,
      foodFen: 1_800_00,
      otherFen: 500_50,
    });
  });

  test('keeps the settings', () => {
    expect(store.getState().settings).toMatchObject({
      onboarded: true,
      privacyDefault: true,
      leftMasked: true,
      liveEnabled: true,
      liveOffered: true,
      hideLiveOnBackground: true,
      haptics: false,
      animations: false,
      halfwayCelebratedOn: '2027-01-08',
    });
  });
});
