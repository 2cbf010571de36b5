import { earnedAt, percentAt } from '../pay/earnings';
import { wholePartOf } from '../pay/money';

// A longer step between two ticks is a change of clock, not time worked.
const LONGEST_TICK = 3;

/** Whether the tick from `before` to `now` passed a whole yuan, be it one or several. */
export const earnsCoin = (day, before, now) =>
  now - before <= LONGEST_TICK &&
  wholePartOf(earnedAt(day, now)) > wholePartOf(earnedAt(day, before));

export const isInSecondHalf = (day, now) => percentAt(day, now) >= 50 && now < day.end;
