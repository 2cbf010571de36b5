import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useHalfwayDate, useMotion } from 'hooks';
import { CONFETTI_COLOURS } from 'theme/palette';

const PIECE_COUNT = 44;
const SHOWER_MS = 3400;

/** Spreads pieces evenly over 0–1 without a visible pattern, given an irrational `step`. */
const scatter = (index, step) => (index * step) % 1;

function pieceStyle(index) {
  const [place, delay, speed, drift] = [0.618, 0.414, 0.732, 0.236].map((step) =>
    scatter(index, step),
  );
  const at = (opacity, progress) => ({
    opacity,
    transform: [
      { translateX: (drift - 0.5) * 140 * progress },
      { translateY: 720 * progress },
      { rotate: `${(speed - 0.5) * 1400 * progress}deg` },
    ],
  });
  return {
    position: 'absolute',
    top: -16,
    left: `${place * 100}%`,
    width: 8,
    height: index % 3 === 0 ? 8 : 14,
    borderRadius: index % 3 === 0 ? 4 : 2,
    opacity: 0,
    backgroundColor: CONFETTI_COLOURS[index % CONFETTI_COLOURS.length],
    animationName: { '0%': at(1, 0), '75%': at(1, 0.75), '100%': at(0, 1) },
    animationDelay: delay * 800,
    animationDuration: 1700 + speed * 800,
    animationTimingFunction: 'linear',
  };
}

export function HalfwayConfetti() {
  const date = useHalfwayDate();
  const isMoving = useMotion();
  return date && isMoving && <Shower key={date} />;
}

function Shower() {
  const [pieces, setPieces] = useState(() =>
    Array.from({ length: PIECE_COUNT }, (_, index) => pieceStyle(index)),
  );
  useEffect(() => {
    const timer = setTimeout(() => setPieces(null), SHOWER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!pieces) return null;
  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: 'none' }}
      testID="confetti"
    >
      {pieces.map((style, index) => (
        <Animated.View key={index} style={style} />
      ))}
    </View>
  );
}
