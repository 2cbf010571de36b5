import * as sqlite from 'expo-sqlite';

import { deviceAppState } from 'services/appState';
import { deviceLocale } from 'services/locale';
import { createStorage } from 'services/storage';

import { createDevClock } from './standIns/clock';
import { browserTimePicker } from './standIns/timePicker';

export const services = {
  storage: createStorage(sqlite),
  clock: createDevClock(new URLSearchParams(location.search).get('now')),
  appState: deviceAppState,
  locale: deviceLocale,
  haptics: { tap: () => dispatchEvent(new Event('haptic')) },
  timePicker: browserTimePicker,
};
