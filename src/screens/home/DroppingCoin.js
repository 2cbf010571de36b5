import Animated, { css } from 'react-native-reanimated';

import { Coin } from 'components';
import { useCoinCount } from 'hooks';

const at = (opacity, translateX, translateY, scale) => ({
  opacity,
  transform: [{ translateX }, { translateY }, { scale }],
});

// Keyframes run off the JavaScript thread, so a coin costs one render.
const styles = css.create({
  coin: {
    position: 'absolute',
    top: 0,
    right: '10%',
    opacity: 0,
    pointerEvents: 'none',
    animationDuration: 850,
    animationTimingFunction: 'ease-in-out',
    animationName: css.keyframes({
      '0%': at(0, 0, -22, 0.6),
      '30%': at(1, -4, -6, 1.1),
      '75%': at(1, -22, 34, 0.9),
      '100%': at(0, -36, 44, 0.4),
    }),
  },
});

export function DroppingCoin() {
  const count = useCoinCount();
  if (count === 0) return null;
  return (
    <Animated.View key={count} style={styles.coin} testID="coin">
      <Coin size={28} />
    </Animated.View>
  );
}
