import { fireEvent, screen } from '@testing-library/react-native';

import { failNextTransaction, openSetting } from '../support/interactions';
import { launch, passSeconds, press, relaunch, step } from '../support/launch';

const getEarnedToday = () => screen.getByTestId('earned-today', { hidden: true });

test('the app starts masked when it was left masked', async () => {
  const services = await launch();
  await press('Hide amounts');
  await relaunch(services);
  expect(getEarnedToday()).toHaveTextContent('¥ ••••');
});

test('privacyDefault masks the next launch even when the app was left unmasked', async () => {
  const services = await launch({ settings: { privacyDefault: true } });
  await press('Show amounts');
  await relaunch(services);
  expect(getEarnedToday()).toHaveTextContent('¥ ••••');
});

test('counting continues while masked', async () => {
  await passSeconds(await launch({ settings: { privacyDefault: true } }), 10);
  await press('Show amounts');
  expect(getEarnedToday()).toHaveTextContent('¥125.35');
});

test('masking works when storage fails', async () => {
  failNextTransaction(await launch());
  await press('Hide amounts');
  expect(getEarnedToday()).toHaveTextContent('¥ ••••');
});

test('a masked field shows its amount only while focused', async () => {
  await launch({ settings: { privacyDefault: true } });
  await openSetting('Pay');
  const input = screen.getByTestId('pay-amount');
  await step(() => fireEvent(input, 'focus'));
  expect(input).toHaveDisplayValue('21,750');
  await step(() => fireEvent(input, 'blur'));
  expect(input).toHaveDisplayValue('••••');
});
