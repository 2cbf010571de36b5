import { createStore } from 'zustand';

/** A store of `{ now, zone, isForeground }`, with `now` in whole epoch seconds. */
export function createTicker({ clock, appState }) {
  const readAt = (ms) => ({
    now: Math.floor(ms / 1000),
    zone: clock.zone(),
    isForeground: appState.isForeground(),
  });
  const ticker = createStore(() => readAt(clock.nowMs()));
  let cancelNext = null;

  // Each tick reads the clock afresh and aims at the next whole second, so nothing drifts.
  function tick() {
    cancelNext?.();
    const ms = clock.nowMs();
    const moment = readAt(ms);
    cancelNext = moment.isForeground ? clock.after(1000 - (ms % 1000), tick) : null;
    ticker.setState(moment, true);
  }

  /** Ticks whenever the app is in the foreground, until the returned function is called. */
  function run() {
    const unsubscribe = appState.subscribe(tick);
    tick();
    return () => {
      unsubscribe();
      cancelNext?.();
    };
  }

  return { ...ticker, run };
}
