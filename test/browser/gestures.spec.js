import { SEED_SQL } from '../../dev/bench/datasets';
import { expect, test } from './fixtures';

const MOVE_COUNT = 12;
const HOLD_MS = 350;

/** Drags from the centre of `locator` by `deltaX` and `deltaY`, with real touch events. */
async function dragByTouch(locator, { deltaX = 0, deltaY = 0 }) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const devTools = await page.context().newCDPSession(page);

  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (progress) => ({
    x: box.x + box.width / 2 + deltaX * progress,
    y: box.y + box.height / 2 + deltaY * progress,
  });

  await sendTouch('touchStart', [getPoint(0)]);
  await page.waitForTimeout(HOLD_MS);
  for (let move = 1; move <= MOVE_COUNT; move += 1) {
    await sendTouch('touchMove', [getPoint(move / MOVE_COUNT)]);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.waitForTimeout(HOLD_MS);
  await sendTouch('touchEnd', []);
}

test.beforeEach(({ app }) => app.onboard());

test.describe('the equivalents editor', () => {
  test.beforeEach(async ({ app }) => {
    await app.id('open-equivalents').tap();
    await app.answer('Edit');
  });

  test('stores the order after a drag', async ({ app }) => {
    await dragByTouch(app.id('drag-handle').first(), { deltaY: 160 });
    await app.back();
    await app.id('open-equivalents').tap();
    await expect(app.id('equivalent').nth(2)).toContainText('Metro ride');

    await app.launch();
    await app.id('open-equivalents').tap();
    await expect(app.id('equivalent').nth(2)).toContainText('Metro ride');
  });

  for (const [answer, expectedCount] of [
    ['Delete', 5],
    ['Cancel', 6],
  ]) {
    test(`has ${expectedCount} items after a swipe and ${answer}`, async ({ app }) => {
      await dragByTouch(app.id('editable-equivalent').first(), { deltaX: -120 });
      await app.button('Delete Metro ride').tap();
      await app.answer(answer);
      await expect(app.id('editable-equivalent')).toHaveCount(expectedCount);
    });
  }
});

test('a swipe deletes a slack entry', async ({ app }) => {
  await app.id('open-slack').tap();
  await app.button('Start').tap();
  await app.button('Stop').waitFor();
  await app.pass(60);
  await app.button('Stop').tap();
  await dragByTouch(app.id('slack-entry'), { deltaX: -120 });
  await app.button('Delete Today, 10:00').tap();
  await expect(app.text('Nothing here yet')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ app }) => {
  await app.id('earned-today').tap();
  await dragByTouch(app.dialog.getByRole('heading'), { deltaY: 150 });
  await expect(app.id('equivalent')).toHaveCount(0);
});

test('the sheet scrolls to the last of 200 equivalents', async ({ app, page }) => {
  await app.runSql(SEED_SQL.largeLists);
  await app.launch();
  await app.id('open-equivalents').tap();
  await app.id('equivalent').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await app.text('Item 200').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 60_000 });
});
