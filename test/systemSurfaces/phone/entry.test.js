// Boots index.js with the real services. Only the native modules are stand-ins.

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide as hideSplash } from 'expo-splash-screen';
import { AppState, Linking, Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { resetSystem, system } from '../../standIns/nativeModules';
import { press, step, type } from '../../support/launch';
import { instantOf } from '../../support/plans';

import '../../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => require('../../standIns/sqlite').createTestSqlite().openDatabaseAsync(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Asia/Shanghai' }],
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

const [Root] = registerRootComponent.mock.lastCall;

const getCardsJson = () => JSON.stringify([...system.activities, ...system.notifications.values()]);
const getWidgetJson = () =>
  Platform.select({ ios: JSON.stringify(system.timeline), android: system.snapshotJson });

const emitEvent = (emitter, event) =>
  step(() => emitter.addEventListener.mock.calls.forEach(([, listener]) => listener(event)));

function setAppState(state) {
  AppState.currentState = state;
  return emitEvent(AppState, state);
}

// Compiles the WebAssembly up front, so that opening the database needs no real time.
beforeAll(() => initSqlJs());

beforeEach(async () => {
  jest.clearAllMocks();
  jest.setSystemTime(instantOf('2027-01-11 10:00') * 1000);
  resetSystem();
  AppState.currentState = 'active';

  render(<Root />);
  await step(() => {});
  await type('Pay a month', '21750');
  await press('Start earning');
});

test('the app hides the splash screen and reaches Home', () => {
  expect(hideSplash).toHaveBeenCalled();
  expect(screen.getByTestId('work-state')).toHaveTextContent('Working');
});

test('the widgets receive the pay', async () => {
  await step(jest.runOnlyPendingTimers);
  expect(getWidgetJson()).toContain('¥0.0347');
});

test('the card freezes in the background', async () => {
  await press('Turn on');
  await setAppState('background');
  expect(getCardsJson()).toContain('as of 10:00');
});

test('the card does not freeze while the app is inactive', async () => {
  await press('Turn on');
  await setAppState('inactive');
  expect(getCardsJson()).toContain('Working');
  expect(getCardsJson()).not.toContain('as of');
});

test('the widget’s URL opens Home', async () => {
  await press('Settings');
  await emitEvent(Linking, { url: 'fenfall://home' });
  expect(screen.getByTestId('work-state')).toBeOnTheScreen();
});
