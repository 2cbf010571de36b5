import { isPaid } from '../schedule/segments';
import { sumOf } from '../sum';
import { scale } from './money';

export const paidSecondsBetween = (day, from, to) =>
  sumOf(day.spans, (span) =>
    isPaid(span) ? Math.max(0, Math.min(span.to, to) - Math.max(span.from, from)) : 0,
  );

export const elapsedAt = (day, now) => paidSecondsBetween(day, -Infinity, now);

export const earnedAt = (day, now) => scale(day.rates.perSecond, elapsedAt(day, now));

/** Rounded down, so 100 means done. */
export const percentAt = (day, now) =>
  day.paidSeconds === 0 ? 0 : Math.floor((100 * elapsedAt(day, now)) / day.paidSeconds);
