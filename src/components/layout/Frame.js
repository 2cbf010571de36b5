import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 16;

/** Keeps content to a readable width on a tablet. */
export const PAGE = 'w-full max-w-page self-center px-4';

/** The ground of every screen: clear of the notch and the keyboard, with an optional pinned `footer`. */
export function Frame({ backdrop, footer, children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {children}
        {footer && (
          <View className="bg-background">
            <View className={`${PAGE} gap-2 pt-2`}>{footer}</View>
            <BottomSpace />
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Ends content above the home bar. */
export function BottomSpace() {
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: Math.max(bottom + GUTTER / 2, GUTTER) }} />;
}
