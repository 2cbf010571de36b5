import { MONDAY } from '../time/dates';
import { patternOf, positionOn } from './pattern';
import { publicDayOn } from './publicCalendar';
import { hasPaidTime } from './segments';

/**
 * A date's segments and the reason for them, as `{ source, type, segments }`. An override may add
 * `hasOwnHours`, the public calendar adds its `holiday`, and the pattern the date's `position`.
 */
export const lookUp = (plan, date) =>
  fromOverride(plan, date) ?? fromPublicCalendar(plan, date) ?? fromPattern(plan, date);

function fromOverride({ overrides, week }, date) {
  const override = overrides.get(date);
  if (!override) return null;

  const { type, segments, useWeekday } = override;
  if (type === 'holiday') return { source: 'override', type, segments: [] };
  if (segments) return { source: 'override', type, segments, hasOwnHours: true };
  return { source: 'override', type, segments: week[useWeekday ?? MONDAY] };
}

function fromPublicCalendar(plan, date) {
  const publicDay = plan.publicHolidays && publicDayOn(date);
  if (!publicDay) return null;

  const segments = publicDay.type === 'holiday' ? [] : workingHoursOn(plan, date);
  return { source: 'public', ...publicDay, segments };
}

/** A date's usual hours if it has paid time, or else those of the pattern's first day that has. */
export const workingHoursOn = (plan, date) =>
  [fromPattern(plan, date).segments, ...patternOf(plan).days].find(hasPaidTime) ?? [];

function fromPattern(plan, date) {
  const pattern = patternOf(plan);
  const position = positionOn(pattern, date);
  const segments = pattern.days[position];
  return { source: 'pattern', type: segments.length > 0 ? 'workday' : 'rest', position, segments };
}

/** 'workday' or 'rest' by the pattern; otherwise 'holiday', 'makeUp' or 'ownHours'. */
export function categoryOf({ source, type, hasOwnHours }) {
  if (source === 'pattern' || type === 'holiday') return type;
  return hasOwnHours ? 'ownHours' : 'makeUp';
}

export const isPublicDayOff = ({ source, type }) => source === 'public' && type === 'holiday';
