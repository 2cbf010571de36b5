import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from 'services/storage/errors';

import { failNextTransaction } from '../support/interactions';
import { launch, createOnboardedServices, press, startApp } from '../support/launch';

async function launchWithOpenError(error) {
  const services = await createOnboardedServices();
  jest.spyOn(services.storage, 'open').mockRejectedValueOnce(error);
  await startApp(services);
}

test('Try again opens the data after a transient error', async () => {
  await launchWithOpenError(new Error('database is locked'));
  await press('Try again');
  expect(screen.getByTestId('daily-pay')).toHaveTextContent('¥1,000.00');
});

test('cancelling Reset data keeps the data', async () => {
  await launchWithOpenError(new Error('database is locked'));
  await press('Reset data');
  await press('Cancel');
  await press('Try again');
  expect(screen.getByTestId('daily-pay')).toHaveTextContent('¥1,000.00');
});

test('a newer database offers no reset', async () => {
  await launchWithOpenError(new NewerDatabaseError());
  expect(screen.getByText('Update Fenfall to continue')).toBeOnTheScreen();
  expect(screen.queryByText('Reset data')).toBeNull();
});

test('corruption found after launch shows the error screen', async () => {
  failNextTransaction(await launch(), 'database disk image is malformed');
  await press('Slack');
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
});

test('a render error offers a retry that returns to Home', async () => {
  function ThrowingPicker() {
    throw new Error('Injected render error');
  }
  await launch({ timePicker: { Picker: ThrowingPicker, isDialog: true } });
  await press('Change today');

  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});
  await press('Start 09:00');
  console.error.mockClear();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByTestId('work-state')).toHaveTextContent('Working');
});
