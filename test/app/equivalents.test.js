import { screen } from '@testing-library/react-native';

import { runAccessibilityAction } from '../support/interactions';
import { launch, press, setTime, type } from '../support/launch';
import { mockScrollableNode } from '../support/scrollView';

let services;
beforeEach(async () => {
  mockScrollableNode();
  services = await launch();
  await press('Equivalents');
});

async function submitNewItem(name, price) {
  await press('Edit');
  await press('Add');
  await type('Name', name);
  await type('Price', price);
  await press('Save');
}

test('the open sheet updates its counts', async () => {
  expect(screen.getAllByTestId('equivalent')[0]).toHaveTextContent(/¥4 each31\.3$/);
  await setTime(services, '2027-01-11 11:00');
  expect(screen.getAllByTestId('equivalent')[0]).toHaveTextContent(/¥4 each62\.5$/);
});

test('a screen reader action reorders an item', async () => {
  await press('Edit');
  await runAccessibilityAction(screen.getAllByTestId('editable-equivalent')[0], 'Move down');
  const items = await services.storage.transact((tables) => tables.listItems('equivalents'));
  expect(items.slice(0, 2)).toMatchObject([{ name: 'Milk tea' }, { name: 'Metro ride' }]);
});

test.each([
  ['  ', '15', 'Enter a name.'],
  ['x'.repeat(21), '15', 'Use at most 20 characters.'],
  ['Tea', '0', 'Enter a number from 0.01 to 1,000,000.'],
])('name "%s" with price "%s" is rejected', async (name, price, expectedError) => {
  await submitNewItem(name, price);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test.each(['<b>Tea</b> & co', '{{name}} $&', '$t(common.add)'])(
  'the name "%s" is displayed verbatim inside a translated string',
  async (name) => {
    await submitNewItem(name, '15');
    await runAccessibilityAction(
      screen.getAllByTestId('editable-equivalent').at(-1),
      `Delete ${name}`,
    );
    expect(screen.getByText(`Delete ${name}?`)).toBeOnTheScreen();
  },
);
