import { View } from 'react-native';

import { Text } from '../text/Text';
import { Gradient } from './Gradient';

export function Coin({ size }) {
  return (
    <View
      aria-hidden
      className="rounded-full bg-coinRim"
      style={{ width: size, height: size, padding: size / 14 }}
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full">
        <Gradient name="coin" />
        <Text
          variant="figure"
          tone="coinMark"
          allowFontScaling={false}
          style={{ fontSize: size / 2 }}
        >
          ¥
        </Text>
      </View>
    </View>
  );
}
