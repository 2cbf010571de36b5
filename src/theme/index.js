import { useColorScheme } from 'react-native';

import { GRADIENTS, PALETTES } from './palette';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** For the props that take a colour. Everything else uses classes. */
export const usePalette = () => PALETTES[useScheme()];

export const useGradient = (name) => GRADIENTS[useScheme()][name];
