// Installs the native modules, which the services require on import.
import { resetSystem, system } from '../../../standIns/nativeModules';

import { deviceLiveCard } from 'services/liveCard';
import { storeSnapshot } from 'services/widgetStorage';

import { instantOf } from '../../../support/plans';
import { createCardContent, createSnapshotJson } from '../../fixtures';

const CONTENT = createCardContent('2027-01-11 10:00');
const DAY_END_MS = instantOf('2027-01-11 18:00') * 1000;

beforeEach(() => {
  resetSystem();
});

test('a snapshot becomes a timeline with timestamps in milliseconds', async () => {
  await storeSnapshot(createSnapshotJson('2027-01-11 10:00'));
  expect(system.timeline.slice(0, 2)).toMatchObject([
    { timestamp: instantOf('2027-01-11 10:00') * 1000, props: { stateSymbol: 'bolt.fill' } },
    { timestamp: instantOf('2027-01-11 12:00') * 1000, props: { stateSymbol: 'fork.knife' } },
  ]);
});

test('a timeline has no undefined value, which UserDefaults would receive as null', async () => {
  await storeSnapshot(createSnapshotJson('2027-01-11 10:00'));
  expect(system.timeline).toStrictEqual(JSON.parse(JSON.stringify(system.timeline)));
});

test('start creates an activity that opens Home and is stale at the day’s end', async () => {
  await deviceLiveCard.start(CONTENT);
  expect([...system.activities]).toMatchObject([
    { props: { amount: '¥125.00' }, url: 'fenfall://home', staleMs: DAY_END_MS },
  ]);
});

test('start rejects when the library throws synchronously', async () => {
  system.isPermitted = false;
  await expect(deviceLiveCard.start(CONTENT)).rejects.toThrow('not supported');
});

test('update changes the props and keeps the stale date', async () => {
  await deviceLiveCard.start(CONTENT);
  await deviceLiveCard.update(createCardContent('2027-01-11 11:00'));
  expect([...system.activities]).toMatchObject([
    { props: { amount: '¥250.00' }, staleMs: DAY_END_MS },
  ]);
});

test('update replaces an activity that iOS ended after 8 hours', async () => {
  await deviceLiveCard.start(CONTENT);
  const [activity] = system.activities;
  activity.isEnded = true;
  await deviceLiveCard.update(createCardContent('2027-01-11 17:00'));
  expect([...system.activities]).toMatchObject([{ props: { amount: '¥875.00' }, isEnded: false }]);
});

test.each([
  ['is running', false],
  ['iOS ended after 8 hours', true],
])('end removes an activity that %s', async (_, isEnded) => {
  await deviceLiveCard.start(CONTENT);
  const [activity] = system.activities;
  activity.isEnded = isEnded;
  await deviceLiveCard.end();
  expect(system.activities.size).toBe(0);
});

test.each([
  ['granted', true],
  ['denied', false],
])('the permission is %s when activities are enabled: %s', async (expected, isPermitted) => {
  system.isPermitted = isPermitted;
  expect(await deviceLiveCard.getPermission()).toBe(expected);
});
