import { deviceClock } from 'services/clock';

const FASTEST_TICK_MS = 50;

const msAt = (localTime) => Date.parse(localTime) || Date.now();

/** The device's clock, with a time that can be set and sped up. It starts at `?now=`, if given. */
export function createDevClock(startAt) {
  let origin = { realMs: Date.now(), shownMs: msAt(startAt), speed: 1 };
  let wakeEarly = null;

  const nowMs = () => origin.shownMs + (Date.now() - origin.realMs) * origin.speed;

  function after(ms, callback) {
    const wait = origin.speed === 1 ? ms : Math.max(ms / origin.speed, FASTEST_TICK_MS);
    const cancel = deviceClock.after(wait, callback);
    wakeEarly = callback;
    return () => {
      wakeEarly = null;
      cancel();
    };
  }

  function set({ shownMs = nowMs(), speed = origin.speed }) {
    origin = { realMs: Date.now(), shownMs, speed };
    wakeEarly?.();
  }

  return {
    ...deviceClock,
    nowMs,
    after,
    setTime: (localTime) => set({ shownMs: msAt(localTime) }),
    setSpeed: (speed) => set({ speed }),
  };
}
