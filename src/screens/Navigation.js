import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useMotion, useSetting } from 'hooks';
import { usePalette, useScheme } from 'theme';

import { HomeScreen } from './home/HomeScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';

const Stack = createNativeStackNavigator();

// Loaded when first opened, so that launch pays only for Home.
const INNER_SCREENS = {
  Settings: () => require('./settings/SettingsScreen').SettingsScreen,
  Pay: () => require('./settings/PayScreen').PayScreen,
  Schedule: () => require('./schedule/ScheduleScreen').ScheduleScreen,
  DayEditor: () => require('./schedule/DayEditorScreen').DayEditorScreen,
  Overrides: () => require('./overrides/OverridesScreen').OverridesScreen,
  OverrideEditor: () => require('./overrides/OverrideEditorScreen').OverrideEditorScreen,
  Slack: () => require('./slack/SlackScreen').SlackScreen,
  EquivalentsEditor: () => require('./equivalents/EquivalentsEditorScreen').EquivalentsEditorScreen,
  EquivalentForm: () => require('./equivalents/EquivalentFormScreen').EquivalentFormScreen,
  Compare: () => require('./compare/CompareScreen').CompareScreen,
  FigureForm: () => require('./compare/FigureFormScreen').FigureFormScreen,
  Calculator: () => require('./calculator/CalculatorScreen').CalculatorScreen,
};

export function Navigation() {
  const isOnboarded = useSetting('onboarded').isOn;
  const animation = useMotion() ? 'default' : 'none';
  const { background } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isOnboarded ? (
          <Stack.Screen name="Home" component={HomeScreen} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key drops whatever is open when a reset brings onboarding back. */}
        <Stack.Group navigationKey={String(isOnboarded)}>
          {Object.entries(INNER_SCREENS).map(([name, load]) => (
            <Stack.Screen key={name} name={name} getComponent={load} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
