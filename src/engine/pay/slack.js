import { sumOf } from '../sum';
import { datesFrom, daysBetween } from '../time/dates';
import { paidSecondsBetween } from './earnings';
import { fromFen, scale, toFen } from './money';

/** What one work date pays between two instants, rounded to the fen. */
function shareOf(day, from, to) {
  const paidSeconds = paidSecondsBetween(day, from, to);
  const earnedFen = toFen(scale(day.rates.perSecond, paidSeconds));
  return { workDate: day.date, paidSeconds, earnedFen };
}

/** One share for each work date with paid time between two instants. */
export function sharesBetween(calendar, from, to) {
  if (to <= from) return [];

  const first = calendar.workDayAt(from).date;
  const last = calendar.workDayAt(to).date;
  return datesFrom(first, daysBetween(first, last) + 1)
    .map((date) => shareOf(calendar.dayOn(date), from, to))
    .filter((share) => share.paidSeconds > 0);
}

export const totalOf = (shares) => ({
  paidSeconds: sumOf(shares, (share) => share.paidSeconds),
  earnedFen: sumOf(shares, (share) => share.earnedFen),
});

/** An open timer, readable at any second of `phase`. Its earlier work dates are priced only once. */
export function runningSlack(startedAt, calendar, { day, from }) {
  const earlier = sharesBetween(calendar, startedAt, from).filter(
    (share) => share.workDate !== day.date,
  );
  const sharesAt = (now) => [...earlier, shareOf(day, startedAt, now)];
  return {
    sharesAt,
    secondsAt: (now) => Math.max(0, now - startedAt),
    earnedAt: (now) => fromFen(totalOf(sharesAt(now)).earnedFen),
  };
}

/** An open timer as it is stored on stopping. A clock set back gives zero, never less. */
export function stoppedSlack({ id, startedAt }, calendar, now) {
  return { id, endedAt: Math.max(startedAt, now), shares: sharesBetween(calendar, startedAt, now) };
}
