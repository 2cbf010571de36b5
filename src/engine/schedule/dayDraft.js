// A day while it is being edited: its segments in the order listed, each with an `id`.
// `nextDay` follows from the times unless the user has set it, which `chosenNextDay` records.

import { MINUTES_PER_DAY } from '../time/clockTimes';
import { createSegment, extentOf, fromRange, toRange } from './segments';

const FIRST_SEGMENT = createSegment('09:00', '18:00');
const ADDED_MINUTES = 60;

export const draftOf = (segments) =>
  segments.map((segment, id) => ({
    ...segment,
    id,
    isFullDay: segment.start === segment.end,
    chosenNextDay: segment.nextDay === guessNextDay(segments, id) ? null : segment.nextDay,
  }));

export function addSegment(draft) {
  if (draft.length === 0) return draftOf([FIRST_SEGMENT]);

  const { to: lastEnd } = extentOf(draft);
  const id = Math.max(...draft.map((segment) => segment.id)) + 1;
  return settle([...draft, { ...fromRange({ from: lastEnd, to: lastEnd + ADDED_MINUTES }), id }]);
}

export const changeSegment = (draft, id, change) =>
  settle(draft.map((segment) => (segment.id === id ? { ...segment, ...change } : segment)));

export const removeSegment = (draft, id) => settle(draft.filter((segment) => segment.id !== id));

/** Whether "+1" is worth offering on a segment. On a plain office day it never is. */
export const mayStartNextDay = (draft, index) =>
  draft[index].nextDay ||
  draft.slice(0, index).some((above) => reachesMidnight(above) || draft[index].start < above.start);

const settle = (draft) =>
  draft.map((segment, index) => ({
    ...segment,
    nextDay: draft.length > 1 && (segment.chosenNextDay ?? guessNextDay(draft, index)),
  }));

const rangeToday = (segment) => toRange({ ...segment, nextDay: false });

const reachesMidnight = (segment) => rangeToday(segment).to >= MINUTES_PER_DAY;

function guessNextDay(segments, index) {
  const segment = segments[index];
  if (reachesMidnight(segment)) return false;

  const endTomorrow = rangeToday(segment).to + MINUTES_PER_DAY;
  const isNightBreak =
    segment.isLunch && segments.some((other) => endTomorrow <= rangeToday(other).to);
  const followsNight =
    segments.slice(0, index).some(reachesMidnight) && segment.start <= segments[0].start;
  return isNightBreak || followsNight;
}
