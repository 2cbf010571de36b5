import { ScrollView, View } from 'react-native';

import { BottomSpace, Frame, PAGE } from './Frame';
import { TitleBar } from './TitleBar';

export function Screen({ title, action, footer, children }) {
  return (
    <Frame footer={footer}>
      <TitleBar title={title} action={action} />
      <Page>
        {children}
        {!footer && <BottomSpace />}
      </Page>
    </Frame>
  );
}

/** A scrolling column of cards. */
export function Page({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className={`${PAGE} gap-3 pb-2 pt-0.5`}>{children}</View>
    </ScrollView>
  );
}
