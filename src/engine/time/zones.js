// Converts between instants (epoch seconds) and a named zone's wall clock. Date's local getters
// are avoided because Hermes keeps the zone that it started in.

import { remember } from '../remember';
import { toClockTime } from './clockTimes';
import { fromEpochDay, SECONDS_PER_DAY, toEpochDay } from './dates';

const DATE_FIELDS = { year: 'numeric', month: 'numeric', day: 'numeric' };
const TIME_FIELDS = { hour: 'numeric', minute: 'numeric', second: 'numeric', hour12: false };

function createFormatter(timeZone) {
  // Hermes on iOS rejects a zone alias such as Asia/Kolkata, even as the device's own zone, until
  // a formatter without `timeZone` has registered it (facebook/hermes#846).
  Intl.DateTimeFormat('en-US');
  return new Intl.DateTimeFormat('en-US', { timeZone, ...DATE_FIELDS, ...TIME_FIELDS });
}

const rulesOf = remember((timeZone) => {
  const formatter = createFormatter(timeZone);

  /** What the wall clock reads, as seconds since it read 1970-01-01 00:00. */
  function wallSecondsAt(instant) {
    const text = formatter.format(instant * 1000);
    const [month, day, year, hour, minute, second] = text.match(/\d+/g).map(Number);
    // Some engines call the hour after midnight 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute, second) / 1000;
  }

  const offsetOnDay = remember(
    (day) => wallSecondsAt(day * SECONDS_PER_DAY) - day * SECONDS_PER_DAY,
  );
  return { wallSecondsAt, offsetOnDay };
});

export function wallClockAt(instant, zone) {
  const seconds = rulesOf(zone).wallSecondsAt(instant);
  const day = Math.floor(seconds / SECONDS_PER_DAY);
  const minutes = Math.floor((seconds - day * SECONDS_PER_DAY) / 60);
  return { date: fromEpochDay(day), time: toClockTime(minutes) };
}

/**
 * The instant at which the wall clock reads `minutes` past the start of `date`.
 * A repeated time is its first occurrence; a skipped time takes the offset before the change.
 */
export function instantAt(date, minutes, zone) {
  const { wallSecondsAt, offsetOnDay } = rulesOf(zone);
  const wall = toEpochDay(date) * SECONDS_PER_DAY + minutes * 60;
  const day = Math.floor(wall / SECONDS_PER_DAY);

  const byOffsetBefore = wall - offsetOnDay(day - 1);
  const byOffsetAfter = wall - offsetOnDay(day + 2);
  if (byOffsetBefore === byOffsetAfter) return byOffsetBefore;

  const readsRight = (instant) => wallSecondsAt(instant) === wall;
  return [byOffsetBefore, byOffsetAfter].find(readsRight) ?? byOffsetBefore;
}
