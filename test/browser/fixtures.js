import { test as base, expect } from '@playwright/test';

import { drive } from '../../dev/browser/driver';
import { serve } from '../../dev/browser/serve';
import { inShanghai } from '../support/plans';

export { expect };

/**
 * `app` drives the web build, whose clock stands still unless `app.pass(seconds)` moves it.
 * Any console error, or any request beyond the app's own files, fails the test.
 */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from this.
    async ({}, provide) => {
      const server = await serve(process.env.WEB_BUILD);
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  async app({ page, context, baseURL, locale }, provide) {
    const faults = [];
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on(
      'request',
      (request) => new URL(request.url()).origin !== baseURL && faults.push(request.url()),
    );

    let heldAt = Date.parse(inShanghai('2027-01-11 10:00'));
    await page.clock.setFixedTime(heldAt);

    async function pass(seconds) {
      heldAt += seconds * 1000;
      await page.clock.setFixedTime(heldAt);
    }

    await provide({ ...drive(page, locale.slice(0, 2)), pass });
    expect(faults).toEqual([]);
  },
});

/** Opens the app at each local time, and checks `[time, state, amount, countdown]`. */
export async function expectMoments(app, moments) {
  for (const [now, state, amount, countdown] of moments) {
    await app.launch(now);
    await expect(app.id('work-state'), now).toHaveText(state);
    await expect(app.id('earned-today'), now).toHaveText(amount);
    await expect(app.id('countdown'), now).toHaveText(countdown);
  }
}
