const UNITS = /^(?:¥|rmb|cny)\s*|\s*(?:元|块钱?|¥|yuan|rmb|cny)$/g;
const PERCENT = /\s*%$/;
const POWERS_OF_TEN = { k: 3, 千: 3, w: 4, 万: 4, 百万: 6, 千万: 7, 亿: 8, 万亿: 12 };
const NUMERAL = new RegExp(`^([\\d., ]+?) ?(${Object.keys(POWERS_OF_TEN).join('|')})?$`);
const SPOKEN_TENTHS = /^(\d+)[万w](\d)千?$/; // 1万5 is 1.5万
const MAX_LENGTH = 40;

// Each captures the whole part, then the decimals. The first that fits wins.
const NOTATIONS = [
  /^(\d*)(?:\.(\d*))?$/, // 21750.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 21,750.5
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 21 750,5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/, // 21.750,5
  /^(\d*),(\d*)$/, // 21750,5: some keypads offer only a comma
];

const refuse = (code, details) => ({ error: { code, ...details } });

/**
 * Reads a number as people type it. Gives its `{ value }` in hundredths, so yuan come back as fen,
 * or an `{ error }` whose `code` names the cause. `min` and `max` are in the unit that is typed.
 */
export function parseHundredths(text, { min = 0, max, isOptional = false, isPercent = false }) {
  const typed = text.trim();
  if (typed === '') return isOptional ? { value: 0 } : refuse('empty');
  if (typed.length > MAX_LENGTH) return refuse('tooManyDigits');

  const bare = tidy(typed)
    .replace(isPercent ? PERCENT : UNITS, '')
    .replace(SPOKEN_TENTHS, '$1.$2万');
  if (/^[-−–—] ?¥?[\d.,]/.test(bare)) return refuse('negative');

  const [, digits = '', multiplier] = bare.match(NUMERAL) ?? [];
  if (!/\d/.test(digits)) return refuse('notANumber');
  if (isAmbiguous(digits, multiplier)) return refuse('ambiguous');

  const notation = NOTATIONS.find((pattern) => pattern.test(digits));
  if (!notation) return refuse('separators');

  const [, whole, decimals = ''] = digits.match(notation);
  const places = 2 + (POWERS_OF_TEN[multiplier] ?? 0);
  if (/[1-9]/.test(decimals.slice(places))) return refuse('tooPrecise');

  const value = Number(whole.replace(/\D/g, '') + decimals.slice(0, places).padEnd(places, '0'));
  return min <= value / 100 && value / 100 <= max ? { value } : refuse('outOfRange', { min, max });
}

export function parseWholeNumber(text, range) {
  const { value, error } = parseHundredths(text, range);
  if (error) return { error };
  return value % 100 === 0 ? { value: value / 100 } : refuse('notWhole');
}

/** Folds full-width characters and the Chinese full stop into their plain forms. */
const tidy = (text) =>
  text.normalize('NFKC').toLowerCase().replace(/。/g, '.').replace(/\s+/g, ' ');

/** In 21.750, 2,1500 and 2,175万 the mark could group digits or start the decimals. */
function isAmbiguous(digits, multiplier) {
  if (/^[1-9]\d{0,3},\d{4}$/.test(digits) || /^[1-9]\d{3,},\d{3}$/.test(digits)) return true;
  return (multiplier ? /^[1-9]\d{0,2},\d{3}$/ : /^[1-9]\d{0,2}\.\d{3}$/).test(digits);
}
