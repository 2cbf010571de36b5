import { View } from 'react-native';

import { Icon, Text, Touchable } from 'components';
import { useWords } from 'hooks';

const ICONS = { toNet: 'arrow-down-circle', toGross: 'arrow-up-circle' };

/** The tab bar. Unlike the stock one, it grows with large text. */
export function DirectionBar({ state, navigation, insets }) {
  const { t } = useWords();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ name }, index) => {
        const isChosen = index === state.index;
        const tone = isChosen ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isChosen}
            className="flex-1 items-center gap-1 py-2"
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={isChosen ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
            <Text variant="small" tone={tone}>
              {t(`calculator.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
