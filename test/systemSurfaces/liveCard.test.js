import { setOverride, setSettings } from 'context/changes';
import { createLiveCardController } from 'context/systemSurfaces/liveCardController';

import { createTestLiveCard } from '../standIns/liveCard';
import { holidayOn, hourly, inShanghai, instantOf, planWith } from '../support/plans';
import { createCardContent, createSources, flushPromises } from './fixtures';

let app;
let liveCard;
let stopController;

async function runAndFlush(action) {
  await action();
  await flushPromises();
}

const tickClock = () => runAndFlush(app.clock.tick);
const setTime = (time) => runAndFlush(() => app.clock.setTime(inShanghai(`2027-01-11 ${time}`)));
const setForeground = (value) => runAndFlush(() => app.appState.setForeground(value));
const commitChange = (change) => runAndFlush(() => app.store.commit(change));
const maskAmounts = () => runAndFlush(() => app.store.setState({ isMasked: true }));

const launchApp = () =>
  runAndFlush(() => {
    stopController = createLiveCardController(liveCard, app).start();
  });

beforeEach(async () => {
  app = await createSources({ liveEnabled: true });
  liveCard = createTestLiveCard();
});

describe('on launch', () => {
  test('a card starts during work', async () => {
    await launchApp();
    expect(liveCard.cards).toMatchObject([
      {
        stateLabel: 'Working',
        amount: '¥125.00',
        asOf: undefined,
        countdown: { targetEpoch: instantOf('2027-01-11 18:00') },
      },
    ]);
  });

  test.each(['08:59:59', '12:30', '18:00'])('no card starts at %s', async (time) => {
    await setTime(time);
    await launchApp();
    expect(liveCard.start).not.toHaveBeenCalled();
  });

  test('no card starts without the permission', async () => {
    liveCard.permission = 'denied';
    await launchApp();
    expect(liveCard.start).not.toHaveBeenCalled();
  });

  test('the cards of a previous process are replaced', async () => {
    liveCard.cards = [{ amount: '¥1.00' }, { amount: '¥2.00' }];
    await launchApp();
    expect(liveCard.cards).toMatchObject([{ amount: '¥125.00' }]);
  });
});

test('a card starts when work begins', async () => {
  await setTime('08:59:59');
  await launchApp();
  await tickClock();
  expect(liveCard.cards).toMatchObject([{ amount: '¥0.00' }]);
});

test('a tick makes no call while the card is off', async () => {
  await commitChange(setSettings({ liveEnabled: false }));
  await launchApp();
  jest.clearAllMocks();
  await tickClock();
  for (const method of ['getPermission', 'start', 'update', 'end']) {
    expect(liveCard[method]).not.toHaveBeenCalled();
  }
});

test('a masked card does not depend on the pay', () => {
  const createMasked = (pay) =>
    createCardContent('2027-01-11 10:00', { plan: planWith({ pay }), isMasked: true });
  expect(createMasked(hourly(20))).toEqual(createMasked(hourly(900)));
});

describe('a running card', () => {
  beforeEach(launchApp);

  test('updates on a tick', async () => {
    await tickClock();
    expect(liveCard.cards).toMatchObject([{ amount: '¥125.03' }]);
  });

  test('stays through a break', async () => {
    await setTime('12:00');
    expect(liveCard.cards).toMatchObject([{ stateLabel: 'Lunch break', amount: '¥375.00' }]);
  });

  test('does not update while its text is unchanged', async () => {
    await setTime('12:00');
    await tickClock();
    await tickClock();
    expect(liveCard.update).toHaveBeenCalledTimes(1);
  });

  test('updates at most once a second', async () => {
    await tickClock();
    await maskAmounts();
    expect(liveCard.update).toHaveBeenCalledTimes(1);
    await tickClock();
    expect(liveCard.cards).toMatchObject([{ amount: '¥ ••••' }]);
  });

  test('updates once more on leaving, within the same second', async () => {
    await maskAmounts();
    await setForeground(false);
    expect(liveCard.cards).toMatchObject([{ amount: '¥ ••••' }]);
  });

  test('freezes in the background with the time of leaving', async () => {
    await setForeground(false);
    await setTime('12:30');
    expect(liveCard.cards).toMatchObject([
      { stateLabel: 'Working', amount: '¥125.00', asOf: 'as of 10:00' },
    ]);
  });

  test.each(['11:00', '12:30'])('is replaced on a return at %s', async (time) => {
    await setForeground(false);
    await setTime(time);
    await setForeground(true);
    expect(liveCard.start).toHaveBeenCalledTimes(2);
    expect(liveCard.cards).toMatchObject([{ asOf: undefined }]);
  });

  test.each([
    ['the day ends', () => setTime('18:00')],
    ['the setting is turned off', () => commitChange(setSettings({ liveEnabled: false }))],
    ['the date becomes a holiday', () => commitChange(setOverride(holidayOn('2027-01-11')))],
    ['the data is reset', () => runAndFlush(app.store.reset)],
    ['the app unmounts', () => runAndFlush(stopController)],
  ])('ends when %s', async (_, applyChange) => {
    await applyChange();
    expect(liveCard.cards).toEqual([]);
  });

  describe('after a failed update', () => {
    beforeEach(async () => {
      liveCard.update.mockRejectedValueOnce(new Error('Activity not found'));
      await tickClock();
    });

    test('ends, and is not retried on a tick', async () => {
      await tickClock();
      expect(liveCard.cards).toEqual([]);
    });

    test('starts again on the next foreground', async () => {
      await setForeground(false);
      await setForeground(true);
      expect(liveCard.cards).toHaveLength(1);
    });
  });
});
