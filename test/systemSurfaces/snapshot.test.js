import fc from 'fast-check';

import { moneyText } from 'engine/pay/moneyText';
import { SECONDS_PER_DAY } from 'engine/time/dates';
import { createCalendar } from 'engine/work/calendar';
import { buildSnapshot } from 'widgets/snapshot';

import { anyInstant, anyPlan, anyZone, SEEDED } from '../support/arbitraries';
import { hourly, hours, instantOf, planWith, weekOf, workdayOn } from '../support/plans';
import { createInputs, createSnapshot, findEntry } from './fixtures';

const MONDAY_MORNING = '2027-01-11 10:00';
const FOURTEEN_DAYS = 14 * SECONDS_PER_DAY;

test('a snapshot has the five fields of the specification', () => {
  const { timeline, ...fields } = createSnapshot(MONDAY_MORNING);
  expect(fields).toEqual({
    perSecond: 0.0347,
    segmentsToday: [
      { startEpoch: instantOf('2027-01-11 09:00'), endEpoch: instantOf('2027-01-11 12:00') },
      { startEpoch: instantOf('2027-01-11 13:00'), endEpoch: instantOf('2027-01-11 18:00') },
    ],
    state: 'working',
    privacy: false,
    writtenAt: instantOf(MONDAY_MORNING),
  });
});

test.each([
  ['2027-01-11 11:59', 'Working', '2027-01-11 18:00', 'until off work · 18:00'],
  ['2027-01-11 12:00', 'Lunch break', '2027-01-11 18:00', 'until off work · 18:00'],
  ['2027-01-11 18:00', 'Off work', '2027-01-12 09:00', 'until work · Tomorrow, 09:00'],
  ['2027-01-12 00:00', 'Off work', '2027-01-12 09:00', 'until work · Today, 09:00'],
  ['2027-01-23 10:00', 'Rest day', '2027-01-25 09:00', 'until work · Mon 25 Jan, 09:00'],
])('the entry at %s is "%s" and counts down to %s', (time, stateLabel, target, caption) => {
  expect(findEntry(createSnapshot(MONDAY_MORNING), instantOf(time))).toMatchObject({
    stateLabel,
    rate: '¥0.0347',
    countdown: { targetEpoch: instantOf(target), caption },
  });
});

test('a rest day has the next work day’s rate, labelled so', () => {
  const overrides = [workdayOn('2027-01-18', { segments: hours('09:00-13:00') })];
  const { timeline } = createSnapshot('2027-01-17 10:00', { plan: planWith({ overrides }) });
  expect(timeline[0]).toMatchObject({ rate: '¥0.0694', rateNote: 'Next work day' });
});

test('a night shift is still working after midnight', () => {
  const plan = planWith({ week: weekOf({ fri: hours('22:00-06:00') }) });
  const snapshot = createSnapshot(MONDAY_MORNING, { plan });
  expect(findEntry(snapshot, instantOf('2027-01-16 02:00'))).toMatchObject({
    state: 'working',
    countdown: { targetEpoch: instantOf('2027-01-16 06:00') },
  });
});

test('entries are in the app’s language', () => {
  expect(createSnapshot(MONDAY_MORNING, { language: 'zh' }).timeline[0]).toMatchObject({
    stateLabel: '上班中',
    rateCaption: '每秒',
    countdown: { caption: '距下班 · 18:00' },
  });
});

test('the last entry, after 14 days, says to open the app', () => {
  expect(createSnapshot(MONDAY_MORNING).timeline.at(-1)).toEqual({
    startEpoch: instantOf('2027-01-25 12:00'),
    message: 'Open the app to refresh',
  });
});

test('without pay the only entry is the placeholder', () => {
  expect(createSnapshot(MONDAY_MORNING, { calendar: null }).timeline).toEqual([
    { startEpoch: instantOf(MONDAY_MORNING), message: 'Open the app to set pay' },
  ]);
});

test('an empty schedule has the same message as Home', () => {
  const { timeline } = createSnapshot(MONDAY_MORNING, { plan: planWith({ week: weekOf({}) }) });
  expect(timeline[0].message).toBe('No work in the coming year');
});

test('six segments on every day stay under 200 entries', () => {
  const segments = hours(
    ...['01:00-03:00', '04:00-06:00', '08:00-10:00', '12:00-14:00', '16:00-18:00', '20:00-22:00'],
  );
  const plan = planWith({ week: Array(7).fill(segments) });
  expect(createSnapshot(MONDAY_MORNING, { plan }).timeline).toHaveLength(184);
});

describe('for any plan, zone and time of writing', () => {
  const anyCase = fc.record({ plan: anyPlan, zone: anyZone, writtenAt: anyInstant });
  const anyOffsets = fc.array(fc.nat(FOURTEEN_DAYS).noBias(), { minLength: 30, maxLength: 30 });

  function expectEntryToMatchPhase(entry, phase) {
    expect(entry.countdown?.targetEpoch ?? null).toBe(phase.countdownTo);
    if (phase.countdownTo === null) return;
    expect(entry.state).toBe(phase.state);
    const { perSecond } = (phase.rateDay ?? phase.day).rates;
    expect(entry.rate).toBe(moneyText(perSecond, { kind: 'rate' }));
  }

  test('the entry for an instant in the next 14 days agrees with Home’s phase', () => {
    const coveredRules = new Set();

    fc.assert(
      fc.property(anyCase, anyOffsets, ({ plan, zone, writtenAt }, offsets) => {
        const snapshot = buildSnapshot(createInputs({ plan, zone }), writtenAt);
        const boundaries = snapshot.timeline
          .slice(1, -1)
          .flatMap(({ startEpoch }) => [startEpoch - 1, startEpoch]);
        const instants = [0, FOURTEEN_DAYS, ...offsets].map((offset) => writtenAt + offset);

        for (const now of [...instants, ...boundaries]) {
          // A new calendar, as if the app had been launched at `now`.
          const phase = createCalendar(plan, zone).phaseAt(now);
          expectEntryToMatchPhase(findEntry(snapshot, now), phase);
          coveredRules.add(getRuleName(plan, phase.day));
        }
      }),
      SEEDED,
    );

    expect(coveredRules).toEqual(
      new Set(['week', 'rotation', 'before anchor', 'public', 'override', 'own hours']),
    );
  });

  test('a masked snapshot does not depend on the pay', () => {
    fc.assert(
      fc.property(anyCase, ({ plan, zone, writtenAt }) => {
        const buildMasked = (pay) =>
          buildSnapshot(createInputs({ plan: { ...plan, pay }, zone, isMasked: true }), writtenAt);
        expect(buildMasked(plan.pay)).toEqual(buildMasked(hourly(77)));
      }),
      SEEDED,
    );
  });

  test('a snapshot contains no null, which iOS cannot store', () => {
    fc.assert(
      fc.property(anyCase, fc.boolean(), ({ writtenAt, ...options }, isMasked) => {
        const snapshot = buildSnapshot(createInputs({ ...options, isMasked }), writtenAt);
        expect(JSON.stringify(snapshot)).not.toContain('null');
      }),
      SEEDED,
    );
  });
});

/** Names the rule that gave `day` its segments. */
function getRuleName({ overrides, rotation }, day) {
  if (overrides.has(day.date)) return overrides.get(day.date).segments ? 'own hours' : 'override';
  if (day.source === 'public') return 'public';
  if (!rotation) return 'week';
  return day.date < rotation.anchor ? 'before anchor' : 'rotation';
}
