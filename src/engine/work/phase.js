import { MINUTES_PER_DAY } from '../time/clockTimes';
import { addDays } from '../time/dates';
import { instantAt, wallClockAt } from '../time/zones';
import { hasHours, isPaidDay, stateAt } from './day';

/**
 * The stretch of time around `now`, `from` one instant `to` another, in which only the amount and
 * the countdown move.
 *
 * - `state`: 'working', 'lunch', 'off' or 'rest'
 * - `date`: the calendar date; `day` is the work date, which can be the one before
 * - `isUnderWay`: between the day's first start and last end
 * - `nextDay`: the day that starts next; null while under way, or with none in sight
 * - `countdownTo`: the day's end while under way, else the next start, else null
 * - `rateDay`: whose pay to quote, which is the next paid day when this one has no paid time
 * - `lastShift`: a night shift that ended on this date, until the next one starts
 */
export function resolvePhase(calendar, now) {
  const { date } = wallClockAt(now, calendar.zone);
  const midnights = [0, MINUTES_PER_DAY].map((minutes) => instantAt(date, minutes, calendar.zone));
  const yesterday = calendar.dayOn(addDays(date, -1));
  const day = calendar.workDayAt(now);

  const hasStarted = hasHours(day) && now >= day.start;
  const isUnderWay = hasStarted && now < day.end;
  const nextDay = isUnderWay ? null : calendar.findDay(hasHours, day.date, { skip: hasStarted });
  const endedOvernight =
    hasHours(yesterday) && midnights[0] <= yesterday.end && yesterday.end <= now;

  const spans = [...yesterday.spans, ...day.spans];
  const edges = [...midnights, ...spans.flatMap((span) => [span.from, span.to])];

  return {
    from: Math.max(...edges.filter((edge) => edge <= now)),
    to: Math.min(...edges.filter((edge) => edge > now)),
    state: stateAt(day, now),
    date,
    day,
    isUnderWay,
    nextDay,
    countdownTo: isUnderWay ? day.end : (nextDay?.start ?? null),
    rateDay: calendar.findDay(isPaidDay, day.date),
    lastShift: endedOvernight && !hasStarted ? yesterday : null,
  };
}
