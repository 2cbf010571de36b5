import { createLiveActivity } from 'expo-widgets';
import { Linking } from 'react-native';

import { HOME_URL } from 'widgets/homeUrl';
import { EarningsActivity } from 'widgets/ios/EarningsActivity';
import { toActivityProps } from 'widgets/ios/layoutProps';

import { FenfallNative } from './nativeModule';

const factory = createLiveActivity('EarningsActivity', EarningsActivity);

const getPermission = async () => (FenfallNative.areActivitiesEnabled() ? 'granted' : 'denied');

const getStaleDate = ({ countdown }) => new Date(countdown.targetEpoch * 1000);

async function startActivity(content) {
  factory.start(toActivityProps(content), HOME_URL, getStaleDate(content));
}

async function endActivities() {
  for (const activity of factory.getInstances()) await activity.end('immediate');
  // getInstances omits an activity that iOS ended at its 8-hour limit and still displays.
  await FenfallNative.endAllActivities();
}

async function updateActivity(content) {
  const [activity] = factory.getInstances();
  if (activity) {
    await activity.update(toActivityProps(content), getStaleDate(content));
  } else {
    // The app stayed open past the 8-hour limit, and an ended activity cannot be updated.
    await endActivities();
    await startActivity(content);
  }
}

/** The live card as a Live Activity. docs/widgets.md describes the interface. */
export const deviceLiveCard = {
  permissionName: 'liveActivities',
  getPermission,
  // iOS has no request API: it prompts on the lock screen, under the first activity.
  requestPermission: getPermission,
  openSettings: () => Linking.openSettings(),
  start: startActivity,
  update: updateActivity,
  end: endActivities,
};
