import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readText = (...pathParts) => readFileSync(join(...pathParts), 'utf8');

/** Lists the paths under `directory`, at any depth, that end with `extension`. */
export const listFiles = (directory, extension) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => join(directory, name));

export const concatenateFiles = (directory, extension) =>
  listFiles(directory, extension)
    .map((path) => readText(path))
    .join('\n');

/** Returns the distinct values of the first capture group of a global `pattern`. */
export const findCaptures = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map((match) => match[1])),
];
