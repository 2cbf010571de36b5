// Runs the iOS layouts in expo-widgets' own JavaScript runtime.

import { toActivityProps, toWidgetProps } from 'widgets/ios/layoutProps';

import { createCardContent, createSnapshot } from '../systemSurfaces/fixtures';
import { instantOf } from '../support/plans';
import { concatenateFiles, findCaptures, readText } from './support/files';
import { buildRuntimeScript, listNodes, loadLayout } from './support/widgetRuntime';

const ACTIVITY_PAYLOAD_LIMIT_BYTES = 4096;

// The extension draws nothing for a view or a modifier that its Swift does not list.
const SUPPORTED_VIEWS = findCaptures(
  readText('node_modules/expo-widgets/ios/Widgets/DynamicView.swift'),
  /case "(\w+)":/g,
);
const SUPPORTED_MODIFIERS = ['@expo/ui', 'expo-widgets'].flatMap((library) =>
  findCaptures(concatenateFiles(`node_modules/${library}/ios`, '.swift'), /register\("(\w+)"/g),
);

const listTexts = (tree) => listNodes(tree).flatMap(({ props }) => props.text ?? []);
const listTimers = (tree) => listNodes(tree).flatMap(({ props }) => props.timerInterval ?? []);
const findModifier = (node, name) => node.props.modifiers.find(({ $type }) => $type === name);

function expectSupportedTree(tree) {
  for (const { type, props } of listNodes(tree)) {
    expect(SUPPORTED_VIEWS).toContain(type);
    for (const { $type } of props.modifiers ?? []) expect(SUPPORTED_MODIFIERS).toContain($type);
  }
}

const WORKING = '2027-01-11 10:00';
const LUNCH = '2027-01-11 12:30';
const DAY_END_MS = instantOf('2027-01-11 18:00') * 1000;

const createEntry = (time, options) => createSnapshot(time, options).timeline[0];

let runtimeScript;

beforeAll(() => {
  runtimeScript = buildRuntimeScript();
}, 300_000);

describe.each([{ isDev: false }, { isDev: true }])('compiled with %j', (options) => {
  let renderWidgetLayout;
  let renderActivityLayout;

  beforeAll(() => {
    renderWidgetLayout = loadLayout('src/widgets/ios/PayWidget.js', runtimeScript, options);
    renderActivityLayout = loadLayout(
      'src/widgets/ios/EarningsActivity.js',
      runtimeScript,
      options,
    );
  });

  describe('the widget', () => {
    const renderWidget = (entry, environment) =>
      renderWidgetLayout(toWidgetProps(entry), {
        widgetFamily: 'systemMedium',
        widgetRenderingMode: 'fullColor',
        widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
        colorScheme: 'light',
        ...environment,
      });

    const RATE = ['¥0.0347', 'a second'];
    const UNTIL_END = 'until off work · 18:00';

    describe.each([
      ['Working', createEntry(WORKING), RATE, UNTIL_END],
      ['Working', createEntry(WORKING, { isMasked: true }), ['¥ ••••', 'a second'], UNTIL_END],
      ['上班中', createEntry(WORKING, { language: 'zh' }), ['¥0.0347', '每秒'], '距下班 · 18:00'],
      ['Lunch break', createEntry(LUNCH), RATE, UNTIL_END],
      ['Off work', createEntry('2027-01-11 19:00'), RATE, 'until work · Tomorrow, 09:00'],
      [
        'Rest day',
        createEntry('2027-01-17 10:00'),
        ['Next work day', ...RATE],
        'until work · Tomorrow, 09:00',
      ],
    ])('in state %#, %s', (stateLabel, entry, rateTexts, caption) => {
      test.each([
        ['systemSmall', ['¥', ...rateTexts]],
        ['systemMedium', ['¥', stateLabel, ...rateTexts, caption]],
      ])('renders %s', (widgetFamily, expectedTexts) => {
        const tree = renderWidget(entry, { widgetFamily });
        expectSupportedTree(tree);
        expect(listTexts(tree)).toEqual(expectedTexts);
      });
    });

    test.each(['systemSmall', 'systemMedium'])('renders a message in %s', (widgetFamily) => {
      const tree = renderWidget(createEntry(WORKING, { calendar: null }), { widgetFamily });
      expectSupportedTree(tree);
      expect(listTexts(tree)).toEqual(['¥', 'Open the app to set pay']);
    });

    test('has a timer to the day’s end', () => {
      expect(listTimers(renderWidget(createEntry(WORKING)))).toEqual([
        { lower: instantOf(WORKING) * 1000, upper: DAY_END_MS },
      ]);
    });

    test('opens Home', () => {
      const tree = renderWidget(createEntry(WORKING));
      expect(findModifier(tree, 'widgetURL').url).toBe('fenfall://home');
    });

    test.each([
      ['light', ['#5560DE', '#6E3FA8']],
      ['dark', ['#262158', '#16213E']],
    ])('has the %s header gradient as its container background', (colorScheme, colors) => {
      const tree = renderWidget(createEntry(WORKING), { colorScheme });
      expect(findModifier(tree, 'containerBackground').style).toMatchObject({ colors });
    });

    test('draws its own background on iOS 16', () => {
      const tree = renderWidget(createEntry(WORKING), { widgetContentMargins: undefined });
      expect(findModifier(tree, 'background').style.type).toBe('linearGradient');
    });

    test('draws the coin as a symbol on a tinted home screen', () => {
      const tree = renderWidget(createEntry(WORKING), { widgetRenderingMode: 'accented' });
      expect(listNodes(tree).map(({ props }) => props.systemName)).toContain('yensign.circle.fill');
    });

    test('renders WidgetKit’s placeholder, which has no props', () => {
      expect(findModifier(renderWidgetLayout({}, {}), 'containerBackground')).toBeDefined();
    });
  });

  describe.each([
    ['Working', '¥125.00', [], createCardContent(WORKING)],
    ['Working', '¥ ••••', [], createCardContent(WORKING, { isMasked: true })],
    ['Lunch break', '¥375.00', ['as of 12:30'], createCardContent(LUNCH, { isForeground: false })],
  ])('the activity for %s, %s, %j', (state, amount, asOf, content) => {
    const renderActivity = () => renderActivityLayout(toActivityProps(content), {});
    const figures = [amount, 'earned today', 'until off work · 18:00'];

    test.each([
      ['banner', [state, ...asOf, '¥', ...figures]],
      ['bannerSmall', [state, amount, ...asOf]],
      ['minimal', ['¥']],
      ['compactLeading', ['¥']],
      ['compactTrailing', [amount, ...asOf]],
      ['expandedLeading', [state]],
      ['expandedTrailing', [...asOf, '¥']],
      ['expandedBottom', figures],
    ])('renders %s', (region, expectedTexts) => {
      const tree = renderActivity()[region];
      expectSupportedTree(tree);
      expect(listTexts(tree)).toEqual(expectedTexts);
    });

    test('has a timer to the day’s end', () => {
      expect(listTimers(renderActivity().banner)).toMatchObject([{ upper: DAY_END_MS }]);
    });
  });
});

test('an activity’s payload is within ActivityKit’s limit', () => {
  const content = createCardContent(WORKING, { language: 'zh', isForeground: false });
  const state = { name: 'EarningsActivity', props: JSON.stringify(toActivityProps(content)) };
  expect(Buffer.byteLength(JSON.stringify(state))).toBeLessThan(ACTIVITY_PAYLOAD_LIMIT_BYTES);
});
