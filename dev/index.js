import { registerRootComponent } from 'expo';

import { DevPage } from './page/DevPage';
import { addFonts } from './page/fonts';
import { becomeSoleTab } from './page/soleTab';
import './page/page.css';

document.documentElement.lang = navigator.language;
addFonts();
becomeSoleTab().then(() => registerRootComponent(DevPage));
