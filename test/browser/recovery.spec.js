import { expect, expectMoments, test } from './fixtures';

test('Reset data recovers from a corrupt database file', async ({ app }) => {
  await app.onboard();
  await app.runSql(
    "PRAGMA writable_schema = ON; UPDATE sqlite_master SET rootpage = 9999 WHERE name = 'pay'",
  );
  await app.launch();
  await expect(app.text('Your data could not be opened')).toBeVisible();

  await app.button('Reset data').click();
  await app.answer('Reset');
  await app.finishOnboarding('43500');
  await expectMoments(app, [['2027-01-11T10:00:00', 'Working', '¥250.00', '8:00:00']]);
});
