import { View } from 'react-native';

import { Card, Gradient, Icon, Text, Touchable } from 'components';
import { useWords } from 'hooks';
import { useIsLargeText } from 'theme';

const ICONS = { slack: 'fish', equivalents: 'cafe', compare: 'podium', calculator: 'calculator' };

export function ToolTiles({ open }) {
  const { t } = useWords();
  const widthClass = useIsLargeText() ? 'min-w-[50%]' : 'min-w-[22%]';
  return (
    <Card className="flex-row flex-wrap gap-y-3 px-1 py-3.5">
      {Object.entries(ICONS).map(([tool, icon]) => (
        <Touchable
          key={tool}
          className={`grow items-center gap-1.5 px-0.5 ${widthClass}`}
          onPress={open[tool]}
          testID={`open-${tool}`}
        >
          <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-input">
            <Gradient name={tool} />
            <Icon name={icon} size={22} tone="white" />
          </View>
          <Text variant="small">{t(`home.tiles.${tool}`)}</Text>
        </Touchable>
      ))}
    </Card>
  );
}
