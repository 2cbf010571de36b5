// Each tone from `primary` to `error` has a tint, on which it reads at a contrast of 4.5 or more.
const light = {
  background: '#F6F6F8',
  card: '#FFFFFF',
  line: '#E5E5EA',
  ink: '#16142B',
  muted: '#5F6070',
  primary: '#5429E0',
  primaryTint: '#EEEAFC',
  onPrimary: '#FFFFFF',
  working: '#08734F',
  workingTint: '#DDF5EA',
  lunch: '#8F5200',
  lunchTint: '#FFF0D6',
  rest: '#1D5FC4',
  restTint: '#E2EDFD',
  off: '#5F6070',
  offTint: '#ECECF1',
  error: '#C62828',
  errorTint: '#FDE7E7',
  frost: '#FFFFFFF0',
  track: '#16142B1F',
  switchOff: '#8E8E9C',
  white: '#FFFFFF',
  glass: '#FFFFFF2E',
  scrim: '#00000080',
  gold: '#F0A81E',
  sky: '#3B8DF5',
  coinRim: '#FFE9A8',
  coinMark: '#7A4A00',
};

const dark = {
  ...light,
  background: '#0E1621',
  card: '#1A2332',
  line: '#2A3441',
  ink: '#FFFFFF',
  muted: '#A8B4C0',
  primary: '#B39DFF',
  primaryTint: '#2B2A52',
  onPrimary: '#14102B',
  working: '#4ADE9F',
  workingTint: '#12372F',
  lunch: '#FFC15E',
  lunchTint: '#3B3020',
  rest: '#8AB8FF',
  restTint: '#1B3050',
  off: '#A8B4C0',
  offTint: '#2A3441',
  error: '#FF8A8A',
  errorTint: '#40242C',
  frost: '#FFFFFF14',
  track: '#FFFFFF24',
  switchOff: '#667385',
  scrim: '#000000A6',
};

export const PALETTES = { light, dark };

const accents = {
  coin: ['#FFDE7A', '#F0A81E'],
  slack: ['#11998E', '#2FD07F'],
  equivalents: ['#F062A6', '#F5576C'],
  compare: ['#3B8DF5', '#14BFE0'],
  calculator: ['#667EEA', '#764BA2'],
};

export const GRADIENTS = {
  light: { ...accents, header: ['#5560DE', '#6E3FA8'] },
  dark: { ...accents, header: ['#262158', '#16213E'] },
};

export const CONFETTI_COLOURS = Object.values(accents).flat();

export const CARD_SHADOW = { boxShadow: '0 1px 3px #16142B0D' };
