const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** What each folder of src/ may import, besides itself. */
const MAY_IMPORT = {
  engine: [],
  theme: [],
  locales: ['engine'],
  widgets: ['engine', 'locales', 'theme'],
  services: ['engine', 'locales', 'widgets', 'theme'],
  context: ['engine', 'locales', 'services', 'widgets'],
  hooks: ['engine', 'context'],
  components: ['engine', 'context', 'locales', 'theme'],
  screens: ['engine', 'hooks', 'components', 'locales', 'theme'],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: './src',
    except: [folder, ...allowed].map((name) => `./${name}`),
  })),
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
];

/** The @expo/ui views and modifiers that the iOS layouts use. Their runtime defines them globally. */
const LAYOUT_GLOBALS = `
  HStack Image Spacer Text VStack ZStack
  accessibilityHidden activityBackgroundTint background containerBackground font foregroundStyle
  frame lineLimit minimumScaleFactor monospacedDigit multilineTextAlignment padding shapes widgetURL
`.match(/\w+/g);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expo,
  {
    settings: {
      'import/resolver': {
        node: {
          paths: [`${__dirname}/src`],
          extensions: ['.js', '.json', '.ios.js', '.android.js'],
        },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|unicode-segmenter/)', message: 'The engine is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length!=1]",
          message: 'The engine is handed the time and the zone.',
        },
      ],
    },
  },
  {
    files: ['src/widgets/ios/**'],
    languageOptions: {
      globals: Object.fromEntries(LAYOUT_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: { 'react/jsx-no-undef': ['error', { allowGlobals: true }] },
  },
  {
    files: ['*.js', 'dev/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
