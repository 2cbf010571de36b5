// Inspects the export in dist/. `npm run test:bundles` builds it first, which is too slow for Jest.

const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const { test } = require('node:test');

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const [platform, excludedLibrary] of [
  ['ios', 'react-native-notify-kit'],
  ['android', 'expo-widgets'],
]) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const findSources = (prefix) => sources.filter((path) => path.startsWith(prefix));

  test(`the ${platform} bundle has only its own live card service`, () => {
    assert.deepEqual(findSources('/src/services/liveCard'), [
      `/src/services/liveCard.${platform}.js`,
    ]);
  });

  for (const directory of ['/dev/', '/test/', `/node_modules/${excludedLibrary}/`]) {
    test(`the ${platform} bundle has nothing from ${directory}`, () => {
      assert.deepEqual(findSources(directory), []);
    });
  }
}
