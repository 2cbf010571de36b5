import { checkDay } from 'engine/schedule/checkDay';
import {
  addSegment,
  changeSegment,
  draftOf,
  mayStartNextDay,
  removeSegment,
} from 'engine/schedule/dayDraft';

import { hours } from '../support/plans';

/** The draft after adding each segment and setting its times and lunch flag, as a user would. */
const entered = (...written) =>
  hours(...written).reduce((draft, { start, end, isLunch }) => {
    const longer = addSegment(draft);
    return changeSegment(longer, longer.at(-1).id, { start, end, isLunch });
  }, []);

test.each([
  [
    'a lunch inside work splits it',
    ['09:00-18:00', '12:00-13:00 lunch'],
    ['09:00-12:00', '12:00-13:00 lunch', '13:00-18:00'],
  ],
  [
    'a lunch at the start of work shortens it',
    ['09:00-18:00', '09:00-10:00 lunch'],
    ['09:00-10:00 lunch', '10:00-18:00'],
  ],
  [
    'segments are put in clock order',
    ['13:00-18:00', '09:00-13:00'],
    ['09:00-13:00', '13:00-18:00'],
  ],
  [
    'a break inside a night shift is +1',
    ['22:00-06:00', '02:00-02:30 lunch'],
    ['22:00-02:00', '02:00-02:30 lunch +1', '02:30-06:00 +1'],
  ],
  [
    'so is one entered first',
    ['02:00-02:30 lunch', '22:00-06:00'],
    ['22:00-02:00', '02:00-02:30 lunch +1', '02:30-06:00 +1'],
  ],
  [
    'a break across midnight is not',
    ['22:00-06:00', '23:30-00:30 lunch'],
    ['22:00-23:30', '23:30-00:30 lunch', '00:30-06:00 +1'],
  ],
  [
    'work that follows midnight is +1',
    ['18:00-00:00', '01:00-04:00'],
    ['18:00-00:00', '01:00-04:00 +1'],
  ],
  [
    'a morning listed before a night stays put',
    ['07:00-09:00', '22:00-02:00'],
    ['07:00-09:00', '22:00-02:00'],
  ],
  [
    'so does an afternoon added between them',
    ['07:00-09:00', '22:00-02:00', '13:00-15:00'],
    ['07:00-09:00', '13:00-15:00', '22:00-02:00'],
  ],
])('%s', (_, typed, saved) => {
  expect(checkDay(entered(...typed))).toEqual({ segments: hours(...saved) });
});

test.each([
  ['overlap', ['09:00-13:00', '12:00-18:00']],
  ['overlap', ['09:00-12:30', '12:00-13:00 lunch']],
  ['overlap', ['09:00-12:00', '09:00-12:00 lunch']],
  ['overlap', ['09:00-18:00', '12:00-13:00 lunch', '12:30-13:30 lunch']],
  ['overlap', ['22:00-06:00', '05:00-07:00 +1']],
  ['noLength', ['08:00-08:00']],
  ['startsNextDay', ['01:00-02:00 +1']],
  ['pastSecondMidnight', ['22:00-06:00', '23:00-01:00 +1']],
  [
    'tooManySegments',
    ['08:00-20:00', '10:00-10:30 lunch', '12:00-13:00 lunch', '16:00-16:30 lunch'],
  ],
])('%s is the problem with %j', (code, written) => {
  expect(checkDay(hours(...written)).problem.code).toBe(code);
});

test('equal times pass once they are called a 24-hour shift, which can have breaks on both days', () => {
  const draft = changeSegment(entered('08:00-08:00', '12:00-13:00 lunch', '02:00-03:00 lunch'), 0, {
    isFullDay: true,
  });
  expect(checkDay(draft).segments).toEqual(
    hours(
      '08:00-12:00',
      '12:00-13:00 lunch',
      '13:00-02:00',
      '02:00-03:00 lunch +1',
      '03:00-08:00 +1',
    ),
  );
});

test('the user’s own choice of +1 outlasts later edits', () => {
  const chosen = changeSegment(entered('22:00-06:00', '14:00-18:00'), 1, { chosenNextDay: false });
  expect(checkDay(changeSegment(chosen, 1, { end: '17:00' })).segments).toEqual(
    hours('14:00-17:00', '22:00-06:00'),
  );
});

test('a segment left first is no longer +1', () => {
  const draft = removeSegment(draftOf(hours('22:00-02:00', '03:00-06:00 +1')), 0);
  expect(checkDay(draft).segments).toEqual(hours('03:00-06:00'));
});

test('+1 is offered after a gap across midnight, and never on an office day', () => {
  expect(mayStartNextDay(entered('18:00-23:30', '00:30-04:00'), 1)).toBe(true);
  expect(mayStartNextDay(entered('09:00-12:00', '13:00-18:00'), 1)).toBe(false);
});
