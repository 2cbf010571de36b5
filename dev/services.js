import * as sqlite from 'expo-sqlite';

import { deviceLocale } from 'services/locale';
import { createStorage } from 'services/storage';

import { createDevClock } from './standIns/clock';
import { devAppState, devHomeLink, devLiveCard, storeSnapshot } from './standIns/system';
import { browserTimePicker } from './standIns/timePicker';

export const services = {
  storage: createStorage(sqlite),
  clock: createDevClock(new URLSearchParams(location.search).get('now')),
  appState: devAppState,
  locale: deviceLocale,
  haptics: { tap: () => dispatchEvent(new Event('haptic')) },
  timePicker: browserTimePicker,
  liveCard: devLiveCard,
  homeLink: devHomeLink,
  storeSnapshot,
};
