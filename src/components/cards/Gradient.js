import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useGradient } from 'theme';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Fills its parent with one of the theme's gradients. */
export function Gradient({ name, locations }) {
  const colors = useGradient(name);
  return (
    <LinearGradient
      {...DIAGONAL}
      colors={colors}
      locations={locations}
      style={StyleSheet.absoluteFill}
    />
  );
}
