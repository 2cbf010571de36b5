import { fireEvent, screen } from '@testing-library/react-native';

import { failNextTransaction, openSetting } from '../support/interactions';
import { createServices, launch, press, startApp, step, type } from '../support/launch';
import { SALARY } from '../support/plans';

const readPay = ({ storage }) => storage.transact((tables) => tables.getPay());

describe('onboarding', () => {
  test('saves a salary typed in Chinese notation', async () => {
    const services = await startApp(createServices());
    await type('Pay a month', '2.175万');
    await press('Start earning');
    expect(await readPay(services)).toEqual(SALARY);
  });

  test.each([
    ['', 'Enter a number.'],
    ['-5', 'This cannot be negative.'],
    ['0.5', 'Enter a number from 1 to 10,000,000.'],
    ['21.750', /could mean thousands or decimals/],
  ])('rejects "%s" and keeps the text', async (text, expectedError) => {
    const services = await startApp(createServices());
    await type('Pay a month', text);
    await press('Start earning');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByTestId('pay-amount')).toHaveDisplayValue(text);
    expect(await readPay(services)).toBeNull();
  });

  test('can be skipped, and Home then links to Pay', async () => {
    await startApp(createServices());
    await press('Skip for now');
    await press('Set your pay');
    expect(screen.getByTestId('pay-amount')).toHaveDisplayValue('');
  });

  test('seeds the default items in the system language', async () => {
    const locale = { languages: () => ['zh'], region: () => 'CN' };
    await startApp(createServices({ locale }));
    await type('每月工资', '21750');
    await step(() => fireEvent.press(screen.getByTestId('onboarding-finish')));
    await press('等价物');
    expect(screen.getByText('奶茶')).toBeOnTheScreen();
  });
});

describe('an edited form', () => {
  let services;
  beforeEach(async () => {
    services = await launch();
    await openSetting('Pay');
    await type('Pay a month', '30000');
  });

  test('reports a failed save and keeps its text', async () => {
    failNextTransaction(services);
    await press('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('pay-amount')).toHaveDisplayValue('30000');
  });

  test('saves on a retry after a failure', async () => {
    failNextTransaction(services);
    await press('Save');
    await press('Save');
    expect(await readPay(services)).toMatchObject({ amountFen: 30_000_00 });
  });

  test('saves once on a double tap', async () => {
    const transact = jest.spyOn(services.storage, 'transact');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await step(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(transact).toHaveBeenCalledTimes(1);
  });

  test('stays open when the user declines to discard it', async () => {
    await press('Back');
    await press('Keep editing');
    expect(screen.getByTestId('pay-amount')).toHaveDisplayValue('30000');
  });

  test('saves nothing when the user discards it', async () => {
    await press('Back');
    await press('Discard');
    expect(screen.getByText('¥21,750 a month')).toBeOnTheScreen();
  });
});

test('a switch keeps its value and reports when saving fails', async () => {
  const services = await launch();
  await press('Settings');
  failNextTransaction(services);
  await press('Haptics', 'switch');
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
