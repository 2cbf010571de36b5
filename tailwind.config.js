const { FONT_FAMILY } = require('./src/theme/fonts');
const { PALETTES } = require('./src/theme/palette');

const tokens = Object.keys(PALETTES.light);
const tableOf = (keys, entry) => Object.fromEntries(keys.map(entry));
const variablesOf = (palette) => tableOf(tokens, (token) => [`--${token}`, palette[token]]);

// Type is in rem and space in px, so a browser's text size scales only text, as a phone's does.
const type = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 16, 20, 24, 32];

module.exports = {
  content: { relative: true, files: ['./App.js', './src/**/*.js'] },
  presets: [require('nativewind/preset')],
  // The kit builds these classes from a `tone` prop.
  safelist: tokens.flatMap((token) => [`bg-${token}`, `text-${token}`]),
  theme: {
    colors: {
      transparent: 'transparent',
      ...tableOf(tokens, (token) => [token, `var(--${token})`]),
    },
    spacing: { px: '1px', ...tableOf(steps, (step) => [step, `${step * 4}px`]) },
    fontSize: {
      hero: type(30, 38),
      title: type(22, 30),
      heading: type(18, 25),
      body: type(15, 21),
      caption: type(13, 18),
      small: type(12, 16),
    },
    borderRadius: {
      bar: '4px',
      inner: '10px',
      input: '12px',
      button: '14px',
      card: '18px',
      amount: '22px',
      sheet: '24px',
      full: '9999px',
    },
    extend: {
      fontFamily: { sans: [FONT_FAMILY, 'Noto Color Emoji', 'system-ui', 'sans-serif'] },
      maxWidth: { page: '600px', dialog: '340px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      }),
  ],
};
