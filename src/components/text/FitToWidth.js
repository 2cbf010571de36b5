import { useState } from 'react';
import { View } from 'react-native';

const NARROWEST_CARD = 240;
const LINE_HEIGHT = 1.25;

/** Calls `children` with the largest type, up to `maxSize`, at which a line of `ems` fits. */
export function FitToWidth({ ems, maxSize, children }) {
  const [width, setWidth] = useState(NARROWEST_CARD);
  const fontSize = Math.min(maxSize, Math.floor(width / ems));

  return (
    <View
      className="justify-center self-stretch"
      style={{ height: maxSize * LINE_HEIGHT }}
      // A covered screen measures zero.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {children({ fontSize, lineHeight: fontSize * LINE_HEIGHT })}
    </View>
  );
}
