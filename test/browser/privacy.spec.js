import { visitAllScreens } from '../../dev/browser/visitAllScreens';
import { expect, test } from './fixtures';

/** Runs in the page. Returns all text, accessibility labels and input values, hidden ones too. */
function readPageContent() {
  const selectAll = (selector) => [...document.querySelectorAll(selector)];
  return {
    text: document.body.textContent,
    labels: selectAll('[aria-label]').map((element) => element.ariaLabel),
    inputValues: selectAll('input').map((input) => input.value),
    shareBars: selectAll('[data-testid=share-bar]').map((bar) => bar.innerHTML),
  };
}

async function collectMaskedContent(app, amount) {
  await app.finishOnboarding(amount);
  await app.id('privacy-toggle').click();
  await app.runSql(
    `INSERT INTO slack VALUES (1, '2027-01-11T01:00:00.000Z', '2027-01-11T01:01:00.000Z', 60, ${amount});
     INSERT INTO slackShares VALUES ('2027-01-11', 1, 60, ${amount})`,
  );

  const contentByScreen = {};
  await visitAllScreens(app, async (screenName) => {
    contentByScreen[screenName] = await app.page.evaluate(readPageContent);
  });
  return contentByScreen;
}

test('every masked screen has identical content under two salaries', async ({ app }) => {
  await app.launch();
  const lowSalaryContent = await collectMaskedContent(app, '3000');
  await app.openSetting('Reset all data');
  await app.answer('Reset');
  const highSalaryContent = await collectMaskedContent(app, '987654');

  expect(lowSalaryContent.home.text).toContain('¥ ••••');
  expect(highSalaryContent).toEqual(lowSalaryContent);
});
