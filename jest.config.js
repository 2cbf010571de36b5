// Far from every zone that the tests give the app, so that any use of the process's zone shows.
process.env.TZ = 'Pacific/Honolulu';

const shared = { modulePaths: ['<rootDir>/src'], roots: ['<rootDir>/src', '<rootDir>/test'] };

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/test/app/**/*.test.js',
    '<rootDir>/test/systemSurfaces/phone/*.test.js',
    `<rootDir>/test/systemSurfaces/phone/${platform}/*.test.js`,
  ],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/standIns/stylesheet.js',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  // With a cold cache, a file's first test also compiles every module that it loads lazily.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/app/', '<rootDir>/test/systemSurfaces/phone/'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
