// The widgets and the live card, as the dev page draws them from what the app wrote.

import { expect, test } from './fixtures';

test.use({ viewport: { width: 1200, height: 900 } });

const MASKED_AMOUNT = '¥ ••••';

async function onboardWithLiveCard(app) {
  await app.onboard();
  await app.button('Turn on').click();
  await expect(app.id('live-card')).toContainText('¥125.00');
  await expect(app.id('small-widget')).toContainText('¥0.0347');
}

const toggleBackground = (app) => app.button('Background the app').click();

test('acceptance 9: Privacy mode', async ({ app }) => {
  await onboardWithLiveCard(app);
  await app.id('privacy-toggle').click();
  await app.pass(1);

  for (const id of [
    'earned-today',
    'small-widget',
    'medium-widget',
    'live-card',
    'dynamic-island',
  ]) {
    await expect(app.id(id)).toContainText(MASKED_AMOUNT);
    await expect(app.id(id)).not.toContainText(/¥\s?\d/);
  }
});

test('acceptance 11: Live card on background', async ({ app }) => {
  await onboardWithLiveCard(app);
  await app.id('open-settings').click();
  await app.toggle('Hide on background').click();
  await expect(app.toggle('Hide on background')).toBeChecked();
  await expect(app.id('live-card')).toHaveCount(1);

  await toggleBackground(app);
  await expect(app.id('live-card')).toHaveCount(0);
});

test('in the background the card’s amount freezes and its countdown runs', async ({ app }) => {
  await onboardWithLiveCard(app);
  await toggleBackground(app);
  await app.pass(90);
  await expect(app.id('live-card')).toContainText(/as of 10:00.*¥125\.00.*7:58:30/);
});

test('the widget stays current for 14 days in the background', async ({ app }) => {
  await onboardWithLiveCard(app);
  await toggleBackground(app);

  for (const [time, expectedText] of [
    ['2027-01-11T12:30', /Lunch break.*5:30:00/],
    ['2027-01-17T10:00', /Rest day.*23:00:00/],
    ['2027-01-25T10:00', /Working.*8:00:00/],
    ['2027-01-26T10:00', 'Open the app to refresh'],
  ]) {
    await app.page.getByLabel('Set the clock').fill(time);
    await expect(app.id('medium-widget')).toContainText(expectedText);
  }
});

test('a widget tap opens Home from another screen', async ({ app }) => {
  await app.onboard();
  await app.openSetting('Schedule');
  await toggleBackground(app);
  await app.id('small-widget').click();
  await expect(app.id('work-state')).toHaveText('Working');
});

test('denying the permission replaces the switch with a link', async ({ app }) => {
  await onboardWithLiveCard(app);
  await app.id('open-settings').click();
  await app.button('Deny permission').click();
  await expect(app.page.getByRole('link')).toContainText(
    'Enable Live Activities in system settings',
  );
  await expect(app.toggle('Live card')).toHaveCount(0);
});

test('a reset ends the card and clears the widgets', async ({ app }) => {
  await onboardWithLiveCard(app);
  await app.openSetting('Reset all data');
  await app.answer('Reset');
  await expect(app.id('live-card')).toHaveCount(0);
  await expect(app.id('small-widget')).toContainText('Open the app to set pay');
});

test('a page under 600 wide does not load the previews', async ({ app, page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const listPreviewUrls = () => requestedUrls.filter((url) => url.includes('PreviewPanel'));

  await page.setViewportSize({ width: 599, height: 900 });
  await app.onboard();
  expect(listPreviewUrls()).toHaveLength(0);

  await page.setViewportSize({ width: 600, height: 900 });
  await expect.poll(listPreviewUrls).toHaveLength(1);
});
