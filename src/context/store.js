import { createStore } from 'zustand';

import { DEFAULT_SCHEDULE } from 'engine/schedule/plan';
import { isMainlandChina } from 'engine/schedule/publicCalendar';
import { createQueue } from 'services/queue';
import { isDamage, NewerDatabaseError } from 'services/storage/errors';

const DEFAULT_SETTINGS = {
  onboarded: false,
  privacyDefault: false,
  leftMasked: false,
  liveEnabled: false,
  liveOffered: false,
  hideLiveOnBackground: false,
  haptics: true,
  animations: true,
  halfwayCelebratedOn: null,
};

/**
 * The stored data in memory, changed only once storage has committed.
 * `status` is 'opening', 'ready', 'failed' or 'tooNew', and the data is there when it is 'ready'.
 */
export function createAppStore({ storage, clock, locale }) {
  const store = createStore(() => ({ status: 'opening' }));
  // Serializes commits, so each one receives the state that the previous one produced.
  const enqueueCommit = createQueue();

  async function readAll(tables) {
    const [pay, schedule, overrides, equivalents, figures, openSlack, calculator, settings] =
      await Promise.all([
        tables.getPay(),
        tables.getSchedule(),
        tables.getOverrides(),
        tables.listItems('equivalents'),
        tables.listItems('figures'),
        tables.getOpenSlack(),
        tables.getValues('calculator'),
        tables.getValues('settings'),
      ]);
    const publicHolidays = isMainlandChina({ region: locale.region(), zone: clock.zone() });
    return {
      status: 'ready',
      pay,
      schedule: schedule ?? { ...DEFAULT_SCHEDULE, publicHolidays },
      overrides,
      equivalents,
      figures,
      openSlack,
      calculator,
      settings: { ...DEFAULT_SETTINGS, ...settings },
      isMasked: Boolean(settings.privacyDefault || settings.leftMasked),
    };
  }

  async function open() {
    try {
      await storage.open();
      store.setState(await storage.transact(readAll));
    } catch (error) {
      store.setState({ status: error instanceof NewerDatabaseError ? 'tooNew' : 'failed' });
    }
  }

  /** Damage can lie in a part of the file that opening never reads. */
  async function transact(work) {
    try {
      return await storage.transact(work);
    } catch (error) {
      if (isDamage(error)) store.setState({ status: 'failed' });
      throw error;
    }
  }

  /** Runs `change(tables, state)` in one transaction, then merges its result into the state. */
  const commit = (change) =>
    enqueueCommit(async () => {
      store.setState(await transact((tables) => change(tables, store.getState())));
    });

  const reset = () =>
    commit(async (tables) => {
      await tables.clear();
      return readAll(tables);
    });

  async function erase() {
    await storage.erase();
    await open();
  }

  return { ...store, open, transact, commit, reset, erase };
}
