import { sumOf } from '../sum';
import { daysBetween, WEEKDAYS_FROM_MONDAY } from '../time/dates';
import { hasPaidTime, paidMinutesOf } from './segments';

export const ROTATION_LENGTH = { min: 2, max: 84 };

const SOME_MONDAY = '2024-01-01';

export const kindOf = (plan) => (plan.rotation ? 'rotation' : 'week');

/** The days that repeat: the plan's rotation, or its week as a rotation anchored on a Monday. */
export const patternOf = ({ rotation, week }) =>
  rotation ?? { anchor: SOME_MONDAY, days: WEEKDAYS_FROM_MONDAY.map((weekday) => week[weekday]) };

/** Which of the pattern's days falls on a date, from 0. It repeats both ways from its anchor. */
export function positionOn({ anchor, days }, date) {
  return ((daysBetween(anchor, date) % days.length) + days.length) % days.length;
}

export const workDaysOf = (pattern) => pattern.days.filter(hasPaidTime);

export const paidSecondsOf = (pattern) => 60 * sumOf(pattern.days, paidMinutesOf);

/** The inverse of `patternOf` for a week, which is stored from Sunday. */
export const weekFrom = (days) => [days.at(-1), ...days.slice(0, -1)];
