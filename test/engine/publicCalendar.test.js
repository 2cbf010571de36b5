import china from 'engine/data/china-holidays.json';
import { isMainlandChina } from 'engine/schedule/publicCalendar';
import { datesFrom, datesInMonth, weekdayOf } from 'engine/time/dates';
import { createCalendar } from 'engine/work/calendar';
import { exceptionsOn } from 'engine/work/exceptions';
import { STRINGS, wordsIn } from 'locales';

import { hours, planWith, weekOf, workdayOn } from '../support/plans';

const rowsOf = (plan, dates, language = 'en') =>
  exceptionsOn(createCalendar(planWith(plan), 'America/Los_Angeles'), dates).map(
    wordsIn(language).labels.exception,
  );

test.each(Object.entries(china.years))('the data for %s is well formed', (year, { holidays }) => {
  for (const { name, from, to, makeUp } of holidays) {
    expect(STRINGS.en.holidays.names).toHaveProperty(name);
    expect(to).toMatch(new RegExp(`^${year}-\\d\\d-\\d\\d$`));
    expect(datesFrom(from, 10)).toContain(to);
    for (const date of makeUp) expect([0, 6]).toContain(weekdayOf(date));
  }
});

test('mainland China is known by region or by zone', () => {
  expect(isMainlandChina({ region: 'CN', zone: 'Europe/Paris' })).toBe(true);
  expect(isMainlandChina({ region: 'US', zone: 'Asia/Urumqi' })).toBe(true);
  expect(isMainlandChina({ region: 'HK', zone: 'Asia/Hong_Kong' })).toBe(false);
});

test('a holiday is one row, which the user’s own workday splits', () => {
  const rows = rowsOf(
    { publicHolidays: true, overrides: [workdayOn('2027-02-08')] },
    datesInMonth('2027-02'),
  );
  expect(rows.map((row) => row.title)).toEqual([
    '5–7 Feb · Spring Festival',
    'Mon 8 Feb · Make-up workday',
    '9–13 Feb · Spring Festival',
    'Sun 14 Feb · Make-up workday',
  ]);
});

test('a holiday is given whole even when only part of it is in view', () => {
  const rows = rowsOf({ publicHolidays: true }, datesFrom('2027-02-09', 7), 'zh');
  expect(rows.map((row) => row.title)).toEqual(['2月5日–13日 · 春节', '2月14日 周日 · 补班']);
});

test('a date left cut short or empty says so', () => {
  const overrides = [
    workdayOn('2027-01-09', { segments: hours('09:00-17:00') }),
    workdayOn('2027-01-16', { segments: hours('08:00-09:00') }),
    workdayOn('2027-01-20', { useWeekday: 2 }),
  ];
  const rows = rowsOf(
    { week: weekOf({ fri: hours('22:00-10:00') }), overrides },
    datesInMonth('2027-01'),
  );
  expect(rows.map((row) => row.warning)).toEqual([
    'Cut short by the shift before it',
    'No hours left after the shift before it',
    'No hours: the day it copies is a rest day',
  ]);
});
