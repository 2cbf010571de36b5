import { View } from 'react-native';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** Stands where content would, in an empty or failed state, and says what to do next. */
export function Placard({ icon, tone = 'primary', title, message }) {
  return (
    <View className="items-center gap-1 px-4 py-6">
      <View className={`mb-2 h-16 w-16 items-center justify-center rounded-full bg-${tone}Tint`}>
        <Icon name={icon} size={30} tone={tone} />
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
