// The native halves of the widget and notification libraries, so that their JavaScript runs as it is.

import { NativeModules } from 'react-native';

/** The state of the operating system. `resetSystem` initialises it. */
export const system = {};

export const resetSystem = () =>
  Object.assign(system, {
    isPermitted: true,
    isChannelBlocked: false,
    activities: new Set(),
    notifications: new Map(),
    channel: null,
    timeline: null,
    snapshotJson: null,
  });

class LiveActivityFactory {
  start(props, url, staleMs) {
    if (!system.isPermitted) throw new Error('Live Activities are not supported on this device');
    const activity = {
      props: JSON.parse(props),
      url,
      staleMs,
      isEnded: false,
      async update(newProps, newStaleMs) {
        Object.assign(activity, { props: JSON.parse(newProps), staleMs: newStaleMs });
      },
      async end(dismissalPolicy) {
        activity.isEnded = true;
        if (dismissalPolicy === 'immediate') system.activities.delete(activity);
      },
    };
    system.activities.add(activity);
    return activity;
  }

  getInstances() {
    return [...system.activities].filter((activity) => !activity.isEnded);
  }
}

class Widget {
  updateTimeline(timeline) {
    system.timeline = timeline;
  }
}

const getNotificationSettings = async () => ({ authorizationStatus: system.isPermitted ? 1 : 0 });

Object.assign(globalThis.expo.modules, {
  ExpoWidgets: { LiveActivityFactory, Widget },
  FenfallNative: {
    areActivitiesEnabled: () => system.isPermitted,
    endAllActivities: async () => system.activities.clear(),
    storeSnapshot: async (snapshotJson) => Object.assign(system, { snapshotJson }),
  },
});

NativeModules.NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  getNotificationSettings,
  requestPermission() {
    system.isPermitted = true;
    return getNotificationSettings();
  },
  isChannelBlocked: async () => system.isChannelBlocked,
  createChannel: async (channel) => Object.assign(system, { channel }),
  displayNotification: async (options) => system.notifications.set(options.id, options),
  cancelAllNotificationsWithIds: async (ids) =>
    ids.forEach((id) => system.notifications.delete(id)),
};
