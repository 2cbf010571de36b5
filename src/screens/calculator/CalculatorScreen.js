import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Frame, IconButton, TitleBar } from 'components';
import { useCalculator, usePrivacyToggle, useWords } from 'hooks';

import { CalculatorTab } from './CalculatorTab';
import { DirectionBar } from './DirectionBar';

const Tabs = createBottomTabNavigator();

export function CalculatorScreen() {
  const { t } = useWords();
  const calculator = useCalculator();
  const privacyToggle = usePrivacyToggle();
  return (
    <Frame>
      <TitleBar
        title={t('calculator.title')}
        action={<IconButton {...privacyToggle} tone="muted" className="-mr-2.5 self-end" />}
      />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <DirectionBar {...props} />}
      >
        {Object.entries(calculator).map(([direction, sums]) => (
          <Tabs.Screen key={direction} name={direction}>
            {() => <CalculatorTab direction={direction} {...sums} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </Frame>
  );
}
