// Generates ios/ and android/ in a temporary directory and inspects them.

import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { FONT_FAMILY } from 'theme/fonts';
import { GRADIENTS } from 'theme/palette';
import { HOME_URL } from 'widgets/homeUrl';

import { findCaptures, readText } from './support/files';
import { runNode } from './support/runNode';

const EXPO_CLI = require.resolve('expo/bin/cli');
const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');
const [HOME_SCHEME] = HOME_URL.split(':');

let projectRoot;

const readGenerated = (path) => readText(projectRoot, path);

beforeAll(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'fenfall-prebuild-'));
  for (const path of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(path, join(projectRoot, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'), 'junction');
  runNode([EXPO_CLI, 'prebuild', '--no-install'], projectRoot);
}, 300_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

test.each([
  ['ios', ['fenfall-native', 'expo-widgets', '@expo/ui']],
  ['android', ['fenfall-native', 'react-native-notify-kit']],
])('%s links only its own widget libraries', (platform, expectedNames) => {
  const runAutolinking = (command) =>
    JSON.parse(runNode([AUTOLINKING_CLI, command, '--platform', platform, '--json'], projectRoot));
  const linkedNames = [
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ];
  const candidates = ['fenfall-native', 'expo-widgets', '@expo/ui', 'react-native-notify-kit'];
  expect(candidates.filter((name) => linkedNames.includes(name))).toEqual(expectedNames);
});

describe('iOS', () => {
  const readPlist = (path) => plist.parse(readGenerated(`ios/${path}`));

  test.each([
    ['Fenfall', 'app.fenfall'],
    ['ExpoWidgetsTarget', 'app.fenfall.widgets'],
  ])('the target %s has the bundle identifier %s', (targetName, expected) => {
    const { getBundleIdentifierFromPbxproj } = IOSConfig.BundleIdentifier;
    expect(getBundleIdentifierFromPbxproj(projectRoot, { targetName })).toBe(expected);
  });

  test.each(['Fenfall', 'ExpoWidgetsTarget'])('%s’s only entitlement is the app group', (name) => {
    expect(readPlist(`${name}/${name}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.app.fenfall'],
    });
  });

  test.each([
    ['NSSupportsLiveActivities', true],
    ['CFBundleLocalizations', ['en', 'zh-Hans']],
    ['UIAppFonts', ['Manrope_500Medium.ttf', 'Manrope_700Bold.ttf', 'Manrope_800ExtraBold.ttf']],
  ])('Info.plist sets %s', (key, expected) => {
    expect(readPlist('Fenfall/Info.plist')[key]).toEqual(expected);
  });

  test('the app handles the widget’s URL scheme', () => {
    const [urlType] = readPlist('Fenfall/Info.plist').CFBundleURLTypes;
    expect(urlType.CFBundleURLSchemes).toContain(HOME_SCHEME);
  });

  test('the app has its Chinese name', () => {
    expect(readGenerated('ios/Fenfall/Supporting/zh-Hans.lproj/InfoPlist.strings')).toMatch(
      /CFBundleDisplayName"? = "薪滴"/,
    );
  });

  test('the extension has the widget that the app writes to, in both sizes', () => {
    const [, name] = readText('src/services/widgetStorage.ios.js').match(/createWidget\('(\w+)'/);
    expect(readGenerated(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium])',
    );
  });

  test('the extension’s only resource is the string catalog', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
    expect(project.pbxResourcesBuildPhaseObj(targetUuid).files).toMatchObject([
      { comment: 'Localizable.xcstrings in Resources' },
    ]);
  });

  test('the string catalog has the widget’s name and description', () => {
    const { strings } = JSON.parse(readGenerated('ios/ExpoWidgetsTarget/Localizable.xcstrings'));
    const widgetSource = readGenerated('ios/ExpoWidgetsTarget/PayWidget.swift');
    expect(Object.keys(strings)).toEqual(findCaptures(widgetSource, /\.\w+\("(.+)"\)/g));
  });
});

describe('Android', () => {
  const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
    AndroidConfig.Manifest;

  const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const readManifest = (path) => readAndroidManifestAsync(join(projectRoot, path));
  const readResource = (path) => readGenerated(`android/app/src/main/res/${path}`);

  /** Applies the manifests from lowest to highest priority, as Gradle's manifest merger does. */
  async function mergePermissions(buildType) {
    const permissions = new Set();
    for (const path of [
      'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
      'node_modules/expo-file-system/android/src/main/AndroidManifest.xml',
      MAIN_MANIFEST,
      `android/app/src/${buildType}/AndroidManifest.xml`,
    ]) {
      const { manifest } = await readManifest(path);
      for (const { $: attributes } of manifest['uses-permission']) {
        const name = attributes['android:name'].replace('android.permission.', '');
        if (attributes['tools:node'] === 'remove') permissions.delete(name);
        else permissions.add(name);
      }
    }
    return [...permissions].sort();
  }

  test('a release build has no network, storage or exact-alarm permission', async () => {
    expect(await mergePermissions('release')).toEqual([
      'FOREGROUND_SERVICE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('a debug build can reach Metro', async () => {
    expect(await mergePermissions('debug')).toContain('INTERNET');
  });

  test('cloud backup is disabled', async () => {
    const application = getMainApplicationOrThrow(await readManifest(MAIN_MANIFEST));
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('the running activity receives the widget’s URL', async () => {
    const manifest = await readManifest(MAIN_MANIFEST);
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain(HOME_SCHEME);
    expect(getMainActivityOrThrow(manifest).$['android:launchMode']).toBe('singleTask');
  });

  test('the app has its Chinese name', () => {
    expect(readResource('values-b+zh+Hans/strings.xml')).toMatch(/"app_name">"?薪滴/);
  });

  test('the three font weights are registered as the theme’s family', () => {
    expect(readGenerated('android/app/src/main/java/app/fenfall/MainApplication.kt')).toContain(
      `"${FONT_FAMILY}", R.font.xml_manrope`,
    );
    const weights = findCaptures(readResource('font/xml_manrope.xml'), /fontWeight="(\d+)"/g);
    expect(weights).toEqual(['500', '700', '800']);
  });

  test('the adaptive icon has all three layers', () => {
    const icon = readResource('mipmap-anydpi-v26/ic_launcher.xml');
    const layers = findCaptures(icon, /<(\w+) android:drawable/g);
    expect(layers).toEqual(['background', 'foreground', 'monochrome']);
  });

  test.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ])('the splash colour in %s is the %s header’s', (directory, scheme) => {
    expect(readResource(`${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${GRADIENTS[scheme].header[0]}<`,
    );
  });
});
