// Calendar arithmetic on 'YYYY-MM-DD' dates and 'YYYY-MM' months. No zone is involved.

export const SECONDS_PER_DAY = 86_400;
export const MONDAY = 1;
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const MS_PER_DAY = SECONDS_PER_DAY * 1000;

export const toEpochDay = (date) => Date.parse(date) / MS_PER_DAY;

export const fromEpochDay = (day) => new Date(day * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date, count) => fromEpochDay(toEpochDay(date) + count);

export const daysBetween = (from, to) => toEpochDay(to) - toEpochDay(from);

export const datesFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** Sunday is 0. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const daysSinceMonday = (date) => WEEKDAYS_FROM_MONDAY.indexOf(weekdayOf(date));

export function partsOf(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export const monthOf = (date) => date.slice(0, 7);

export function addMonths(month, count) {
  const parts = partsOf(month);
  return monthOf(new Date(Date.UTC(parts.year, parts.month - 1 + count)).toISOString());
}

export function datesInMonth(month) {
  const first = `${month}-01`;
  return datesFrom(first, daysBetween(first, `${addMonths(month, 1)}-01`));
}
