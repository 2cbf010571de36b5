import { ratesFor } from '../pay/rates';
import { lookUp } from '../schedule/lookup';
import { isPaid, lengthOf, rangesOf, SECOND_MIDNIGHT } from '../schedule/segments';
import { sumOf } from '../sum';
import { addDays } from '../time/dates';
import { instantAt } from '../time/zones';

/**
 * A work date laid out in real time. It has what `lookUp` gives, the segments as `spans` of epoch
 * seconds from `start` to `end` (both null on a rest day), and its pay.
 */
export function resolveDay(plan, date, zone) {
  const yesterday = addDays(date, -1);
  const lastNight = withoutOverlap(toSpans(lookUp(plan, yesterday).segments, yesterday, zone));
  const freeFrom = lastNight.at(-1)?.to ?? -Infinity;

  const entry = lookUp(plan, date);
  const planned = toSpans(entry.segments, date, zone);
  const spans = withoutOverlap(planned, freeFrom);
  const paidSeconds = sumOf(spans.filter(isPaid), lengthOf);

  return {
    ...entry,
    date,
    spans,
    start: spans[0]?.from ?? null,
    end: spans.at(-1)?.to ?? null,
    isCutShort: planned.some((span) => span.from < freeFrom),
    paidSeconds,
    rates: ratesFor(plan, paidSeconds),
  };
}

export const hasHours = (day) => day.spans.length > 0;

export const isPaidDay = (day) => day.paidSeconds > 0;

export const covers = ({ from, to }, instant) => from <= instant && instant < to;

export function stateAt(day, now) {
  if (!hasHours(day)) return 'rest';
  if (now < day.start || now >= day.end) return 'off';
  return day.spans.some((span) => isPaid(span) && covers(span, now)) ? 'working' : 'lunch';
}

const toSpans = (segments, date, zone) =>
  rangesOf(segments).map(({ from, to, isLunch }) => ({
    from: instantAt(date, from, zone),
    to: instantAt(date, Math.min(to, SECOND_MIDNIGHT), zone),
    isLunch,
  }));

/** No second is paid twice: a span waits for the one before, and is dropped if nothing is left. */
function withoutOverlap(spans, freeFrom = -Infinity) {
  const kept = [];
  for (const span of spans) {
    const from = Math.max(span.from, kept.at(-1)?.to ?? freeFrom);
    if (from < span.to) kept.push({ ...span, from });
  }
  return kept;
}
