import { checkPlan } from 'engine/schedule/checkPlan';
import { withOverride } from 'engine/schedule/plan';
import { datesFrom } from 'engine/time/dates';

import { holidayOn, hours, planWith, weekOf, workdayOn } from '../support/plans';

const TODAY = '2027-01-11';
const LONG_NIGHT = hours('22:00-10:00');
const DAY = hours('09:00-17:00');

const adding = (override, plan = planWith()) =>
  checkPlan(plan, { ...plan, overrides: withOverride(plan.overrides, override) }, TODAY);

const changingWeek = (days, plan = planWith()) =>
  checkPlan(plan, { ...plan, week: weekOf(days) }, TODAY);

test('Sunday night may not run into Monday', () => {
  expect(changingWeek({ sun: LONG_NIGHT, mon: DAY })).toEqual({
    code: 'collision',
    earlier: { kind: 'week', position: 6, time: '10:00' },
    later: { kind: 'week', position: 0, time: '09:00' },
  });
});

test('a shift may end just as the next one starts', () => {
  expect(changingWeek({ sun: hours('22:00-09:00'), mon: DAY })).toBeNull();
});

test('a rotation’s last day may not run into its first', () => {
  const rotation = { anchor: TODAY, days: [DAY, [], LONG_NIGHT] };
  expect(checkPlan(planWith(), planWith({ kind: 'rotation', rotation }), TODAY)).toMatchObject({
    earlier: { kind: 'rotation', position: 2 },
    later: { position: 0 },
  });
});

test('an override may not run into the day after, nor start inside the night before', () => {
  expect(adding(workdayOn('2027-01-12', { segments: LONG_NIGHT })).later.date).toBe('2027-01-13');
  const nights = planWith({ week: weekOf({ fri: LONG_NIGHT }) });
  expect(adding(workdayOn('2027-01-16', { segments: DAY }), nights).earlier.date).toBe(
    '2027-01-15',
  );
});

test('an override may not run into a public make-up day', () => {
  const problem = adding(
    workdayOn('2027-01-30', { segments: LONG_NIGHT }),
    planWith({ publicHolidays: true }),
  );
  expect(problem.later.date).toBe('2027-01-31');
});

test('a coming override blocks a week that runs into it, and a past one does not', () => {
  const workingOn = (date) => planWith({ overrides: [workdayOn(date, { segments: DAY })] });
  expect(changingWeek({ fri: LONG_NIGHT }, workingOn('2027-01-16')).later.date).toBe('2027-01-16');
  expect(changingWeek({ fri: LONG_NIGHT }, workingOn('2027-01-09'))).toBeNull();
});

test('a collision left by a deletion does not block an edit elsewhere', () => {
  const plan = planWith({ overrides: [workdayOn('2027-01-12', { segments: LONG_NIGHT })] });
  expect(adding(holidayOn('2027-01-20'), plan)).toBeNull();
});

test('a make-up day needs hours', () => {
  expect(adding(workdayOn('2027-01-16', { useWeekday: 0 }))).toEqual({ code: 'emptyWorkday' });
  expect(adding(workdayOn('2027-01-16', { segments: [] }))).toEqual({ code: 'emptyWorkday' });
});

test('at 10,000 overrides one can be changed but not added', () => {
  const full = planWith({ overrides: datesFrom('2010-01-01', 10_000).map(holidayOn) });
  expect(adding(workdayOn(TODAY), full)).toBeNull();
  expect(adding(holidayOn('2040-01-01'), full)).toEqual({ code: 'tooManyOverrides', max: 10_000 });
});
