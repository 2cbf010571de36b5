// NativeWind compiles classes differently for phones, so the browser tests do not cover this.

import { execSync } from 'node:child_process';

import { screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { launch, press, step } from '../support/launch';
import { mockScrollableNode } from '../support/scrollView';

const PATHS_FROM_HOME = [
  ['Slack', 'Start'],
  ['Equivalents', 'Edit', 'Add', 'Save'],
  ['Compare', 'Add', 'Save'],
  ['Calculator', 'Hide amounts'],
  ['Change today', 'Add segment', 'Back'],
  ['Settings', 'Pay', 'Save'],
  ['Settings', 'Schedule', /^Monday/, 'Copy to weekdays'],
  ['Settings', 'Date overrides', 'Next month', 'Add'],
];

const stylesheet = execSync('npx tailwindcss --no-autoprefixer --input src/theme/global.css', {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  mockScrollableNode();
  setupAllComponents();
  registerCSS(stylesheet, { inlineRem: 16 });
});

test('text gets the bundled font and its type size', async () => {
  await launch();
  expect(screen.getByText('Next 7 days')).toHaveStyle({
    fontFamily: 'Manrope',
    fontWeight: '700',
    fontSize: 18,
    lineHeight: 25,
  });
});

test('a button is at least 44 points high', async () => {
  await launch();
  expect(screen.getByRole('button', { name: 'Change today' })).toHaveStyle({ minHeight: 44 });
});

test('a placeholder gets the muted colour', async () => {
  await launch();
  await press('Calculator');
  expect(screen.getByLabelText('Rent')).toHaveProp('placeholderTextColor', '#5f6070');
});

test.each([
  ['light', '#08734f'],
  ['dark', '#4ade9f'],
])('theme colours resolve in the %s scheme', async (scheme, expectedColor) => {
  await launch();
  await step(() => colorScheme.set(scheme));
  expect(screen.getByTestId('work-state')).toHaveStyle({ color: expectedColor });
});

test.each(PATHS_FROM_HOME.map((buttonNames) => [buttonNames]))(
  'the screens along %j use no unsupported style',
  async (buttonNames) => {
    await launch();
    for (const name of buttonNames) await press(name);
    expect([...getWarnings()]).toEqual([]);
  },
);
