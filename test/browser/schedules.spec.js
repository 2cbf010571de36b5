// Each test starts from a fresh install and uses only the screens. Pay is ¥21,750 a month.

import { expect, expectMoments, test } from './fixtures';

async function selectRotationPreset(app, presetName, now) {
  await app.onboard({ now });
  await app.openSetting('Schedule');
  await app.choice('Rotation').click();
  await app.choice(presetName).click();
}

async function editWeekday(app, weekdayName, ...segments) {
  await app.onboard();
  await app.openSetting('Schedule');
  await app.row(weekdayName).click();
  await app.enterSegments(...segments);
}

test('a Friday night shift with a 02:00 break', async ({ app }) => {
  await editWeekday(app, 'Friday', '22:00-06:00', '02:00-02:30 lunch');
  await app.save();
  await expectMoments(app, [
    ['2027-01-08T21:00:00', 'Off work', '¥0.00', '1:00:00'],
    ['2027-01-09T02:15:00', 'Lunch break', '¥533.33', '3:45:00'],
    ['2027-01-09T03:00:00', 'Working', '¥600.00', '3:00:00'],
  ]);
});

test('an office week across Spring Festival 2027', async ({ app }) => {
  await app.onboard();
  await expectMoments(app, [
    ['2027-01-31T10:00:00', 'Working', '¥125.00', '8:00:00'],
    ['2027-02-04T18:00:00', 'Off work', '¥1,000.00', '9 d 15:00:00'],
    ['2027-02-08T10:00:00', 'Rest day', '¥0.00', '5 d 23:00:00'],
    ['2027-02-14T14:00:00', 'Working', '¥500.00', '4:00:00'],
  ]);
  await expect(app.text(/Spring Festival make-up day/)).toBeVisible();
});

test('alternating weeks across New Year', async ({ app }) => {
  await selectRotationPreset(app, 'Alternating weeks', '2026-12-15T10:00:00');
  await app.choice('This week has 5 work days').click();
  await app.save('Save rotation');

  // Daily pay is 21,750 ÷ (30.45 × 11 ÷ 14) = 909.09.
  await expectMoments(app, [
    ['2026-12-19T10:00:00', 'Rest day', '¥0.00', '1 d 23:00:00'],
    ['2026-12-26T10:00:00', 'Working', '¥113.64', '8:00:00'],
    ['2027-01-01T10:00:00', 'Rest day', '¥0.00', '2 d 23:00:00'],
    ['2027-01-09T19:00:00', 'Off work', '¥909.09', '1 d 14:00:00'],
  ]);
});

test('a day/night rotation with a 02:00 break', async ({ app }) => {
  await selectRotationPreset(app, 'Day, night, off, off');
  await app.row('Day 2').click();
  await app.enterSegments('20:00-08:00', '02:00-02:30 lunch');
  await app.save('Done');
  await app.save('Save rotation');

  // Daily pay is 21,750 ÷ (30.45 × 2 ÷ 4) = 1,428.57. 8 February is a public holiday.
  await expectMoments(app, [
    ['2027-01-08T21:00:00', 'Working', '¥124.22', '11:00:00'],
    ['2027-01-13T09:00:00', 'Rest day', '¥0.00', '1 d 23:00:00'],
    ['2027-02-08T14:00:00', 'Working', '¥714.29', '6:00:00'],
    ['2027-02-10T02:15:00', 'Lunch break', '¥745.34', '5:45:00'],
  ]);
  await expect(app.text(/Day 2 of 4/)).toBeVisible();
});

test('24 on, 48 off', async ({ app }) => {
  await selectRotationPreset(app, '24 on, 48 off');
  await app.field('Today, Mon 11 Jan, is day').fill('2');
  await app.save('Save rotation');

  // Daily pay is 21,750 ÷ (30.45 ÷ 3) = 2,142.86.
  await expectMoments(app, [
    ['2027-01-13T08:00:00', 'Working', '¥0.00', '24:00:00'],
    ['2027-01-14T02:00:00', 'Working', '¥1,607.14', '6:00:00'],
    ['2027-01-14T08:00:00', 'Rest day', '¥0.00', '2 d 0:00:00'],
  ]);
});

test('switching to the week and back keeps the rotation', async ({ app }) => {
  await selectRotationPreset(app, '24 on, 48 off');
  await app.save('Save rotation');
  await app.row('Schedule').click();
  await app.choice('Every week').click();
  await app.save('Use this week');
  await expectMoments(app, [['2027-01-14T10:00:00', 'Working', '¥125.00', '8:00:00']]);

  await app.openSetting('Schedule');
  await app.choice('Rotation').click();
  await app.save('Save rotation');
  await expectMoments(app, [['2027-01-14T10:00:00', 'Working', '¥178.57', '22:00:00']]);
});

test('a collision names the other day and keeps the form', async ({ app, page }) => {
  await editWeekday(app, 'Monday', '22:00-10:00');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Segments overlapMonday runs until 10:00 the next day, but Tuesday starts at 09:00.',
  );
  await expect(app.button('Start 22:00')).toBeVisible();
});

test('equal times are rejected, then saved as a 24-hour shift on request', async ({ app }) => {
  await editWeekday(app, 'Friday', '08:00-08:00');
  await app.button('Save').click();
  await expect(app.text('Segments overlap')).toBeVisible();
  await app.save('Make it a 24-hour shift');
  await app.row('Friday').click();
  await expect(app.segment(1)).toContainText('24-hour shift');
  await expectMoments(app, [['2027-01-16T02:00:00', 'Working', '¥750.00', '6:00:00']]);
});

test('Change today previews and applies own hours for hourly pay', async ({ app }) => {
  await app.onboard({ now: '2027-01-10T10:00:00', mode: 'hourly', amount: '50' });
  await app.button('Change today').click();
  await app.enterSegments('08:00-12:00');
  await expect(app.id('override-after')).toContainText('¥200.00');
  await app.save();
  await expect(app.id('earned-today')).toHaveText('¥100.00');
  await expect(app.text(/Changed by you/)).toBeVisible();
});

test('Change today during last night’s shift edits yesterday’s date', async ({ app, page }) => {
  await editWeekday(app, 'Friday', '22:00-06:00');
  await app.save();
  await app.launch('2027-01-09T03:00:00');
  await app.button('Change today').click();
  await expect(page.getByRole('heading', { name: 'Friday, 8 January' })).toBeVisible();
});

test('deleting an override restores the public holiday under it', async ({ app }) => {
  await app.onboard({ now: '2027-02-08T10:00:00' });
  await app.button('Change today').click();
  await app.save();
  await expect(app.id('work-state')).toHaveText('Working');

  await app.button('Change today').click();
  await app.save('Delete override');
  await expect(app.text('No work · Spring Festival')).toBeVisible();
});

test('Home says when a year has no public holiday data', async ({ app }) => {
  await app.onboard({ now: '2099-01-01T10:00:00' });
  await expect(app.id('work-state')).toHaveText('Working');
  await expect(app.text(/Public holidays for 2099 are not in this version/)).toBeVisible();
});
