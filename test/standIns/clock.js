/** A clock that moves only when told to. Times are ISO strings with an offset. */
export function createTestClock(time, zone = 'Asia/Shanghai') {
  let nowMs = Date.parse(time);
  const waiting = new Set();

  function wakeAll() {
    const due = [...waiting];
    waiting.clear();
    due.forEach(({ callback }) => callback());
  }

  return {
    nowMs: () => nowMs,
    zone: () => zone,
    after(ms, callback) {
      const call = { ms, callback };
      waiting.add(call);
      return () => waiting.delete(call);
    },

    /** The delays of the calls that are waiting. */
    delays: () => [...waiting].map(({ ms }) => ms),
    tick() {
      nowMs += 1000;
      wakeAll();
    },
    setTime(newTime) {
      nowMs = Date.parse(newTime);
      wakeAll();
    },
    setZone(newZone) {
      zone = newZone;
      wakeAll();
    },
  };
}
