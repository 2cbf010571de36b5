// A layout runs in the widget extension and can import nothing, so its theme arrives in its props.

import { GRADIENTS, PALETTES } from 'theme/palette';

import { HOME_URL } from '../homeUrl';

const STATE_SYMBOLS = {
  working: 'bolt.fill',
  lunch: 'fork.knife',
  off: 'moon.fill',
  rest: 'leaf.fill',
};

const { light, dark } = PALETTES;

const createGradient = (colors) => ({
  type: 'linearGradient',
  colors,
  startPoint: { x: 0, y: 0 },
  endPoint: { x: 1, y: 1 },
});

const COIN = {
  // Inside a layout, Babel would escape this character and serialisation would drop the backslash.
  sign: '¥',
  rim: light.coinRim,
  face: createGradient(GRADIENTS.light.coin),
  mark: light.coinMark,
};

const WIDGET_THEME = {
  coin: COIN,
  text: light.white,
  light: { fill: createGradient(GRADIENTS.light.header), badge: light.track },
  dark: { fill: createGradient(GRADIENTS.dark.header), badge: dark.track },
};

/** Converts a snapshot's timeline entry to the props of `PayWidget`. */
export const toWidgetProps = (entry) => ({
  ...entry,
  ...(entry.state && { stateSymbol: STATE_SYMBOLS[entry.state] }),
  url: HOME_URL,
  theme: WIDGET_THEME,
});

/** Converts a card's content to the props of `EarningsActivity`, which is dark in both schemes. */
export const toActivityProps = (content) => ({
  ...content,
  stateSymbol: STATE_SYMBOLS[content.state],
  theme: {
    coin: COIN,
    background: dark.card,
    text: dark.ink,
    secondaryText: dark.muted,
    state: dark[content.state],
    stateTint: dark[`${content.state}Tint`],
  },
});
