import { createAppStore } from 'context/store';
import { createTicker } from 'context/ticker';
import { createCalendar } from 'engine/work/calendar';
import { wordsIn } from 'locales';
import { buildCardContent } from 'widgets/cardContent';
import { buildSnapshot } from 'widgets/snapshot';

import { createTestAppState } from '../standIns/appState';
import { createTestClock } from '../standIns/clock';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { seedOnboardedStorage } from '../support/onboarding';
import { inShanghai, instantOf, planWith } from '../support/plans';

/** Matches a displayed amount, such as '¥125.00'. */
export const AMOUNT_PATTERN = /¥\s?\d/;

export const createInputs = ({
  plan = planWith(),
  zone = 'Asia/Shanghai',
  language = 'en',
  ...overrides
} = {}) => ({
  calendar: createCalendar(plan, zone),
  words: wordsIn(language),
  isMasked: false,
  isForeground: true,
  ...overrides,
});

export const createSnapshotJson = (time, options) =>
  JSON.stringify(buildSnapshot(createInputs(options), instantOf(time)));

export const createSnapshot = (time, options) => JSON.parse(createSnapshotJson(time, options));

export const createCardContent = (time, options) =>
  buildCardContent(createInputs(options), instantOf(time));

/** The entry that a widget displays at `now`. */
export const findEntry = ({ timeline }, now) =>
  timeline.findLast(({ startEpoch }) => startEpoch <= now);

/** The stores of a running, onboarded app at 10:00 on a Monday, without React. */
export async function createSources(settings) {
  const services = {
    storage: createMemoryStorage(),
    clock: createTestClock(inShanghai('2027-01-11 10:00')),
    appState: createTestAppState(),
    locale: { languages: () => ['en'], region: () => 'GB' },
  };
  await seedOnboardedStorage(services.storage, { settings });
  const store = createAppStore(services);
  await store.open();
  const ticker = createTicker(services);
  ticker.run();
  return { ...services, store, ticker };
}

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
