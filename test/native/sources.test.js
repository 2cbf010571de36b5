// Static checks of modules/fenfall-native, which no test compiles.

import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { setFlagsFromString } from 'node:v8';

import { XML } from 'expo/config-plugins';
import { Language, Parser } from 'web-tree-sitter';

import { STRINGS } from 'locales';
import { GRADIENTS, PALETTES } from 'theme/palette';
import { HOME_URL } from 'widgets/homeUrl';

import { createSnapshot } from '../systemSurfaces/fixtures';
import { concatenateFiles, findCaptures, listFiles, readText } from './support/files';

const IOS_DIRECTORY = 'modules/fenfall-native/ios';
const ANDROID_DIRECTORY = 'modules/fenfall-native/android/src/main';

const KOTLIN_SOURCE = concatenateFiles(ANDROID_DIRECTORY, '.kt');
const SWIFT_SOURCE = concatenateFiles(IOS_DIRECTORY, '.swift');
const XML_SOURCE = concatenateFiles(ANDROID_DIRECTORY, '.xml');

function expectNonEmptySubset(values, allowedValues) {
  expect(values).not.toHaveLength(0);
  expect(values.filter((value) => !allowedValues.includes(value))).toEqual([]);
}

describe.each([
  ['swift', listFiles(IOS_DIRECTORY, '.swift')],
  ['kotlin', listFiles(ANDROID_DIRECTORY, '.kt')],
])('the %s parser', (language, paths) => {
  let parser;

  beforeAll(async () => {
    // Optimising the Swift grammar's WebAssembly would delay the process's exit by several seconds.
    setFlagsFromString('--liftoff-only');
    await Parser.init();
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
    parser = new Parser().setLanguage(await Language.load(readFileSync(grammarPath)));
  });

  test.each(paths)('accepts %s', (path) => {
    expect(parser.parse(readText(path)).rootNode.hasError).toBe(false);
  });

  test('rejects a file with a missing brace', () => {
    expect(parser.parse(readText(paths[0]).replace('}', '')).rootNode.hasError).toBe(true);
  });
});

describe('Android resources', () => {
  async function readValues(path, type) {
    const { resources } = await XML.parseXMLAsync(readText(ANDROID_DIRECTORY, 'res', path));
    return Object.fromEntries(resources[type].map((element) => [element.$.name, element._]));
  }

  /** Converts #RRGGBBAA to Android's #AARRGGBB. */
  const toAndroidColor = (color) => `#${color.slice(7)}${color.slice(1, 7)}`;

  test.each(listFiles(ANDROID_DIRECTORY, '.xml'))('%s is well-formed', async (path) => {
    await expect(XML.parseXMLAsync(readText(path))).resolves.toBeTruthy();
  });

  test('every resource that Kotlin, XML or JavaScript references is declared', () => {
    const declared = [
      ...listFiles(`${ANDROID_DIRECTORY}/res`, '.xml').map(
        (path) => `${basename(dirname(path))}/${basename(path, '.xml')}`,
      ),
      ...findCaptures(XML_SOURCE, /@\+(id\/\w+)/g),
      ...[...XML_SOURCE.matchAll(/<(color|string|style) name="([\w.]+)"/g)].map(
        ([, type, name]) => `${type}/${name}`,
      ),
    ];
    const [, smallIcon] = readText('src/services/liveCard.android.js').match(/smallIcon: '(\w+)'/);
    const referenced = [
      ...findCaptures(KOTLIN_SOURCE, /(?<!android\.)\bR\.(\w+\.\w+)/g).map((reference) =>
        reference.replace('.', '/'),
      ),
      ...findCaptures(XML_SOURCE, /@(\w+\/[\w.]+)/g),
      `drawable/${smallIcon}`,
    ];
    expectNonEmptySubset(referenced, declared);
  });

  test('the layout has only views that RemoteViews can inflate', () => {
    const layout = readText(ANDROID_DIRECTORY, 'res/layout/fenfall_widget.xml');
    const remoteViews = ['Chronometer', 'FrameLayout', 'ImageView', 'LinearLayout', 'TextView'];
    expectNonEmptySubset(findCaptures(layout, /<(\w+)/g), remoteViews);
  });

  test.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ])('the colours in %s are the %s theme’s', async (directory, scheme) => {
    const { header, coin } = GRADIENTS[scheme];
    const palette = PALETTES[scheme];
    expect({
      ...(await readValues('values/colors.xml', 'color')),
      ...(await readValues(`${directory}/colors.xml`, 'color')),
    }).toEqual({
      fenfall_header_start: header[0],
      fenfall_header_end: header[1],
      fenfall_coin_start: coin[0],
      fenfall_coin_end: coin[1],
      fenfall_coin_rim: palette.coinRim,
      fenfall_coin_mark: palette.coinMark,
      fenfall_text: palette.white,
      fenfall_badge: toAndroidColor(palette.track),
    });
  });

  test.each([
    ['values', 'en'],
    ['values-b+zh+Hans', 'zh'],
  ])('the placeholder in %s is the app’s', async (directory, language) => {
    const strings = await readValues(`${directory}/strings.xml`, 'string');
    expect(strings.fenfall_widget_set_pay).toBe(STRINGS[language].widget.setPay);
  });
});

