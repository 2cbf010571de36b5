import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import * as sqlite from 'expo-sqlite';

import { deviceAppState } from 'services/appState';
import { deviceClock } from 'services/clock';
import { deviceHaptics } from 'services/haptics';
import { deviceHomeLink } from 'services/homeLink';
import { deviceLiveCard } from 'services/liveCard';
import { deviceLocale } from 'services/locale';
import { createStorage } from 'services/storage';
import { deviceTimePicker } from 'services/timePicker';
import { storeSnapshot } from 'services/widgetStorage';

import App from './App';

const services = {
  storage: createStorage(sqlite),
  clock: deviceClock,
  appState: deviceAppState,
  locale: deviceLocale,
  haptics: deviceHaptics,
  timePicker: deviceTimePicker,
  liveCard: deviceLiveCard,
  homeLink: deviceHomeLink,
  storeSnapshot,
};

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
