import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import * as sqlite from 'expo-sqlite';

import { deviceAppState } from 'services/appState';
import { deviceClock } from 'services/clock';
import { deviceHaptics } from 'services/haptics';
import { deviceLocale } from 'services/locale';
import { createStorage } from 'services/storage';
import { deviceTimePicker } from 'services/timePicker';

import App from './App';

const services = {
  storage: createStorage(sqlite),
  clock: deviceClock,
  appState: deviceAppState,
  locale: deviceLocale,
  haptics: deviceHaptics,
  timePicker: deviceTimePicker,
};

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
