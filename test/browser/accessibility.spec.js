import { AxeBuilder } from '@axe-core/playwright';

import { visitAllScreens } from '../../dev/browser/visitAllScreens';
import { expect, test } from './fixtures';

const LONGEST_NAMES_SQL = `
  UPDATE equivalents SET name = '${'W'.repeat(20)}', priceFen = 1 WHERE id = 1;
  UPDATE figures SET label = '${'W'.repeat(30)}', annualIncomeFen = 1000000000000000 WHERE id = 1`;

// Contrast and sizes are measured at rest, never in the middle of a transition.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Visits every screen, and expects `findDefects()` to return an empty array on each. */
async function expectNoDefects(app, findDefects, amount) {
  const checkScreen = async (screenName) =>
    expect.soft(await findDefects(), screenName).toEqual([]);

  await app.launch();
  await app.id('onboarding-finish').click();
  await checkScreen('onboarding');
  await app.finishOnboarding(amount);
  await app.runSql(LONGEST_NAMES_SQL);
  await app.launch();
  await app.id('work-state').waitFor();
  await visitAllScreens(app, checkScreen);

  await app.runSql('DROP TABLE pay');
  await app.launch();
  await app.button(app.t('trouble.reset')).waitFor();
  await checkScreen('database error');
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. Calendar cells may be narrower than 44 points. */
function findSmallTargets() {
  const roles = ['button', 'switch', 'radio', 'checkbox', 'tab'];
  const controls = document.querySelectorAll(`input, ${roles.map((role) => `[role=${role}]`)}`);
  return [...controls]
    .filter((control) => control.checkVisibility())
    .filter((control) => {
      const minWidth = control.dataset.testid === 'day-cell' ? 0 : 44;
      return control.offsetWidth < minWidth || control.offsetHeight < 44;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Runs in the page. Returns text that extends sideways past its parent or the viewport. */
function findOverflowingText() {
  const TOLERANCE = 1;
  return [...document.querySelectorAll('.font-sans:not(input, span)')]
    .filter((text) => text.checkVisibility())
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const parentBox = text.parentElement.getBoundingClientRect();
      const leftOverflow = Math.max(parentBox.left, 0) - box.left;
      const rightOverflow = box.right - Math.min(parentBox.right, window.innerWidth);
      return Math.max(leftOverflow, rightOverflow) > TOLERANCE;
    })
    .map((text) => text.textContent);
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} theme`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await expectNoDefects(app, () => findSeriousViolations(page));
  });
}

for (const locale of ['en-GB', 'zh-CN']) {
  test.describe(`at 320 points wide in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test('every control has a 44-point target', async ({ app, page }) => {
      await expectNoDefects(app, () => page.evaluate(findSmallTargets));
    });

    test('no text overflows at 200% size with the maximum salary', async ({ app, page }) => {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await expectNoDefects(app, () => page.evaluate(findOverflowingText), '10000000');
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    });
  });
}
