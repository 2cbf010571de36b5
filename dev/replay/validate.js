import { z } from 'zod';

const date = z.iso.date('Expected a date in YYYY-MM-DD format');
const time = z.iso.time({ precision: -1, error: 'Expected a time in HH:mm format' });

const segments = z.array(
  z.object({
    start: time,
    end: time,
    isLunch: z.boolean().nullish(),
    nextDay: z.boolean().nullish(),
  }),
);

const override = z.object({
  date,
  type: z.enum(['holiday', 'workday']),
  useWeekday: z.int().min(0).max(6).nullish(),
  segments: segments.nullish(),
});

const plan = z.object({
  pay: z.object({
    mode: z.enum(['monthly', 'hourly']),
    amount: z.coerce.number().positive(),
    basis: z.enum(['standard', 'schedule']).nullish(),
  }),
  week: z.array(segments).length(7),
  rotation: z.object({ anchor: date, days: z.array(segments).min(1) }).nullish(),
  overrides: z.array(override).optional(),
  publicHolidays: z.boolean().nullish(),
});

const caseList = z.array(z.object({ zone: z.string(), plan, checks: z.array(z.object({})) }));

/** Throws an error that lists the path of each invalid value in `cases`. */
export function validateCases(cases) {
  const { error } = caseList.safeParse(cases);
  if (error) throw new Error(z.prettifyError(error));
}
