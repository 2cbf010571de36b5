import { View } from 'react-native';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export function Badge({ label, icon, tone, testID }) {
  return (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-full px-3 py-1.5 bg-${tone}Tint`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="label" tone={tone} testID={testID} className="shrink">
        {label}
      </Text>
    </View>
  );
}
