import { patternOf, workDaysOf } from 'engine/schedule/pattern';
import { extentOf, hasPaidTime, haveSameHours, isPaid, rangesOf } from 'engine/schedule/segments';
import { MINUTES_PER_DAY, toClockTime } from 'engine/time/clockTimes';
import { WEEKDAYS_FROM_MONDAY } from 'engine/time/dates';

import { markNextDay } from './marks';

export function patternLabels(t, { weekday }) {
  const range = ({ from, to }) =>
    `${toClockTime(from)}–${markNextDay(toClockTime(to), to >= MINUTES_PER_DAY)}`;

  const firstToLast = (segments) => range(extentOf(segments));

  function hours(segments) {
    if (segments.length === 0) return t('states.rest');
    if (!segments.every(isPaid)) return firstToLast(segments);
    if (segments.length <= 2) return rangesOf(segments).map(range).join(t('common.comma'));
    return t('schedule.inSegments', { range: firstToLast(segments), count: segments.length });
  }

  const patternDay = ({ kind, position }, width) =>
    kind === 'week'
      ? weekday(WEEKDAYS_FROM_MONDAY[position], width)
      : t('schedule.dayNumber', { number: position + 1 });

  /** 'Monday to Friday', 'Mon, Wed, Sat' or '4-day rotation'. */
  function pattern(plan) {
    if (plan.rotation) return t('schedule.rotationOf', { days: plan.rotation.days.length });

    const worked = WEEKDAYS_FROM_MONDAY.filter((index) => hasPaidTime(plan.week[index]));
    if (worked.length === 0) return t('schedule.noWorkDays');

    const isUnbroken = worked.length > 2 && WEEKDAYS_FROM_MONDAY.join().includes(worked.join());
    return isUnbroken
      ? t('schedule.fromTo', { first: weekday(worked[0]), last: weekday(worked.at(-1)) })
      : worked.map((index) => weekday(index, 'short')).join(t('common.comma'));
  }

  function usualHours(plan) {
    const [first = [], ...others] = workDaysOf(patternOf(plan));
    return others.every((day) => haveSameHours(day, first))
      ? hours(first)
      : t('schedule.hoursVary');
  }

  return { firstToLast, hours, patternDay, pattern, usualHours };
}