test('each widget provider is a private receiver of widget updates', async () => {
  const { manifest } = await XML.parseXMLAsync(readText(ANDROID_DIRECTORY, 'AndroidManifest.xml'));
  const providerNames = findCaptures(KOTLIN_SOURCE, /^class (\w+) : PayWidgetProvider/gm);
  const updateAction = { $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } };

  expect(manifest.application[0].receiver).toMatchObject(
    providerNames.map((name) => ({
      $: { 'android:name': `app.fenfall.widgets.${name}`, 'android:exported': 'false' },
      'intent-filter': [{ action: expect.arrayContaining([updateAction]) }],
      'meta-data': [{ $: { 'android:name': 'android.appwidget.provider' } }],
    })),
  );
});

test('Kotlin reads only keys that a snapshot has', () => {
  const snapshotKeys = findCaptures(
    JSON.stringify(createSnapshot('2027-01-11 10:00')),
    /"(\w+)":/g,
  );
  const readKeys = findCaptures(
    KOTLIN_SOURCE,
    /\.(?:has|optString|get(?:String|Long|JSON\w+))\("(\w+)"\)/g,
  );
  expectNonEmptySubset(readKeys, snapshotKeys);
});

test('an Android widget opens the URL that the app listens for', () => {
  expect(KOTLIN_SOURCE).toContain(`HOME_URL = "${HOME_URL}"`);
});

test.each([
  { platform: 'ios', nativeSource: SWIFT_SOURCE },
  { platform: 'android', nativeSource: KOTLIN_SOURCE },
])('the $platform services call only functions that the module defines', (testCase) => {
  const services = concatenateFiles('src/services', `.${testCase.platform}.js`);
  expectNonEmptySubset(
    findCaptures(services, /FenfallNative\.(\w+)/g),
    findCaptures(testCase.nativeSource, /Function\("(\w+)"\)/g),
  );
});

test('the activity attributes have the same fields as expo-widgets’', () => {
  function listFields(source) {
    const [declaration] = source.match(/^struct LiveActivityAttributes: .+?^}/ms);
    return findCaptures(declaration, /var (.+)/g);
  }
  const librarySource = concatenateFiles('node_modules/expo-widgets/ios', '.swift');
  expect(listFields(SWIFT_SOURCE)).toEqual(listFields(librarySource));
});

test('the directory excluded from iCloud backup is expo-sqlite’s', () => {
  const [, pathExpression] = SWIFT_SOURCE.match(/documentsDirectory(\.\w+\("\w+"\))/);
  expect(readText('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
    `documentDirectory?${pathExpression}`,
  );
});
