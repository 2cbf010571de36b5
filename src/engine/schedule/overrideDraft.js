// An override while it is being edited: { date, type, useWeekday, hours }, where `hours` is a day
// draft. They are the date's own whenever `useWeekday` is null.

import { MONDAY, weekdayOf, WEEKDAYS_FROM_MONDAY } from '../time/dates';
import { checkDay } from './checkDay';
import { draftOf } from './dayDraft';
import { lookUp, workingHoursOn } from './lookup';
import { hasPaidTime } from './segments';

/** The date's override. Without one, a day of the given `type`, or else the opposite of what it is. */
export function overrideDraftFor(plan, date, type) {
  const stored = plan.overrides.get(date);
  const { segments } = lookUp(plan, date);
  if (stored?.type === 'workday') {
    const useWeekday = stored.segments || plan.rotation ? null : (stored.useWeekday ?? MONDAY);
    return { date, type: stored.type, useWeekday, hours: draftOf(segments) };
  }

  const opposite = segments.length > 0 ? 'holiday' : 'workday';
  return {
    date,
    type: stored?.type ?? type ?? opposite,
    useWeekday: plan.rotation ? null : nearestWorkedWeekday(plan, date),
    hours: draftOf(workingHoursOn(plan, date)),
  };
}

const nearestWorkedWeekday = ({ week }, date) =>
  [weekdayOf(date), ...WEEKDAYS_FROM_MONDAY].find((weekday) => hasPaidTime(week[weekday])) ?? null;

/** Turns a draft into an `{ override }` fit to store, or into the `{ problem }` with its hours. */
export function checkOverride({ date, type, useWeekday, hours }) {
  const plain = { date, type, useWeekday: null, segments: null };
  if (type === 'holiday') return { override: plain };
  if (useWeekday !== null) return { override: { ...plain, useWeekday } };

  const { segments, problem } = checkDay(hours);
  return problem ? { problem } : { override: { ...plain, segments } };
}
