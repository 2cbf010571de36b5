import { createSegment } from './segments';

export const MAX_OVERRIDES = 10_000;

export const OFFICE_HOURS = [createSegment('09:00', '12:00'), createSegment('13:00', '18:00')];

/** A schedule keeps both patterns, each with its own pay basis. `kind` names the one in use. */
export const DEFAULT_SCHEDULE = {
  kind: 'week',
  week: [[], ...Array(5).fill(OFFICE_HOURS), []],
  rotation: null,
  bases: { week: 'standard', rotation: 'schedule' },
  publicHolidays: false,
};

/** Everything that decides a date's hours and pay. `overrides` is a Map by date. */
export const planOf = ({ pay, schedule, overrides }) => ({
  pay,
  basis: schedule.bases[schedule.kind],
  week: schedule.week,
  rotation: schedule.kind === 'rotation' ? schedule.rotation : null,
  publicHolidays: schedule.publicHolidays,
  overrides,
});

export const withBasis = (schedule, basis) => ({
  ...schedule,
  bases: { ...schedule.bases, [schedule.kind]: basis },
});

export const withOverride = (overrides, override) =>
  new Map(overrides).set(override.date, override);
