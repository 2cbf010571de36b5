/** Starting on Home, opens every other screen, sheet and dialog, and calls `visit(name)` at each. */
export async function visitAllScreens(app, visit) {
  await visit('home');
  await visitSlack(app, visit);
  await visitEquivalents(app, visit);
  await visitCompare(app, visit);
  await visitCalculator(app, visit);
  await visitSettings(app, visit);
  await visitSchedule(app, visit);
  await visitOverrides(app, visit);
}

async function visitSlack({ t, id, button, back }, visit) {
  await id('open-slack').click();
  await id('slack-today').waitFor();
  await visit('slack');
  await button(t('slack.start')).click();
  await button(t('slack.stop')).waitFor();
  await visit('slack-running');
  await back();
  await visit('home-slacking');
}

async function visitEquivalents({ t, id, answer, back }, visit) {
  await id('open-equivalents').click();
  await id('equivalent').first().click({ trial: true });
  await visit('equivalents');
  await answer(t('common.edit'));
  await visit('equivalents-editor');
  await id('editable-equivalent').first().click();
  await visit('equivalent-form');
  await back(2);
}

async function visitCompare({ id, back }, visit) {
  await id('open-compare').click();
  await visit('compare');
  await id('figure').first().click();
  await visit('figure-form');
  await back(2);
}

async function visitCalculator({ page, t, id, back }, visit) {
  await id('open-calculator').click();
  await visit('calculator');
  await page.getByRole('tab', { name: t('calculator.tabs.toGross') }).click();
  await visit('calculator-to-gross');
  await back();
}

async function visitSettings({ t, id, button, row, answer, back }, visit) {
  await id('open-settings').click();
  await visit('settings');
  await button(t('settings.reset')).click();
  await visit('reset-question');
  await answer(t('common.cancel'));
  await row(t('pay.title')).click();
  await visit('pay');
  await back(2);
}

async function visitSchedule({ t, labels, button, row, choice, answer, back, openSetting }, visit) {
  await openSetting(t('schedule.title'));
  await visit('schedule');
  await row(labels.weekday(5)).click();
  await visit('day-editor');
  await row(t('day.start')).click();
  await visit('time-picker');
  await answer(t('common.done'));
  await button(t('day.copy.week')).click();
  await visit('copy-to-weekdays');
  await answer(t('common.close'));
  await back();
  await choice(t('schedule.kinds.rotation')).click();
  await visit('rotation-presets');
  await choice(t('rotation.presets.dayNight.name')).click();
  await visit('rotation');
  await back();
  await answer(t('common.discard.confirmLabel'));
  await back();
}

async function visitOverrides({ t, button, back, openSetting }, visit) {
  await openSetting(t('overrides.title'));
  await button(t('overrides.nextMonth')).click();
  await visit('overrides');
  await button(t('common.add')).click();
  await visit('add-override');
  await back(3);
  await button(t('home.changeToday')).click();
  await visit('change-today');
  await back();
}
