import fc from 'fast-check';

import { earnedAt } from 'engine/pay/earnings';
import { runningSlack, sharesBetween, totalOf } from 'engine/pay/slack';
import { checkDay } from 'engine/schedule/checkDay';
import { changeSegment, draftOf } from 'engine/schedule/dayDraft';
import { lookUp } from 'engine/schedule/lookup';
import { patternOf } from 'engine/schedule/pattern';
import { addDays, datesFrom, SECONDS_PER_DAY } from 'engine/time/dates';
import { createCalendar } from 'engine/work/calendar';

import { anyDate, anyInstant, anyPlan, anySegments, anyZone, SEEDED } from '../support/arbitraries';

const anyCalendar = fc.tuple(anyPlan, anyZone).map((parts) => createCalendar(...parts));
const anyWait = fc.nat(4 * SECONDS_PER_DAY);

const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);
const compare = (a, b) =>
  Math.sign(Number(a.numerator * b.denominator - b.numerator * a.denominator));

test('a work date’s earnings never fall', () => {
  holds(anyCalendar, anyInstant, fc.nat(20_000), (calendar, now, wait) => {
    const { day } = calendar.phaseAt(now);
    expect(compare(earnedAt(day, now + wait), earnedAt(day, now))).not.toBe(-1);
  });
});

test('the seconds that Home shows as working add up to exactly the daily figure', () => {
  holds(anyCalendar, anyDate, (calendar, date) => {
    const day = calendar.dayOn(date);
    fc.pre(day.start !== null);

    let worked = 0;
    for (let now = day.start - SECONDS_PER_DAY; now < day.end + SECONDS_PER_DAY;) {
      const phase = calendar.phaseAt(now);
      if (phase.state === 'working' && phase.day.date === date) worked += phase.to - now;
      now = phase.to;
    }
    expect(worked).toBe(day.paidSeconds);
    expect(compare(earnedAt(day, day.end), day.rates.daily)).toBe(0);
  });
});

test('no second is paid twice', () => {
  holds(anyCalendar, anyDate, (calendar, date) => {
    const edges = datesFrom(addDays(date, -4), 9)
      .flatMap((each) => calendar.dayOn(each).spans)
      .flatMap(({ from, to }) => [from, to]);
    expect(edges).toEqual([...edges].sort((a, b) => a - b));
  });
});

test('a phase is the same from its first second to its last', () => {
  const factsOf = ({ day, nextDay, rateDay, lastShift, ...rest }) => ({
    ...rest,
    dates: [day, nextDay, rateDay, lastShift].map((each) => each?.date),
  });
  holds(anyPlan, anyZone, anyInstant, (plan, zone, now) => {
    const freshlyAt = (instant) => factsOf(createCalendar(plan, zone).phaseAt(instant));
    const phase = freshlyAt(now);
    expect([freshlyAt(phase.from), freshlyAt(phase.to - 1)]).toEqual([phase, phase]);
  });
});

test('splitting a span of time changes none of its paid seconds', () => {
  holds(anyCalendar, anyInstant, anyWait, anyWait, (calendar, start, first, second) => {
    const paid = (from, to) => totalOf(sharesBetween(calendar, from, to)).paidSeconds;
    const [middle, end] = [start + first, start + first + second];
    expect(paid(start, middle) + paid(middle, end)).toBe(paid(start, end));
    expect(paid(start, end)).toBeLessThanOrEqual(end - start);
  });
});

test('a running slack timer shows what stopping it would store', () => {
  holds(anyCalendar, anyInstant, anyWait, (calendar, start, wait) => {
    const now = start + wait;
    const running = runningSlack(start, calendar, calendar.phaseAt(now));
    expect(totalOf(running.sharesAt(now))).toEqual(totalOf(sharesBetween(calendar, start, now)));
  });
});

test('a pattern repeats before its anchor as it does after', () => {
  holds(anyPlan, fc.nat(83), fc.integer({ min: -50, max: 50 }), (plan, index, cycles) => {
    const { anchor, days } = patternOf(plan);
    const position = index % days.length;
    const date = addDays(anchor, cycles * days.length + position);
    const patternOnly = { ...plan, overrides: new Map(), publicHolidays: false };
    expect(lookUp(patternOnly, date).segments).toBe(days[position]);
  });
});

test('a saved day opens and saves again unchanged', () => {
  holds(anySegments, (typed) => {
    const { segments } = checkDay(typed);
    fc.pre(segments !== undefined);
    expect(checkDay(changeSegment(draftOf(segments), 0, {}))).toEqual({ segments });
  });
});
