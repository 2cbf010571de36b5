import { screen } from '@testing-library/react-native';

import { setItems } from 'context/changes';

import { runAccessibilityAction } from '../support/interactions';
import { launch, passSeconds, press, relaunch, type } from '../support/launch';
import { weekOf } from '../support/plans';

async function openCompare(options) {
  const services = await launch(options);
  await press('Compare');
  return services;
}

const getFirstFigure = () => screen.getAllByTestId('figure')[0];

test('the counters start when the screen opens', async () => {
  await passSeconds(await openCompare(), 10);
  expect(screen.getByTestId('compare-you')).toHaveTextContent('¥0.35');
  expect(getFirstFigure()).toHaveTextContent(/¥622\.87/);
});

test('on a rest day the user’s counter stays at zero', async () => {
  await passSeconds(await openCompare({ at: '2027-01-10 10:00' }), 10);
  expect(screen.getByTestId('compare-you')).toHaveTextContent('¥0.00');
});

test('on a rest day the ratio uses the next work day', async () => {
  await openCompare({ at: '2027-01-10 10:00' });
  expect(screen.getByText('Ratios use your next work day, Mon 11 Jan.')).toBeOnTheScreen();
  expect(getFirstFigure()).toHaveTextContent(/× 1,794/);
});

test.each([
  ['pay', { pay: null }],
  ['work days', { schedule: { week: weekOf({}) } }],
])('without %s there is no ratio', async (_, options) => {
  await openCompare(options);
  expect(screen.getByText('Set your pay and hours to see how you compare.')).toBeOnTheScreen();
  expect(screen.queryByText(/×|NaN|Infinity/)).toBeNull();
});

test('an edited income is no longer labelled as an estimate', async () => {
  await openCompare();
  await press('Cristiano Ronaldo');
  await type('Income a year', '31,536,000');
  await press('Save');
  expect(getFirstFigure()).toHaveTextContent('CRCristiano Ronaldo¥1.00 a second¥0.00× 28.8');
});

test('a deleted default figure stays deleted after a restart', async () => {
  const services = await openCompare();
  await runAccessibilityAction(getFirstFigure(), 'Delete Cristiano Ronaldo');
  await press('Delete');
  await relaunch(services);
  await press('Compare');
  expect(getFirstFigure()).toHaveTextContent(/Taylor Swift/);
});

test('a 51st figure is refused', async () => {
  const figure = { label: 'Landlord', annualIncomeFen: 100, estimateYear: null };
  await openCompare({ changes: [setItems('figures', Array(44).fill(figure))] });
  await press('Add');
  expect(screen.getByText('The list is full at 50. Delete one to add another.')).toBeOnTheScreen();
});
