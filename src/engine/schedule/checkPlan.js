// A problem is { code }. A collision adds its `earlier` and `later` day, each with the `time` at
// fault and either its `date` or its `kind` of pattern and `position`.

import { MINUTES_PER_DAY, toClockTime } from '../time/clockTimes';
import { addDays } from '../time/dates';
import { lookUp } from './lookup';
import { kindOf, patternOf } from './pattern';
import { MAX_OVERRIDES } from './plan';
import { extentOf, haveSameHours } from './segments';

/** The problem with changing a plan from `before` to `after` on the work date `today`, or null. */
export function checkPlan(before, after, today) {
  if (after.overrides.size > MAX_OVERRIDES) return { code: 'tooManyOverrides', max: MAX_OVERRIDES };
  return checkPattern(kindOf(after), patternOf(after).days) ?? checkOverrides(before, after, today);
}

export function checkPattern(kind, days) {
  const named = days.map((segments, position) => ({ kind, position, segments }));
  const neighbours = named.map((day, index) => [day, named[(index + 1) % named.length]]);
  return toProblem(neighbours.find(collide));
}

export const isEmptyWorkday = ({ type, segments }) => type === 'workday' && segments.length === 0;

function checkOverrides(before, after, today) {
  const dayOn = (date) => ({ date, ...lookUp(after, date) });
  const isEdited = (date) => after.overrides.get(date) !== before.overrides.get(date);
  const isPastOverride = (date) => after.overrides.has(date) && date < today && !isEdited(date);
  // Deleting is never refused and can leave a collision behind, which must not block other edits.
  const isChanged = ({ date, segments }) => !haveSameHours(lookUp(before, date).segments, segments);

  const dates = [...after.overrides.keys()].filter((date) => !isPastOverride(date));
  if (dates.filter(isEdited).map(dayOn).some(isEmptyWorkday)) return { code: 'emptyWorkday' };

  const neighbours = [...new Set(dates.flatMap((date) => [addDays(date, -1), date]))]
    .map((date) => [date, addDays(date, 1)])
    .filter((pair) => !pair.some(isPastOverride))
    .map((pair) => pair.map(dayOn));
  return toProblem(neighbours.find((pair) => collide(pair) && pair.some(isChanged)));
}

const collide = ([earlier, later]) =>
  extentOf(earlier.segments).to - MINUTES_PER_DAY > extentOf(later.segments).from;

function toProblem(pair) {
  if (!pair) return null;

  const describe = ({ date, kind, position, segments }, edge) => ({
    ...(date ? { date } : { kind, position }),
    time: toClockTime(extentOf(segments)[edge]),
  });
  return { code: 'collision', earlier: describe(pair[0], 'to'), later: describe(pair[1], 'from') };
}
