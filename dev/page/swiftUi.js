// Evaluates the real iOS layouts in the browser: each view is a div, and each modifier is CSS.

import Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, useContext } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';

import { toStopwatch } from 'engine/time/clockTimes';

const ALIGNMENTS = { leading: 'start', trailing: 'end', bottom: 'end', center: 'center' };
const FONT_WEIGHTS = { medium: 500, bold: 700, heavy: 800 };
const ICON_NAMES = {
  'bolt.fill': 'flash',
  'fork.knife': 'restaurant',
  'moon.fill': 'moon',
  'leaf.fill': 'leaf',
};

/** The current time in epoch seconds, for timer text. */
export const NowContext = createContext(0);

const toCssFill = (fill) => (fill.colors ? `linear-gradient(135deg, ${fill.colors})` : fill);
const mergeStyles = (style, modifiers = []) => Object.assign({}, style, ...modifiers);

const MODIFIERS = {
  accessibilityHidden: () => ({}),
  activityBackgroundTint: (background) => ({ background }),
  background: (fill, shape) => ({ background: toCssFill(fill), ...shape }),
  containerBackground: (fill) => ({ background: toCssFill(fill), padding: 16 }),
  font: ({ size, weight }) => ({ fontSize: size, fontWeight: FONT_WEIGHTS[weight] }),
  foregroundStyle: (color) => ({ color }),
  frame: ({ width, height }) => ({ width, height }),
  lineLimit: () => ({ whiteSpace: 'nowrap' }),
  minimumScaleFactor: () => ({}),
  monospacedDigit: () => ({ fontVariantNumeric: 'tabular-nums' }),
  multilineTextAlignment: (alignment) => ({ textAlign: ALIGNMENTS[alignment] }),
  padding: ({ all = 0, horizontal = all, vertical = all, top = vertical }) => ({
    padding: `${top}px ${horizontal}px ${vertical}px`,
  }),
  shapes: { capsule: () => ({ borderRadius: 999 }), circle: () => ({ borderRadius: '50%' }) },
  widgetURL: () => ({}),
};

function createStack(className) {
  return function Stack({ alignment = 'center', spacing = 8, modifiers, children }) {
    const style = mergeStyles({ alignItems: ALIGNMENTS[alignment], gap: spacing }, modifiers);
    return (
      <div className={className} style={style}>
        {children}
      </div>
    );
  };
}

function Text({ timerInterval, modifiers, children }) {
  const now = useContext(NowContext);
  const text = timerInterval
    ? toStopwatch(Math.max(timerInterval.upper / 1000 - now, 0))
    : children;
  return <div style={mergeStyles({}, modifiers)}>{text}</div>;
}

const VIEWS = {
  HStack: createStack('h-stack'),
  VStack: createStack('v-stack'),
  ZStack: createStack('z-stack'),
  Spacer: () => <div className="spacer" />,
  Image: ({ systemName, size }) => (
    <Ionicons aria-hidden name={ICON_NAMES[systemName]} size={size} color="currentColor" />
  ),
  Text,
};

const GLOBALS = { ...VIEWS, ...MODIFIERS, _jsx: jsx, _jsxs: jsxs };

/** Turns a 'widget' function, which Babel has replaced with its source, back into a function. */
export const compileLayout = (source) =>
  new Function(...Object.keys(GLOBALS), `return ${source}`)(...Object.values(GLOBALS));
