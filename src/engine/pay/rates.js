import { patternOf, workDaysOf } from '../schedule/pattern';
import { SECONDS_PER_HOUR } from '../time/clockTimes';
import { fromFen, scale, ZERO } from './money';

/** In yuan. */
export const PAY_RANGES = {
  monthly: { min: 1, max: 10_000_000 },
  hourly: { min: 0.01, max: 100_000 },
};

const UNPAID = { daily: ZERO, hourly: ZERO, perSecond: ZERO };

// 21.75 and 30.45 days a month, as whole numbers so that dividing by them stays exact.
const STANDARD_MONTH = { days: 2175, months: 100 };
const CALENDAR_MONTH = { days: 3045, months: 100 };

/** The paid days in a month under the plan's basis, as `days` in so many `months`. */
export function paidDaysOf(plan) {
  if (plan.basis !== 'schedule') return STANDARD_MONTH;

  const pattern = patternOf(plan);
  const days = CALENDAR_MONTH.days * workDaysOf(pattern).length;
  return days > 0 ? { days, months: CALENDAR_MONTH.months * pattern.days.length } : STANDARD_MONTH;
}

/** What a date with so many paid seconds earns in all, in an hour and in a second. */
export function ratesFor(plan, paidSeconds) {
  if (!plan.pay || paidSeconds === 0) return UNPAID;

  const daily =
    plan.pay.mode === 'hourly'
      ? scale(fromFen(plan.pay.amountFen), paidSeconds, SECONDS_PER_HOUR)
      : dailySalary(plan);
  const perSecond = scale(daily, 1, paidSeconds);
  return { daily, hourly: scale(perSecond, SECONDS_PER_HOUR), perSecond };
}

export function dailySalary(plan) {
  const { days, months } = paidDaysOf(plan);
  return scale(fromFen(plan.pay.amountFen), months, days);
}
