import { setOverride, setPay, setSchedule, setSettings } from 'context/changes';
import { startSnapshotWriter } from 'context/systemSurfaces/snapshotWriter';
import { DEFAULT_SCHEDULE } from 'engine/schedule/plan';

import { holidayOn, hourly, hours, weekOf } from '../support/plans';
import { createSources } from './fixtures';

jest.useFakeTimers();

let app;
let storeSnapshot;

const getFirstEntry = () => JSON.parse(storeSnapshot.mock.lastCall[0]).timeline[0];

beforeEach(async () => {
  app = await createSources();
  storeSnapshot = jest.fn();
  startSnapshotWriter(storeSnapshot, app);
});

afterEach(() => jest.clearAllTimers());

test('the first write is deferred', () => {
  expect(storeSnapshot).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(getFirstEntry().rate).toBe('¥0.0347');
});

describe('after the first write', () => {
  beforeEach(() => {
    jest.runAllTimers();
    storeSnapshot.mockClear();
  });

  function leaveAndReturn() {
    app.appState.setForeground(false);
    app.appState.setForeground(true);
  }

  function switchToChinese() {
    app.locale.languages = () => ['zh'];
    leaveAndReturn();
  }

  const lateShift = { ...DEFAULT_SCHEDULE, week: weekOf({ mon: hours('14:00-22:00') }) };

  test.each([
    ['pay', () => app.store.commit(setPay(hourly(180))), { rate: '¥0.0500' }],
    ['schedule', () => app.store.commit(setSchedule(lateShift)), { state: 'off' }],
    ['overrides', () => app.store.commit(setOverride(holidayOn('2027-01-11'))), { state: 'rest' }],
    ['privacy', () => app.store.setState({ isMasked: true }), { rate: '¥ ••••' }],
    ['zone', () => app.clock.setZone('Europe/London'), { state: 'off' }],
    ['language', switchToChinese, { stateLabel: '上班中' }],
    ['foreground', leaveAndReturn, { state: 'working' }],
    ['reset', () => app.store.reset(), { message: 'Open the app to set pay' }],
  ])('%s causes one write', async (_, applyChange, expectedEntry) => {
    await applyChange();
    jest.runAllTimers();
    expect(storeSnapshot).toHaveBeenCalledTimes(1);
    expect(getFirstEntry()).toMatchObject(expectedEntry);
  });

  test.each([
    ['a tick', () => app.clock.tick()],
    ['a change of work state', () => app.clock.setTime('2027-01-11T12:30+08:00')],
    ['an unrelated setting', () => app.store.commit(setSettings({ haptics: false }))],
    ['leaving the app', () => app.appState.setForeground(false)],
  ])('%s causes no write', async (_, applyChange) => {
    await applyChange();
    jest.runAllTimers();
    expect(storeSnapshot).not.toHaveBeenCalled();
  });

  test('leaving the app flushes a pending write and leaves no timer', () => {
    app.store.setState({ isMasked: true });
    app.appState.setForeground(false);
    expect(getFirstEntry().rate).toBe('¥ ••••');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaving the app retries a failed write', async () => {
    storeSnapshot.mockRejectedValueOnce(new Error('Storage is full'));
    app.store.setState({ isMasked: true });
    await jest.runAllTimersAsync();
    app.appState.setForeground(false);
    expect(storeSnapshot).toHaveBeenCalledTimes(2);
  });
});
