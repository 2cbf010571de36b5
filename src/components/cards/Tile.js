import { View } from 'react-native';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** The tinted square that leads a row. It holds an `icon`, an `emoji` or `initials`. */
export function Tile({ icon, emoji, initials, tone = 'primary' }) {
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded-input bg-${tone}Tint`}
    >
      {icon ? (
        <Icon name={icon} size={22} tone={tone} />
      ) : (
        <Text
          variant="figure"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: emoji ? 24 : 14 }}
        >
          {emoji ?? initials}
        </Text>
      )}
    </View>
  );
}
