import { expect, test } from './fixtures';

test.use({ viewport: { width: 1200, height: 900 } });

for (const [sampleName, expectedAmount] of [
  ['Office', '¥499.48'],
  ['Split shift', '¥105.00'],
  ['Night shift', '¥600.00'],
]) {
  test(`on a Sunday the ${sampleName} sample is working after one click`, async ({ app }) => {
    await app.launch('2027-01-10T10:00:00');
    await app.button(sampleName).click();
    await expect(app.id('work-state')).toHaveText('Working');
    await expect(app.id('earned-today')).toHaveText(expectedAmount);
  });
}

test('a second tab waits for the first to close', async ({ app, context }) => {
  await app.onboard();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();

  await app.page.close();
  await expect(secondPage.getByTestId('daily-pay')).toHaveText('¥1,000.00');
});
