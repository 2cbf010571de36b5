import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from 'react-native-notify-kit';

import { joinWithDots } from 'locales/labels/marks';
import { PALETTES } from 'theme/palette';

const CHANNEL_ID = 'live-card';
// Displaying an id again replaces its notification, so a second card cannot exist.
const NOTIFICATION_ID = 'live-card';

// The library requires a handler. A press only opens the app, which needs no JavaScript.
notifee.onBackgroundEvent(async () => {});

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android reports the same status before the first request and after a refusal.
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return 'requestable';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function displayCard({ stateLabel, amount, amountCaption, asOf, countdown }) {
  const endMs = countdown.targetEpoch * 1000;
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: joinWithDots(`${amount} ${amountCaption}`, asOf),
    body: joinWithDots(stateLabel, countdown.caption),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'fenfall_notification',
      color: PALETTES.light.primary,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default' },
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: endMs,
      // Removes the card of a killed app at the day's end. The value must be positive.
      timeoutAfter: Math.max(endMs - Date.now(), 1),
    },
  });
}

/** The live card as an ongoing notification. docs/widgets.md describes the interface. */
export const deviceLiveCard = {
  permissionName: 'notifications',
  getPermission,

  async requestPermission() {
    await notifee.requestPermission();
    return getPermission();
  },

  openSettings: () => notifee.openNotificationSettings(),

  async start(content) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: content.title,
      // Lock screens can hide a channel of low importance. Without a `sound` this one is silent.
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      lights: false,
      badge: false,
      visibility: AndroidVisibility.PUBLIC,
    });
    await displayCard(content);
  },

  update: displayCard,
  end: () => notifee.cancelDisplayedNotification(NOTIFICATION_ID),
};
