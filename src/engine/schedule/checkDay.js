import {
  byStart,
  fromRange,
  isPaid,
  lengthOf,
  rangesOf,
  SECOND_MIDNIGHT,
  toRange,
} from './segments';

export const MAX_SEGMENTS = 6;

/**
 * Turns an edited day into `{ segments }` fit to store, or into a `{ problem }` whose `culprits`
 * are the segments at fault. Equal times pass only on a segment marked `isFullDay`.
 */
export function checkDay(segments) {
  const refuse = (code, ...culprits) => ({ problem: { code, culprits } });

  const empty = segments.find(hasNoLength);
  if (empty) return refuse('noLength', empty);

  if (segments.length > 0 && segments.every((segment) => segment.nextDay)) {
    return refuse('startsNextDay', segments[0]);
  }

  const endless = segments.find((segment) => toRange(segment).to > SECOND_MIDNIGHT);
  if (endless) return refuse('pastSecondMidnight', endless);

  const clashing = pairsOf(segments).find((pair) => clash(...pair.map(toRange)));
  if (clashing) return refuse('overlap', ...clashing);

  const split = splitAroundLunches(segments);
  return split.length > MAX_SEGMENTS ? refuse('tooManySegments') : { segments: split };
}

export const hasNoLength = ({ start, end, isFullDay }) => start === end && !isFullDay;

/** The same day in clock order, each work segment cut around the lunches inside it. */
export function splitAroundLunches(segments) {
  const ranges = rangesOf(segments);
  const lunches = ranges.filter((range) => range.isLunch);
  const work = lunches.reduce(cutOut, ranges.filter(isPaid));
  return [...work, ...lunches].sort(byStart).map(fromRange);
}

const cutOut = (workRanges, lunch) =>
  workRanges
    .flatMap((work) =>
      splits(lunch, work)
        ? [
            { ...work, to: lunch.from },
            { ...work, from: lunch.to },
          ]
        : [work],
    )
    .filter((piece) => lengthOf(piece) > 0);

const splits = (lunch, work) =>
  lunch.isLunch &&
  isPaid(work) &&
  work.from <= lunch.from &&
  lunch.to <= work.to &&
  lengthOf(lunch) < lengthOf(work);

const clash = (a, b) => a.from < b.to && b.from < a.to && !splits(a, b) && !splits(b, a);

const pairsOf = (items) =>
  items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
