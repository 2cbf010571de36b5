import { readdirSync, readFileSync } from 'node:fs';

import { languageFor, STRINGS } from 'locales';

/** Each key, without its plural ending, with the values that its string takes. */
function outline(strings, path = []) {
  if (typeof strings !== 'string') {
    return Object.assign(
      {},
      ...Object.entries(strings).map(([key, value]) => outline(value, [...path, key])),
    );
  }
  return {
    [path.join('.').replace(/_(one|other)$/, '')]: (strings.match(/{{.+?}}/g) ?? []).sort(),
  };
}

test('both languages have every string, with the same values in it', () => {
  // English names a range's month last, and Chinese first.
  const ranges = {
    'time.dates.rangeStart': expect.anything(),
    'time.dates.rangeEnd': expect.anything(),
  };
  expect(outline(STRINGS.zh)).toEqual({ ...outline(STRINGS.en), ...ranges });
});

test('every key that the source spells out exists', () => {
  const known = Object.keys(outline(STRINGS.en));
  const used = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(`src/${file}`, 'utf8').matchAll(/\bt\('([\w.]+)'/g)])
    .map((match) => match[1]);

  expect(used).toContain('home.earnedToday');
  expect(used.filter((key) => !known.some((each) => `${each}.`.startsWith(`${key}.`)))).toEqual([]);
});

test('the first of the user’s languages that the app speaks wins, and otherwise English', () => {
  expect([['ja', 'zh', 'en'], ['en', 'zh'], ['fr'], [null]].map(languageFor)).toEqual([
    'zh',
    'en',
    'en',
    'en',
  ]);
});
