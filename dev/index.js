// First, because NativeWind throws under the dev server if its runtime loads before the stylesheet.
import '../src/theme/global.css';
import './page/idleCallbackTimeout';

import { registerRootComponent } from 'expo';
import * as sqlite from 'expo-sqlite';

import { DATABASE_NAME } from 'services/storage';

import { LaunchBaseline } from './bench/LaunchBaseline';
import { addFonts } from './page/fonts';
import { becomeSoleTab } from './page/soleTab';
import { services } from './services';
import './page/page.css';

// For the console, the browser tests and the benchmark.
window.fenfall = {
  services,
  runSql: async (sql) => (await sqlite.openDatabaseAsync(DATABASE_NAME)).execAsync(sql),
};

const isBaseline = new URLSearchParams(location.search).has('baseline');
const Root = isBaseline ? LaunchBaseline : require('./page/DevPage').DevPage;

document.documentElement.lang = navigator.language;
addFonts();
becomeSoleTab().then(() => registerRootComponent(Root));
