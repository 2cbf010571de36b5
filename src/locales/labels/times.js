import { SECONDS_PER_HOUR, toStopwatch } from 'engine/time/clockTimes';
import { daysBetween, monthOf, partsOf, SECONDS_PER_DAY, weekdayOf } from 'engine/time/dates';

const NEARBY_DAYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

export function timeLabels(t) {
  /** `width` is 'long', 'short' or 'column'. */
  const weekday = (index, width = 'long') => t(`time.weekdays.${width}.${index}`);

  /** `style` is a key of `time.dates`. */
  function date(value, style = 'medium') {
    const { year, month, day } = partsOf(value);
    const width = style === 'long' || style === 'month' ? 'long' : 'short';
    return t(`time.dates.${style}`, {
      year,
      day,
      month: t(`time.months.${width}.${month - 1}`),
      weekday: weekday(weekdayOf(value), width),
    });
  }

  function dateRange(first, last) {
    if (first === last) return date(first);
    const isOneMonth = monthOf(first) === monthOf(last);
    const [opening, closing] = isOneMonth ? ['rangeStart', 'rangeEnd'] : ['short', 'short'];
    return `${date(first, opening)}–${date(last, closing)}`;
  }

  /** A wall clock's reading as seen from `today`: 'Tomorrow, 09:00'. */
  function moment(wallClock, today) {
    const nearby = NEARBY_DAYS[daysBetween(today, wallClock.date)];
    const style = partsOf(today).year === partsOf(wallClock.date).year ? 'medium' : 'full';
    const day = nearby ? t(nearby) : date(wallClock.date, style);
    return t('time.moment', { day, time: wallClock.time });
  }

  function duration(seconds) {
    const hours = Math.floor(seconds / SECONDS_PER_HOUR);
    const minutes = Math.floor(seconds / 60) % 60;
    if (hours > 0) return t(minutes > 0 ? 'time.hoursMinutes' : 'time.hours', { hours, minutes });
    return t(seconds > 0 && minutes === 0 ? 'time.seconds' : 'time.minutes', { minutes, seconds });
  }

  /** A stopwatch reading with its whole days split off. */
  function wait(seconds) {
    const days = Math.floor(seconds / SECONDS_PER_DAY);
    const clock = toStopwatch(seconds % SECONDS_PER_DAY);
    return days > 0 ? t('time.daysClock', { days, clock }) : clock;
  }

  const month = (value) => date(`${value}-01`, 'month');

  return { weekday, date, dateRange, month, moment, duration, wait };
}
