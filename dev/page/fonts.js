import { FONT_FAMILY } from 'theme/fonts';

const FILES = {
  500: require('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf'),
  700: require('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf'),
  800: require('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf'),
};

/** Does for the browser what the expo-font config plugin does for a phone build. */
export function addFonts() {
  for (const [weight, url] of Object.entries(FILES)) {
    const face = new FontFace(FONT_FAMILY, `url("${url}")`, { weight });
    document.fonts.add(face);
    face.load();
  }
}
