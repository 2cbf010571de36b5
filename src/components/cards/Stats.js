import { View } from 'react-native';

import { Text } from '../text/Text';

export function Stats({ children }) {
  return <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">{children}</View>;
}

export function Stat({ label, children }) {
  return (
    <View accessible className="max-w-full items-center">
      {children}
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  );
}
