import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { startSlack, stopSlack } from 'context/changes';

import { changeMonthlyPay, runAccessibilityAction } from '../support/interactions';
import { launch, passSeconds, press, relaunch, setTime, step } from '../support/launch';
import { instantOf } from '../support/plans';

async function startTimerAt(time, options) {
  const services = await launch({ at: time, ...options });
  await press('Slack');
  await press('Start');
  return services;
}

/** Returns the changes that store `entryCount` stopped entries of ¥1 each. */
function createHistory(entryCount) {
  const startedAt = instantOf('2027-01-11 09:00');
  const shares = [{ workDate: '2027-01-11', paidSeconds: 30, earnedFen: 1_00 }];
  return Array.from({ length: entryCount }, (_, index) => [
    startSlack(startedAt),
    stopSlack({ id: index + 1, endedAt: startedAt + 30, shares }),
  ]).flat();
}

test('a running timer survives a restart and shows on Home', async () => {
  const services = await startTimerAt('2027-01-11 10:00');
  await setTime(services, '2027-01-11 10:12');
  await relaunch(services);
  expect(screen.getByText('Slacking for 0:12:00')).toBeOnTheScreen();
  expect(screen.getByText('¥25.00 so far')).toBeOnTheScreen();
});

describe('a timer left open over a weekend that ends a month', () => {
  beforeEach(async () => {
    await setTime(await startTimerAt('2027-01-29 17:00'), '2027-02-01 09:30');
  });

  test('counts only its paid time', async () => {
    await press('Stop');
    expect(screen.getByText('64 h 30 min · 1 h 30 min paid')).toBeOnTheScreen();
    expect(screen.getByText('¥187.50')).toBeOnTheScreen();
  });

  test('adds only Monday’s share to the totals while running', () => {
    expect(screen.getByTestId('slack-today')).toHaveTextContent('¥62.50');
    expect(screen.getByTestId('slack-thisMonth')).toHaveTextContent('¥62.50');
  });

  test('adds only Monday’s share to the totals once stopped', async () => {
    await press('Stop');
    expect(screen.getByTestId('slack-today')).toHaveTextContent('¥62.50');
    expect(screen.getByTestId('slack-thisMonth')).toHaveTextContent('¥62.50');
  });
});

test('a pay change reprices a running timer', async () => {
  await launch({ changes: [startSlack(instantOf('2027-01-11 09:00'))] });
  expect(screen.getByText('¥125.00 so far')).toBeOnTheScreen();
  await changeMonthlyPay('43500');
  expect(screen.getByText('¥250.00 so far')).toBeOnTheScreen();
});

test('a pay change does not reprice a stopped entry', async () => {
  await launch({ changes: createHistory(1) });
  await changeMonthlyPay('43500');
  await press('Slack');
  expect(screen.getByTestId('slack-entry')).toHaveTextContent(/¥1\.00/);
});

test.each([
  ['2027-01-11 12:10', /Breaks are unpaid/],
  ['2027-01-11 19:00', /You are off work/],
  ['2027-01-10 10:00', /It is a rest day/],
])('at %s the timer explains why it earns nothing', async (time, expectedReason) => {
  await passSeconds(await startTimerAt(time), 3);
  expect(screen.getByTestId('slack-earned')).toHaveTextContent('¥0.00');
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('a double tap on Start leaves the timer running', async () => {
  const services = await startTimerAt('2027-01-11 10:00');
  await press('Stop');
  await passSeconds(services, 2);
  expect(screen.getByTestId('slack-time')).toHaveTextContent('0:00:02');
});

test('deleting an entry subtracts it from the totals', async () => {
  await launch({ changes: createHistory(2) });
  await press('Slack');
  await runAccessibilityAction(screen.getAllByTestId('slack-entry')[0], 'Delete Today, 09:00');
  expect(screen.getAllByTestId('slack-entry')).toHaveLength(1);
  expect(screen.getByTestId('slack-today')).toHaveTextContent('¥1.00');
});

describe('with 70 entries', () => {
  beforeEach(async () => {
    await launch({ changes: createHistory(70) });
    await press('Slack');
  });

  test('the totals include entries that are not loaded', () => {
    expect(screen.getByTestId('slack-today')).toHaveTextContent('¥70.00');
  });

  test('reaching the end of the list loads the next page', async () => {
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);
    await step(() => fireEvent(getList(), 'endReached'));
    expect(getList().props.data).toHaveLength(60);
  });
});
