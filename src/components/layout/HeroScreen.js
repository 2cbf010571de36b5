import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';

import { Gradient } from '../cards/Gradient';
import { BottomSpace, Frame, PAGE } from './Frame';

// The body covers the lower half, so the gradient runs its course above that.
const HEADER_STOPS = [0, 0.6];

/** A gradient `header` with a rounded body overlapping it. */
export function HeroScreen({ header, footer, children }) {
  return (
    <Frame backdrop={<Gradient name="header" locations={HEADER_STOPS} />} footer={footer}>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View className={`${PAGE} gap-4 py-4`}>{header}</View>
        <View className="grow rounded-t-sheet bg-background">
          <View className={`${PAGE} gap-3 pb-2 pt-4`}>{children}</View>
          {!footer && <BottomSpace />}
        </View>
      </ScrollView>
    </Frame>
  );
}

function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}
