import { screen } from '@testing-library/react-native';

import { launch, press, relaunch, type } from '../support/launch';

let services;
beforeEach(async () => {
  services = await launch();
  await press('Calculator');
});

test('gross pay defaults to the monthly salary', () => {
  expect(screen.getByTestId('calc-gross')).toHaveDisplayValue('21,750');
});

test('Net→Gross solves with the deductions entered on the other tab', async () => {
  await type('Social insurance', '10%');
  await press('Net→Gross', 'tab');
  await type('Target net pay', '8810');
  expect(screen.getByTestId('calc-needed')).toHaveTextContent('¥10,000.00');
});

test('savings are negative when spending exceeds net pay', async () => {
  await type('Rent', '20000');
  expect(screen.getByTestId('calc-savings')).toHaveTextContent('−¥2,017.00');
});

test('an invalid input replaces the result with its error', async () => {
  await type('Social insurance', '51');
  expect(screen.getByText('Enter a number from 0 to 50.')).toBeOnTheScreen();
  expect(screen.getByTestId('calc-net')).toHaveTextContent('—');
});

test('inputs persist across a restart', async () => {
  await type('Rent', '3000.5');
  await relaunch(services);
  await press('Calculator');
  expect(screen.getByLabelText('Rent')).toHaveDisplayValue('3,000.50');
});
