// snapshot.test.js compares far more cases with the engine. This compares with the rendered screen.

import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { setOverride } from 'context/changes';
import { toStopwatch } from 'engine/time/clockTimes';
import { wordsIn } from 'locales';
import { TIMELINE_SECONDS } from 'widgets/snapshot';

import { createTestClock } from '../../standIns/clock';
import { anyInstant, anyPlan, anyZone, SEEDED } from '../../support/arbitraries';
import { launch, step } from '../../support/launch';
import { findEntry } from '../fixtures';

const { labels } = wordsIn('en');

const toIsoString = (epoch) => new Date(epoch * 1000).toISOString();

const launchWithPlan = ({ pay, basis, overrides, ...schedule }, clock) =>
  launch({
    clock,
    pay,
    schedule: {
      ...schedule,
      kind: schedule.rotation ? 'rotation' : 'week',
      bases: { week: basis, rotation: basis },
    },
    settings: { animations: false },
    changes: [...overrides.values()].map((override) => setOverride(override)),
  });

function expectHomeToMatchEntry({ message, stateLabel, rate, countdown }, now) {
  expect(screen.getAllByText(message ?? rate)).not.toHaveLength(0);
  if (message) return;
  expect(screen.getByTestId('work-state')).toHaveTextContent(stateLabel);
  // Home splits off whole days before a start, and not before an end.
  const seconds = countdown.targetEpoch - now;
  expect(screen.getByTestId('countdown')).toHaveTextContent(
    new RegExp(`^(${labels.wait(seconds)}|${toStopwatch(seconds)})$`),
  );
}

test('the snapshot written at launch agrees with Home for 14 days', () => {
  const anyOffsets = fc.array(fc.nat(TIMELINE_SECONDS).noBias(), { minLength: 6, maxLength: 6 });
  return fc.assert(
    fc.asyncProperty(
      anyPlan,
      anyZone,
      anyInstant,
      anyOffsets,
      async (plan, zone, start, offsets) => {
        const app = await launchWithPlan(plan, createTestClock(toIsoString(start), zone));
        await step(jest.runOnlyPendingTimers);
        const snapshot = JSON.parse(app.storeSnapshot.mock.lastCall[0]);

        for (const now of offsets.map((offset) => start + offset)) {
          await step(() => app.clock.setTime(toIsoString(now)));
          expectHomeToMatchEntry(findEntry(snapshot, now), now);
        }
        screen.unmount();
      },
    ),
    { ...SEEDED, numRuns: 12, endOnFailure: true },
  );
});
