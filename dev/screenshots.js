// Regenerates the images in docs/screenshots from the web build.

import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './browser/chromium';
import { drive } from './browser/driver';
import { serve } from './browser/serve';

const OUTPUT_DIRECTORY = join(__dirname, '../docs/screenshots');
const START_TIME = '2027-01-07T14:36:20';
const DARK = { colorScheme: 'dark' };
const CHINESE = { locale: 'zh-CN' };

const setClock = ({ page }, localTime) =>
  page.evaluate((time) => window.fenfall.services.clock.setTime(time), localTime);

async function enterNightShift(app) {
  await app.openSetting('Schedule');
  await app.row('Friday').click();
  await app.enterSegments('22:00-06:00', '02:00-02:30 lunch');
}

async function showNightShift(app) {
  await enterNightShift(app);
  await app.save();
  await app.launch('2027-01-09T03:00:00');
}

async function showRotation(app) {
  await app.openSetting('Schedule');
  await app.choice('Rotation').click();
  await app.choice('Day, night, off, off').click();
}

async function showSpringFestival(app) {
  await app.openSetting(app.t('overrides.title'));
  await app.button(app.t('overrides.nextMonth')).click();
}

async function showSlackTimer(app) {
  await app.id('open-slack').click();
  for (const [index, time] of ['09:40', '09:58', '11:45', '13:10', '14:24'].entries()) {
    const [label, nextLabel] = index % 2 === 0 ? ['Start', 'Stop'] : ['Stop', 'Start'];
    await setClock(app, `2027-01-07T${time}`);
    await app.button(label).click();
    await app.button(nextLabel).waitFor();
  }
  await setClock(app, START_TIME);
}

/** Each image is a row of scenes. A scene's `prepare(app)` starts on Home. */
const SCENES_BY_IMAGE = {
  'overview.png': [
    {},
    { prepare: showNightShift, pageOptions: DARK },
    { prepare: showRotation },
    { prepare: showSpringFestival, pageOptions: CHINESE },
  ],
  'tools.png': [
    { prepare: showSlackTimer },
    { prepare: (app) => app.id('open-equivalents').click() },
    { prepare: (app) => app.id('open-compare').click(), pageOptions: DARK },
    { prepare: (app) => app.id('open-calculator').click() },
  ],
};

async function captureScene(browser, baseURL, { prepare, pageOptions }) {
  const options = {
    ...PHONE,
    ...pageOptions,
    baseURL,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  };
  const app = drive(await browser.newPage(options), options.locale.slice(0, 2));
  await app.onboard({ now: START_TIME });
  await app.save(app.t('liveCard.offer.decline'));
  await prepare?.(app);
  // Lets the fonts load and the counters leave zero.
  await app.page.waitForTimeout(2500);
  const png = await app.page.screenshot();
  await app.page.close();
  return png;
}

async function saveImageRow(browser, pngs, path) {
  const images = pngs.map(
    (png) =>
      `<img width="390" style="border-radius: 28px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #d9d9e3">${images.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
}

async function generateScreenshots() {
  const server = await serve();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    for (const [fileName, scenes] of Object.entries(SCENES_BY_IMAGE)) {
      const pngs = await Promise.all(
        scenes.map((scene) => captureScene(browser, server.url, scene)),
      );
      await saveImageRow(browser, pngs, join(OUTPUT_DIRECTORY, fileName));
    }
  } finally {
    await browser.close();
    server.close();
  }
}

generateScreenshots();
