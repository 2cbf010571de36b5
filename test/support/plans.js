import { DEFAULT_SCHEDULE, planOf } from 'engine/schedule/plan';
import { createSegment } from 'engine/schedule/segments';

/** ¥1,000 a day. */
export const SALARY = { mode: 'monthly', amountFen: 21_750_00 };

export const hourly = (yuan) => ({ mode: 'hourly', amountFen: yuan * 100 });

/** '2027-01-11 10:00' in Shanghai, as an ISO string. */
export const inShanghai = (time) => `${time.replace(' ', 'T')}+08:00`;

export const instantOf = (time) => Date.parse(inShanghai(time)) / 1000;

/** Segments written as '22:00-02:00' or '02:00-02:30 lunch +1'. */
export const hours = (...written) =>
  written.map((text) =>
    createSegment(text.slice(0, 5), text.slice(6, 11), {
      isLunch: text.includes('lunch'),
      nextDay: text.includes('+1'),
    }),
  );

export const weekOf = (days) =>
  ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'].map((name) => days[name] ?? []);

export const holidayOn = (date) => ({ date, type: 'holiday', useWeekday: null, segments: null });

export const workdayOn = (date, details) => ({ ...holidayOn(date), type: 'workday', ...details });

export const planWith = ({ pay = SALARY, overrides = [], ...schedule } = {}) =>
  planOf({
    pay,
    schedule: { ...DEFAULT_SCHEDULE, ...schedule },
    overrides: new Map(overrides.map((override) => [override.date, override])),
  });
