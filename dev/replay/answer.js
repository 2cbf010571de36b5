import { earnedAt, elapsedAt } from 'engine/pay/earnings';
import { FEN_PER_YUAN, fromFen, toDecimal } from 'engine/pay/money';
import { DECIMALS } from 'engine/pay/moneyText';
import { sharesBetween, totalOf } from 'engine/pay/slack';
import { createCalendar } from 'engine/work/calendar';

/** The case with every check's `expect` filled in by the engine. */
export function answerCase(example) {
  const calendar = createCalendar(toPlan(example.plan), example.zone);
  const checks = example.checks.map((check) => ({
    ...check,
    expect: 'at' in check ? answerMoment(calendar, check) : answerSpan(calendar, check),
  }));
  return { ...example, checks };
}

const toPlan = ({ pay, overrides = [], ...schedule }) => ({
  ...schedule,
  pay: { mode: pay.mode, amountFen: Math.round(pay.amount * FEN_PER_YUAN) },
  basis: pay.basis,
  overrides: new Map(overrides.map((override) => [override.date, override])),
});

function toInstant(text) {
  const ms = Date.parse(text);
  // Without an offset, Date would read the time in this computer's zone.
  if (Number.isNaN(ms) || !/:.*(Z|[+-]\d\d:?\d\d)$/.test(text)) {
    throw new Error(`"${text}" is not a time with an offset, such as 2027-01-11T10:00:00+08:00`);
  }
  return Math.floor(ms / 1000);
}

function answerMoment(calendar, { at }) {
  const now = toInstant(at);
  const { state, day, nextDay } = calendar.phaseAt(now);
  const earned = earnedAt(day, now);
  return {
    state,
    workDate: day.date,
    earned: toDecimal(earned, DECIMALS.earned(earned)),
    daily: toDecimal(day.rates.daily, 2),
    paidSeconds: day.paidSeconds,
    elapsedSeconds: elapsedAt(day, now),
    endsIn: day.end !== null && now < day.end ? day.end - now : null,
    startsIn: nextDay && nextDay.start - now,
  };
}

function answerSpan(calendar, { from, to }) {
  const total = totalOf(sharesBetween(calendar, toInstant(from), toInstant(to)));
  return { paidSeconds: total.paidSeconds, earned: toDecimal(fromFen(total.earnedFen), 2) };
}
