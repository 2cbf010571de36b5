// Installs the native modules, which the services require on import.
import { resetSystem, system } from '../../../standIns/nativeModules';

import { deviceLiveCard } from 'services/liveCard';
import { storeSnapshot } from 'services/widgetStorage';

import { instantOf } from '../../../support/plans';
import { AMOUNT_PATTERN, createCardContent, createSnapshotJson } from '../../fixtures';

const NOW = '2027-01-11 10:00';
const DAY_END_MS = instantOf('2027-01-11 18:00') * 1000;

const listNotifications = () => [...system.notifications.values()];

beforeEach(() => {
  resetSystem();
  jest.setSystemTime(instantOf(NOW) * 1000);
});

test('a snapshot reaches the native module unchanged', async () => {
  const json = createSnapshotJson(NOW);
  await storeSnapshot(json);
  expect(system.snapshotJson).toBe(json);
});

test('start displays an ongoing notification that counts down to the day’s end', async () => {
  await deviceLiveCard.start(createCardContent(NOW));
  expect(listNotifications()).toMatchObject([
    {
      title: '¥125.00 earned today',
      body: 'Working · until off work · 18:00',
      android: {
        channelId: system.channel.id,
        ongoing: true,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: DAY_END_MS,
        timeoutAfter: 8 * 3600 * 1000,
      },
    },
  ]);
});

test('the channel is silent and named in the app’s language', async () => {
  await deviceLiveCard.start(createCardContent(NOW, { language: 'zh' }));
  expect(system.channel).toMatchObject({ name: '实时卡片', vibration: false });
  expect(system.channel.sound).toBeUndefined();
});

test('update replaces the notification', async () => {
  await deviceLiveCard.start(createCardContent(NOW));
  await deviceLiveCard.update(createCardContent('2027-01-11 11:00', { isForeground: false }));
  expect(listNotifications()).toMatchObject([{ title: '¥250.00 earned today · as of 11:00' }]);
});

test('an update that arrives after the day’s end still has a positive timeout', async () => {
  jest.setSystemTime(DAY_END_MS + 20);
  await deviceLiveCard.update(createCardContent('2027-01-11 17:59:59'));
  expect(listNotifications()[0].android.timeoutAfter).toBe(1);
});

test('a masked notification has no amount', async () => {
  await deviceLiveCard.start(createCardContent(NOW, { isMasked: true }));
  expect(listNotifications()[0].title).toContain('¥ ••••');
  expect(JSON.stringify(listNotifications())).not.toMatch(AMOUNT_PATTERN);
});

test('end removes the notification', async () => {
  await deviceLiveCard.start(createCardContent(NOW));
  await deviceLiveCard.end();
  expect(listNotifications()).toEqual([]);
});

test.each([
  ['granted', {}],
  ['requestable', { isPermitted: false }],
  ['denied', { isChannelBlocked: true }],
])('the permission is %s for %j', async (expected, systemState) => {
  Object.assign(system, systemState);
  expect(await deviceLiveCard.getPermission()).toBe(expected);
});

test('requestPermission resolves to the permission after the prompt', async () => {
  system.isPermitted = false;
  expect(await deviceLiveCard.requestPermission()).toBe('granted');
});
