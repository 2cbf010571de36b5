import { useColorScheme, useWindowDimensions } from 'react-native';

import { GRADIENTS, PALETTES } from './palette';

const LARGE_FONT_SCALE = 1.3;

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** For the props that take a colour. Everything else uses classes. */
export const usePalette = () => PALETTES[useScheme()];

export const useGradient = (name) => GRADIENTS[useScheme()][name];

/** Whether the system font scale is large enough that grids need fewer columns. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
