import fc from 'fast-check';

import { toClockTime } from 'engine/time/clockTimes';
import { addDays, SECONDS_PER_DAY, toEpochDay } from 'engine/time/dates';

import { holidayOn, planWith, workdayOn } from './plans';

export const SEEDED = { seed: 2175, numRuns: 200 };

/** With clock changes at 02:00, at midnight and of half an hour, and the widest offsets. */
export const anyZone = fc.constantFrom(
  'Asia/Shanghai',
  'America/New_York',
  'Europe/London',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

// Public holidays, the end of the bundled data, and the clock changes of the zones above.
const EVENTFUL_DATES = [
  '2027-02-03',
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-11-04',
  '2028-01-01',
];

export const anyDate = fc
  .tuple(fc.constantFrom(...EVENTFUL_DATES), fc.integer({ min: -4, max: 4 }))
  .map(([date, offset]) => addDays(date, offset));

export const anyInstant = fc
  .tuple(anyDate, fc.nat(SECONDS_PER_DAY))
  .map(([date, second]) => toEpochDay(date) * SECONDS_PER_DAY + second);

const anyTime = fc.nat(47).map((halfHours) => toClockTime(halfHours * 30));
const seldom = fc.nat(3).map((number) => number === 3);
const anySegment = fc.record({ start: anyTime, end: anyTime, isLunch: seldom, nextDay: seldom });

/** Unchecked, so they overlap freely: the engine has to read what the editor would refuse. */
export const anySegments = fc.array(anySegment, { maxLength: 4 });

const anyOverride = anyDate.chain((date) =>
  fc.oneof(
    fc.constant(holidayOn(date)),
    fc.option(fc.nat(6)).map((useWeekday) => workdayOn(date, { useWeekday })),
    fc
      .array(anySegment, { minLength: 1, maxLength: 6 })
      .map((segments) => workdayOn(date, { segments })),
  ),
);

const anyBasis = fc.constantFrom('standard', 'schedule');

/** A week or a rotation, whose anchor falls after the date under test about half of the time. */
export const anyPlan = fc
  .record({
    pay: fc.oneof(
      fc.record({ mode: fc.constant('monthly'), amountFen: fc.integer({ min: 100, max: 1e9 }) }),
      fc.record({ mode: fc.constant('hourly'), amountFen: fc.integer({ min: 1, max: 1e7 }) }),
    ),
    kind: fc.constantFrom('week', 'rotation'),
    week: fc.array(anySegments, { minLength: 7, maxLength: 7 }),
    rotation: fc.record({
      anchor: anyDate,
      days: fc.array(anySegments, { minLength: 2, maxLength: 84 }),
    }),
    bases: fc.record({ week: anyBasis, rotation: anyBasis }),
    publicHolidays: fc.boolean(),
    overrides: fc.array(anyOverride, { maxLength: 12 }),
  })
  .map(planWith);
