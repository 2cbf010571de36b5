import { screen } from '@testing-library/react-native';

import { changeMonthlyPay } from '../support/interactions';
import { launch, passSeconds, press, relaunch, setTime, step } from '../support/launch';
import { hourly, hours, weekOf } from '../support/plans';

const ONE_YUAN_EVERY_TWO_SECONDS = hourly(1800);

const queryCoin = () => screen.queryByTestId('coin', { hidden: true });
const queryConfetti = () => screen.queryByTestId('confetti', { hidden: true });

describe('the coin', () => {
  test.each([
    { settings: {}, expectedTapCount: 2, isCoinExpected: true },
    { settings: { haptics: false }, expectedTapCount: 0, isCoinExpected: true },
    { settings: { animations: false }, expectedTapCount: 2, isCoinExpected: false },
    { settings: { privacyDefault: true }, expectedTapCount: 2, isCoinExpected: false },
  ])('follows the settings $settings', async ({ settings, expectedTapCount, isCoinExpected }) => {
    const services = await launch({ pay: ONE_YUAN_EVERY_TWO_SECONDS, settings });
    await passSeconds(services, 5);
    expect(services.haptics.tap).toHaveBeenCalledTimes(expectedTapCount);
    expect(queryCoin() !== null).toBe(isCoinExpected);
  });

  test('plays once in a tick that crosses several yuan', async () => {
    const services = await launch({ pay: hourly(100_000) });
    await passSeconds(services, 1);
    expect(services.haptics.tap).toHaveBeenCalledTimes(1);
  });

  test('does not write to storage', async () => {
    const services = await launch({ pay: hourly(100_000) });
    const transact = jest.spyOn(services.storage, 'transact');
    await passSeconds(services, 5);
    expect(transact).not.toHaveBeenCalled();
  });

  test.each(['Settings', 'Equivalents'])('does not play while %s covers Home', async (name) => {
    const services = await launch({ pay: ONE_YUAN_EVERY_TWO_SECONDS });
    await press(name);
    await passSeconds(services, 4);
    expect(services.haptics.tap).not.toHaveBeenCalled();
  });

  test('does not play for money earned in the background', async () => {
    const services = await launch();
    await step(() => services.appState.setForeground(false));
    await setTime(services, '2027-01-11 11:00');
    await step(() => services.appState.setForeground(true));
    await passSeconds(services, 1);
    expect(services.haptics.tap).not.toHaveBeenCalled();
  });

  test('plays at the next whole yuan after a pay cut', async () => {
    const services = await launch({ pay: { mode: 'monthly', amountFen: 1_000_000_00 } });
    await changeMonthlyPay('217500');
    await passSeconds(services, 3);
    expect(services.haptics.tap).toHaveBeenCalledTimes(1);
  });
});

describe('the confetti on a 19:00–03:00 shift', () => {
  const SHIFT = hours('19:00-03:00');

  async function launchAndReachHalfway(settings) {
    const schedule = { week: weekOf({ mon: SHIFT, tue: SHIFT }) };
    const services = await launch({ at: '2027-01-11 22:59:58', schedule, settings });
    await passSeconds(services, 1);
    expect(queryConfetti()).toBeNull();
    await passSeconds(services, 1);
    return services;
  }

  test('plays at 50%', async () => {
    await launchAndReachHalfway();
    expect(queryConfetti()).not.toBeNull();
  });

  test('does not play with animations off', async () => {
    await launchAndReachHalfway({ animations: false });
    expect(queryConfetti()).toBeNull();
  });

  test('does not repeat after midnight and a restart', async () => {
    const services = await launchAndReachHalfway();
    await setTime(services, '2027-01-12 00:30');
    await relaunch(services);
    await passSeconds(services, 2);
    expect(queryConfetti()).toBeNull();
  });

  test('plays again on the next work date', async () => {
    const services = await relaunch(await launchAndReachHalfway());
    await setTime(services, '2027-01-12 23:00');
    expect(queryConfetti()).not.toBeNull();
  });
});
