// A segment is { start: 'HH:mm', end: 'HH:mm', isLunch, nextDay }. Its range is the same stretch
// as half-open minutes from the start of the date it belongs to, so 02:00 the next day is 1560.

import { sumOf } from '../sum';
import { MINUTES_PER_DAY, toClockTime, toMinutes } from '../time/clockTimes';

export const SECOND_MIDNIGHT = 2 * MINUTES_PER_DAY;

export const createSegment = (start, end, { isLunch = false, nextDay = false } = {}) => ({
  start,
  end,
  isLunch,
  nextDay,
});

export function toRange({ start, end, isLunch, nextDay }) {
  const from = toMinutes(start) + (nextDay ? MINUTES_PER_DAY : 0);
  const length = toMinutes(end) - toMinutes(start);
  return { from, to: from + (length > 0 ? length : length + MINUTES_PER_DAY), isLunch };
}

export const fromRange = ({ from, to, isLunch }) =>
  createSegment(toClockTime(from), toClockTime(to), { isLunch, nextDay: from >= MINUTES_PER_DAY });

export const byStart = (a, b) => a.from - b.from;

export const lengthOf = ({ from, to }) => to - from;

export const isPaid = ({ isLunch }) => !isLunch;

export const rangesOf = (segments) => segments.map(toRange).sort(byStart);

export const hasPaidTime = (segments) => segments.some(isPaid);

export const paidMinutesOf = (segments) => sumOf(segments.filter(isPaid).map(toRange), lengthOf);

/** From the first start to the last end. */
export function extentOf(segments) {
  const ranges = segments.map(toRange);
  return {
    from: Math.min(...ranges.map((range) => range.from)),
    to: Math.max(...ranges.map((range) => range.to)),
  };
}

export const haveSameHours = (a, b) => JSON.stringify(rangesOf(a)) === JSON.stringify(rangesOf(b));
