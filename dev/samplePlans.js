import { DEFAULT_SCHEDULE } from 'engine/schedule/plan';
import { createSegment } from 'engine/schedule/segments';

const onWeekdays = (segments) => ({
  ...DEFAULT_SCHEDULE,
  week: DEFAULT_SCHEDULE.week.map((day) => (day.length > 0 ? segments : day)),
});

const SALARY = { mode: 'monthly', amountFen: 21_750_00 };

/** Each comes with a local time at which it is being worked, so that it ticks on any day. */
export const SAMPLE_PLANS = [
  {
    name: 'Office',
    now: '2027-01-07T13:59:45',
    pay: SALARY,
    schedule: { ...DEFAULT_SCHEDULE, publicHolidays: true },
  },
  {
    name: 'Split shift',
    now: '2027-01-07T10:20:00',
    pay: { mode: 'hourly', amountFen: 45_00 },
    schedule: onWeekdays([
      createSegment('08:00', '11:00'),
      createSegment('13:00', '16:00'),
      createSegment('19:00', '21:00'),
    ]),
  },
  {
    name: 'Night shift',
    now: '2027-01-09T03:00:00',
    pay: SALARY,
    schedule: onWeekdays([
      createSegment('22:00', '02:00'),
      createSegment('02:00', '02:30', { isLunch: true, nextDay: true }),
      createSegment('02:30', '06:00', { nextDay: true }),
    ]),
  },
];
