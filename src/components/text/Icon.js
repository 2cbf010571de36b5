import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { usePalette } from 'theme';

export function Icon({ name, size = 20, tone = 'ink' }) {
  const palette = usePalette();
  return (
    // The box keeps the layout still while the icon font loads.
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={palette[tone]} />
    </View>
  );
}
