import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { startSlack } from 'context/changes';

import {
  launch,
  createOnboardedServices,
  passSeconds,
  press,
  setTime,
  startApp,
  step,
} from '../support/launch';
import { hours, instantOf, weekOf } from '../support/plans';

function expectHome(state, earned, countdown) {
  expect(screen.getByTestId('work-state')).toHaveTextContent(state);
  expect(screen.getByTestId('earned-today', { hidden: true })).toHaveTextContent(earned);
  expect(screen.getByTestId('countdown')).toHaveTextContent(countdown);
}

async function launchCountingRenders(setUp) {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  return { onRender, app: await startApp(await createOnboardedServices(setUp), { wrapper }) };
}

test('the amount and the countdown move every second', async () => {
  const app = await launch();
  expectHome('Working', '¥125.00', '8:00:00');
  await passSeconds(app, 10);
  expectHome('Working', '¥125.35', '7:59:50');
});

test('a tick is aimed at the next whole second', async () => {
  const { clock } = await launch({ at: '2027-01-11 10:00:00.730' });
  expect(clock.delays()).toEqual([270]);
});

test('midnight starts the new day without a restart', async () => {
  const app = await launch({ at: '2027-01-11 23:59:59' });
  expectHome('Off work', '¥1,000.00', '9:00:01');
  await passSeconds(app, 1);
  expectHome('Off work', '¥0.00', '9:00:00');
  expect(screen.getByText('18:00:00')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
});

test('a night shift leaves its total behind until the date ends', async () => {
  const app = await launch({
    at: '2027-01-09 05:59:59',
    schedule: { week: weekOf({ fri: hours('22:00-06:00') }) },
  });
  expect(screen.getByText('Friday’s shift')).toBeOnTheScreen();
  await passSeconds(app, 1);
  expectHome('Rest day', '¥0.00', '6 d 16:00:00');
  expect(screen.getByText('Last shift ¥1,000.00, ended 06:00')).toBeOnTheScreen();
  await setTime(app, '2027-01-10 00:00');
  expect(screen.queryByText(/Last shift/)).toBeNull();
});

test('in the background nothing waits or renders, and coming back catches up', async () => {
  const { app, onRender } = await launchCountingRenders();
  await step(() => app.appState.setForeground(false));
  onRender.mockClear();

  await setTime(app, '2027-01-11 12:30');
  expect(app.clock.delays()).toEqual([]);
  expect(onRender).not.toHaveBeenCalled();

  await step(() => app.appState.setForeground(true));
  expectHome('Lunch break', '¥375.00', '5:30:00');
});

test('a covered Home does not render, even as the state changes, and is right on return', async () => {
  const changes = [startSlack(instantOf('2027-01-11 11:00'))];
  const { app, onRender } = await launchCountingRenders({ at: '2027-01-11 11:59:55', changes });
  await press('Settings');
  onRender.mockClear();

  await passSeconds(app, 10);
  expect(onRender).not.toHaveBeenCalled();

  await press('Back');
  expectHome('Lunch break', '¥375.00', '5:59:55');
});

test('the spoken amount changes by the minute, not by the second', async () => {
  const app = await launch();
  await passSeconds(app, 59);
  expect(screen.getByLabelText('Earned today, ¥125.00')).toBeOnTheScreen();
  await passSeconds(app, 1);
  expect(screen.getByLabelText('Earned today, ¥127.08')).toBeOnTheScreen();
});

describe('with a slack timer running', () => {
  const launchSlacking = () => launch({ changes: [startSlack(instantOf('2027-01-11 09:30'))] });

  test('a change of zone mid-shift recomputes the day', async () => {
    const { clock } = await launchSlacking();
    await step(() => clock.setZone('Asia/Tokyo'));
    expectHome('Working', '¥250.00', '7:00:00');
    expect(screen.getByText('¥62.50 so far')).toBeOnTheScreen();

    await step(() => clock.setZone('America/New_York'));
    expectHome('Rest day', '¥0.00', '12:00:00');
    expect(screen.getByText('¥0.00 so far')).toBeOnTheScreen();
  });

  test('a clock that jumps a year ahead pays every work day between', async () => {
    const app = await launchSlacking();
    await setTime(app, '2028-01-11 10:00');
    expectHome('Working', '¥125.00', '8:00:00');
    await press('Slack');
    await press('Stop');
    expect(screen.getByTestId('slack-entry')).toHaveTextContent(/¥261,062\.50/);
    expect(screen.getByTestId('slack-today')).toHaveTextContent('¥125.00');
  });

  test('a clock that jumps a year back gives zero, never less', async () => {
    const app = await launchSlacking();
    await setTime(app, '2026-01-12 10:00');
    expect(screen.getByText('Slacking for 0:00:00')).toBeOnTheScreen();
    await press('Slack');
    await press('Stop');
    expect(screen.getByTestId('slack-entry')).toHaveTextContent(/0 min¥0\.00/);
  });
});
