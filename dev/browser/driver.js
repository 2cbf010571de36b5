import { wordsIn } from 'locales';

/** Works the app in a Playwright page as a user would, by the words on the screen. */
export function drive(page, language = 'en') {
  const { t, labels } = wordsIn(language);
  const shown = (locator) => locator.filter({ visible: true });

  const id = (testID) => shown(page.getByTestId(testID));
  const text = (words) => shown(page.getByText(words, { exact: typeof words === 'string' }));
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const row = (name) => page.getByRole('button', { name }).first();
  const choice = (name) => page.getByRole('radio', { name }).first();
  const toggle = (name) => page.getByRole('switch', { name });
  const segment = (number) => page.getByRole('group', { name: t('day.segment', { number }) });
  const dialog = page.getByRole('dialog');

  /** Starts the app, or starts it again, with its clock at a local time. */
  const launch = (now = '2027-01-11T10:00:00') => page.goto(`/?now=${now}`);

  const runSql = (sql) => page.evaluate((script) => window.fenfall.runSql(script), sql);

  async function back(times = 1) {
    for (let count = 0; count < times; count += 1) await button(t('common.back')).click();
  }

  /** Presses a dialog's or a sheet's button, and waits for it to go. */
  async function answer(name) {
    await dialog.getByRole('button', { name, exact: true }).click();
    await page.locator('[aria-modal]').waitFor({ state: 'detached' });
  }

  /** Presses a form's last button, and waits for the form to close. */
  async function save(name = t('common.save')) {
    const pressed = await button(name).elementHandle();
    await pressed.click();
    await pressed.waitForElementState('hidden');
  }

  async function finishOnboarding(amount = '21750', mode = 'monthly') {
    await choice(t(`pay.modes.${mode}`)).click();
    await id('pay-amount').fill(amount);
    await id('onboarding-finish').click();
    await id('work-state').waitFor();
  }

  async function onboard({ now, amount, mode } = {}) {
    await launch(now);
    await finishOnboarding(amount, mode);
  }

  async function openSetting(name) {
    await id('open-settings').click();
    await row(name).click();
  }

  async function setTime(number, edge, time) {
    await segment(number)
      .getByRole('button', { name: t(`day.${edge}`) })
      .click();
    await page.getByLabel('Time', { exact: true }).fill(time);
    await answer(t('common.done'));
  }

  /** Replaces the open editor's segments with ones such as '09:00-18:00' and '12:00-13:00 lunch'. */
  async function enterSegments(...segments) {
    await button(t('day.addSegment')).waitFor();
    const deleteFirst = button(t('common.deleteNamed', { name: t('day.segment', { number: 1 }) }));
    while (await deleteFirst.count()) await deleteFirst.click();

    for (const [index, written] of segments.entries()) {
      const [start, end, isLunch] = written.split(/[- ]/);
      await button(t('day.addSegment')).click();
      await setTime(index + 1, 'start', start);
      await setTime(index + 1, 'end', end);
      if (isLunch)
        await segment(index + 1)
          .getByRole('switch')
          .click();
    }
  }

  const locators = { id, text, button, field, row, choice, toggle, segment, dialog };
  const steps = {
    launch,
    runSql,
    back,
    answer,
    save,
    finishOnboarding,
    onboard,
    openSetting,
    setTime,
    enterSegments,
  };
  return { page, t, labels, ...locators, ...steps };
}
