import { isEmptyWorkday } from 'engine/schedule/checkPlan';
import { categoryOf } from 'engine/schedule/lookup';
import { extentOf } from 'engine/schedule/segments';
import { SECONDS_PER_HOUR, toClockTime } from 'engine/time/clockTimes';
import { hasHours } from 'engine/work/day';

import { joinWithDots } from './marks';

/** Words for a resolved work date. */
export function dayLabels(t, { date, dateRange, firstToLast, hours }) {
  const holidayName = (day) => t(`holidays.names.${day.holiday.name}`);

  /** Why the date is what it is. */
  function reason(day, plan) {
    if (day.source === 'override') return t('reasons.override');
    if (day.source === 'public') return t(`reasons.${day.type}`, { holiday: holidayName(day) });
    if (!plan.rotation) return t('reasons.week');
    return t('reasons.rotation', { number: day.position + 1, length: plan.rotation.days.length });
  }

  /** The few characters that fit in a calendar cell. */
  function dayInBrief(day) {
    if (!hasHours(day)) return t('overrides.brief.off');
    if (day.source === 'pattern') return toClockTime(extentOf(day.segments).from);
    return t(`overrides.brief.${categoryOf(day)}`, { hours: day.paidSeconds / SECONDS_PER_HOUR });
  }

  const dayInFull = (day) =>
    joinWithDots(date(day.date, 'long'), day.holiday && holidayName(day), hours(day.segments));

  function warning(day) {
    if (isEmptyWorkday(day)) return t('overrides.warnings.empty');
    if (day.isCutShort) return t(`overrides.warnings.${hasHours(day) ? 'cutShort' : 'swallowed'}`);
    return null;
  }

  function exception({ day, firstDate, lastDate }) {
    const [name, origin] = ['name', 'origin'].map((part) =>
      t(`overrides.rows.${day.source}.${categoryOf(day)}.${part}`, {
        holiday: day.holiday && holidayName(day),
      }),
    );
    return {
      title: joinWithDots(dateRange(firstDate, lastDate), name),
      subtitle: joinWithDots(origin, day.segments.length > 0 && firstToLast(day.segments)),
      warning: warning(day),
    };
  }

  return { reason, dayInBrief, dayInFull, exception };
}
