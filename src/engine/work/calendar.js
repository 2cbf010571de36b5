import { remember } from '../remember';
import { addDays } from '../time/dates';
import { wallClockAt } from '../time/zones';
import { covers, hasHours, resolveDay } from './day';
import { resolvePhase } from './phase';

const DAYS_IN_SIGHT = 366;

/** A plan as it plays out in a zone. It resolves each date and phase once, so a tick is cheap. */
export function createCalendar(plan, zone) {
  const dayOn = remember((date) => resolveDay(plan, date, zone));
  let phase = null;

  /** Yesterday until its last segment ends, and the calendar date otherwise. */
  function workDayAt(now) {
    const { date } = wallClockAt(now, zone);
    const yesterday = dayOn(addDays(date, -1));
    return hasHours(yesterday) && now < yesterday.end ? yesterday : dayOn(date);
  }

  /** The first day that passes `test`, looking ahead from `date`, which `skip` leaves out. */
  function findDay(test, date, { skip = false } = {}) {
    for (let ahead = skip ? 1 : 0; ahead <= DAYS_IN_SIGHT; ahead += 1) {
      const day = dayOn(addDays(date, ahead));
      if (test(day)) return day;
    }
    return null;
  }

  /** Returns the same object for as long as the phase lasts. */
  function phaseAt(now) {
    if (!phase || !covers(phase, now)) phase = resolvePhase(calendar, now);
    return phase;
  }

  const calendar = { plan, zone, dayOn, workDayAt, findDay, phaseAt };
  return calendar;
}
