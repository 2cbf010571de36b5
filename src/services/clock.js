import { getCalendars } from 'expo-localization';

export const deviceClock = {
  nowMs: () => Date.now(),

  // Asked of the system each time, because Hermes' Date never notices a change of zone.
  zone: () => getCalendars()[0].timeZone,

  /** Returns a function that cancels the call. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
