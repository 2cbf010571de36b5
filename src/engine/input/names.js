import { countGraphemes } from 'unicode-segmenter/grapheme';

// No real character is longer, so text beyond this is refused without counting it.
const MAX_UNITS_PER_CHARACTER = 16;

/** Trims a name and counts its characters as people see them, so a family emoji is one. */
export function parseName(text, { max }) {
  const value = text.trim();
  if (value === '') return { error: { code: 'noName' } };

  const isTooLong = value.length > max * MAX_UNITS_PER_CHARACTER || countGraphemes(value) > max;
  return isTooLong ? { error: { code: 'nameTooLong', max } } : { value };
}

export function parseSymbol(text) {
  const { value } = parseName(text, { max: 1 });
  return value ? { value } : { error: { code: 'notOneSymbol' } };
}
