import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Tile } from './Tile';

const CHEVRON = <Icon name="chevron-forward" size={18} tone="muted" />;

/**
 * A tile, then a title over its `subtitle` and `children`. `value` sits beside them, or drops
 * below when space runs out, and `accessory` always ends the row.
 */
export function Row({
  icon,
  emoji,
  initials,
  tone,
  title,
  subtitle,
  value,
  onPress,
  accessory = onPress && CHEVRON,
  children,
  ...props
}) {
  const Box = onPress ? Touchable : View;
  const tile = { icon, emoji, initials, tone };
  return (
    <Box accessible className="flex-row items-center gap-3 px-4 py-3" onPress={onPress} {...props}>
      {(icon ?? emoji ?? initials) && <Tile {...tile} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="max-w-full grow">
          <Text variant="strong">{title}</Text>
          {subtitle && <Text variant="caption">{subtitle}</Text>}
          {children}
        </View>
        {value && <View className="ml-auto max-w-full items-end">{value}</View>}
      </View>
      {accessory}
    </Box>
  );
}
