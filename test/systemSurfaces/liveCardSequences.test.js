import fc from 'fast-check';

import { setSettings } from 'context/changes';
import { createLiveCardController } from 'context/systemSurfaces/liveCardController';

import { SEEDED } from '../support/arbitraries';
import { inShanghai } from '../support/plans';
import { createSources, flushPromises } from './fixtures';

/** An operating system whose calls stay pending until the test settles them, newest first. */
function createSystem() {
  const system = { cardCount: 0, maxCardCount: 0, pendingCalls: [] };

  const createMethod = (name, applyEffect) => () =>
    new Promise((resolve, reject) => {
      system.pendingCalls.push((shouldFail) => {
        if (shouldFail) reject(new Error(`${name} failed`));
        else resolve(applyEffect());
      });
    });

  system.liveCard = {
    getPermission: createMethod('getPermission', () => 'granted'),
    update: createMethod('update', () => {}),
    start: createMethod('start', () => {
      system.cardCount += 1;
      system.maxCardCount = Math.max(system.maxCardCount, system.cardCount);
    }),
    end: createMethod('end', () => {
      system.cardCount = 0;
    }),
  };
  return system;
}

async function createSimulation() {
  const app = await createSources({ liveEnabled: true });
  const system = createSystem();
  let killProcess;

  function launchProcess() {
    const liveCard = { ...system.liveCard };
    const stopController = createLiveCardController(liveCard, app).start();
    killProcess = () => {
      // A killed process runs no cleanup, so its calls no longer reach the system.
      for (const name of Object.keys(liveCard)) liveCard[name] = () => new Promise(() => {});
      system.pendingCalls = [];
      stopController();
    };
  }

  const toggleSetting = (name) =>
    app.store.commit(setSettings({ [name]: !app.store.getState().settings[name] }));

  const handlers = {
    foreground: () => app.appState.setForeground(true),
    background: () => app.appState.setForeground(false),
    tick: () => app.clock.tick(),
    jumpToWork: () => app.clock.setTime(inShanghai('2027-01-11 14:00')),
    jumpToLunch: () => app.clock.setTime(inShanghai('2027-01-11 12:30')),
    jumpToEvening: () => app.clock.setTime(inShanghai('2027-01-11 19:00')),
    toggleCard: () => toggleSetting('liveEnabled'),
    toggleHiding: () => toggleSetting('hideLiveOnBackground'),
    enableCard: () => app.store.commit(setSettings({ liveEnabled: true })),
    enableHiding: () => app.store.commit(setSettings({ hideLiveOnBackground: true })),
    resolveCall: () => system.pendingCalls.pop()?.(false),
    rejectCall: () => system.pendingCalls.pop()?.(true),
    async resolveAllCalls() {
      while (system.pendingCalls.length > 0) await runEvents(['resolveCall']);
    },
    killAndLaunch() {
      killProcess();
      app.appState.setForeground(true);
      launchProcess();
    },
  };

  async function runEvents(events) {
    for (const event of events) {
      await handlers[event]();
      await flushPromises();
    }
  }

  launchProcess();
  await flushPromises();
  return { system, runEvents };
}

const anyEvents = fc.array(
  fc.oneof(
    fc.constantFrom('foreground', 'background', 'killAndLaunch', 'toggleCard', 'toggleHiding'),
    fc.constantFrom('tick', 'jumpToWork', 'jumpToLunch', 'jumpToEvening', 'enableCard'),
    fc.constantFrom('resolveCall', 'resolveAllCalls', 'rejectCall'),
  ),
  { maxLength: 80, size: 'max' },
);

/** Runs random events followed by `finalEvents`, then passes the system to `checkSystem`. */
const assertAfterAnyEvents = (finalEvents, checkSystem) =>
  fc.assert(
    fc.asyncProperty(anyEvents, async (events) => {
      const { system, runEvents } = await createSimulation();
      await runEvents([...events, ...finalEvents, 'resolveAllCalls']);
      checkSystem(system);
    }),
    { ...SEEDED, numRuns: 1000 },
  );

test('two cards never exist at once', () =>
  assertAfterAnyEvents([], (system) => expect(system.maxCardCount).toBeLessThanOrEqual(1)));

test('no card remains after a hiding background', () =>
  assertAfterAnyEvents(['enableHiding', 'foreground', 'background'], (system) =>
    expect(system.cardCount).toBe(0),
  ));

test('a return during work always ends with one card', () =>
  assertAfterAnyEvents(['enableCard', 'background', 'jumpToWork', 'foreground'], (system) =>
    expect(system.cardCount).toBe(1),
  ));
