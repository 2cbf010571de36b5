import { shallow } from 'zustand/shallow';

import { planOf } from 'engine/schedule/plan';
import { createCalendar } from 'engine/work/calendar';
import { languageFor, wordsIn } from 'locales';

/**
 * Calls `listener({ calendar, words, isMasked, isForeground })` once the database has opened or
 * failed, and whenever one of those changes. `calendar` is null while there is no pay to display.
 * A tick changes none of them. Returns a function that unsubscribes.
 */
export function subscribeToInputs({ store, ticker, locale }, listener) {
  let previousDependencies = null;

  function notifyIfChanged() {
    const { status, pay, schedule, overrides, isMasked = false } = store.getState();
    if (status === 'opening') return;

    const { zone, isForeground } = ticker.getState();
    const language = languageFor(locale.languages());
    const dependencies = [status, pay, schedule, overrides, isMasked, zone, isForeground, language];
    if (shallow(dependencies, previousDependencies)) return;
    previousDependencies = dependencies;

    const hasPay = status === 'ready' && pay !== null;
    const calendar = hasPay ? createCalendar(planOf({ pay, schedule, overrides }), zone) : null;
    listener({ calendar, words: wordsIn(language), isMasked, isForeground });
  }

  const unsubscribeFromStore = store.subscribe(notifyIfChanged);
  const unsubscribeFromTicker = ticker.subscribe((moment, previous) => {
    if (moment.zone !== previous.zone || moment.isForeground !== previous.isForeground) {
      notifyIfChanged();
    }
  });
  notifyIfChanged();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromTicker();
  };
}
