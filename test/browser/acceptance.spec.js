// The specification's acceptance checks. Those on the widgets and live card are in systemSurfaces.spec.js.

import { expect, expectMoments, test } from './fixtures';

test('acceptance 1: Monthly pay', async ({ app }) => {
  await app.launch();
  await app.id('pay-amount').fill('21,750');
  await app.row('Monday to Friday').click();
  await app.row('Monday').click();
  await app.enterSegments('09:00-18:00', '12:00-13:00 lunch');
  await app.button('Copy to weekdays').click();
  await app.answer('Copy');
  await app.save();
  await expect(app.text('09:00–18:00')).toHaveCount(5);
  await app.back();
  await app.id('onboarding-finish').click();

  await expect(app.id('daily-pay')).toHaveText('¥1,000.00');
  await expect(app.text('¥0.0347')).toBeVisible();
});

test('acceptance 2: Ticker', async ({ app }) => {
  await app.onboard({ now: '2027-01-11T10:00:00' });
  await expect(app.id('earned-today')).toHaveText('¥125.00');
  await app.pass(10);
  await expect(app.id('earned-today')).toHaveText('¥125.35');
  await expect(app.id('work-state')).toHaveText('Working');
});

test('acceptance 3: Lunch break', async ({ app }) => {
  await app.onboard();
  await expectMoments(app, [['2027-01-11T12:30:00', 'Lunch break', '¥375.00', '5:30:00']]);
  await app.pass(60);
  await expect(app.id('countdown')).toHaveText('5:29:00');
  await expect(app.id('earned-today')).toHaveText('¥375.00');
});

test('acceptance 4: Night shift', async ({ app }) => {
  await app.onboard();
  await app.openSetting('Schedule');
  await app.row('Friday').click();
  await app.enterSegments('22:00-06:00');
  await app.save();
  await expectMoments(app, [['2027-01-09T02:00:00', 'Working', '¥500.00', '4:00:00']]);
});

test('acceptance 5: Rest day', async ({ app }) => {
  await app.onboard();
  await expectMoments(app, [['2027-01-10T10:00:00', 'Rest day', '¥0.00', '23:00:00']]);
  await expect(app.text('On your next work day, Mon 11 Jan')).toBeVisible();
});

test('acceptance 6: Holiday override', async ({ app }) => {
  await app.onboard();
  await app.openSetting('Date overrides');
  await app.button('Add').click();
  await app.row('Wednesday, 13 January').click();
  await app.choice('Holiday').click();
  await app.save();
  await expect(app.text('Wed 13 Jan · Holiday')).toBeVisible();
  await expectMoments(app, [['2027-01-13T10:00:00', 'Rest day', '¥0.00', '23:00:00']]);
});

test('acceptance 7: Equivalents', async ({ app }) => {
  await app.onboard({ mode: 'hourly', amount: '30' });
  await expect(app.id('earned-today')).toHaveText('¥30.00');
  await app.id('open-equivalents').click();
  await app.answer('Edit');
  await app.button('Add').click();
  await app.field('Name').fill('Tea');
  await app.field('Price').fill('15');
  await app.choice('🍵').click();
  await app.save();
  await app.back();

  await app.id('earned-today').click();
  await expect(app.id('equivalent').last()).toHaveText('🍵Tea¥15 each2.0');
});

test('acceptance 8: Slacking', async ({ app }) => {
  await app.onboard({ mode: 'hourly', amount: '180' });
  await app.id('open-slack').click();
  await app.button('Start').click();
  await app.pass(60);
  await expect(app.id('slack-time')).toHaveText('0:01:00');
  await app.button('Stop').click();
  await expect(app.id('slack-entry')).toContainText('Today, 10:001 min¥3.00');
});

// The specification expects tax 290, which leaves out the insurance that its own formula deducts.
test('acceptance 10: Tax calculator', async ({ app }) => {
  await app.onboard();
  await app.id('open-calculator').click();
  await app.id('calc-gross').fill('10,000');
  await app.id('calc-insurance').fill('10');
  await app.field('Tax threshold').fill('5,000');
  await app.id('calc-deduction').fill('0');
  await expect(app.id('calc-tax')).toHaveText('¥190.00');
  await expect(app.id('calc-net')).toHaveText('¥8,810.00');
});

test('acceptance 12: Reset', async ({ app }) => {
  await app.onboard();
  await app.openSetting('Reset all data');
  await app.answer('Reset');
  await expect(app.id('pay-amount')).toHaveValue('');
  await app.launch();
  await expect(app.id('onboarding-finish')).toBeVisible();
});
