// An amount is an exact fraction of yuan, never negative. It is rounded once, when shown or stored.

export const FEN_PER_YUAN = 100;

const fraction = (numerator, denominator) => ({ numerator, denominator });

export const fromFen = (fen) => fraction(BigInt(fen), BigInt(FEN_PER_YUAN));

export const ZERO = fromFen(0);

/** `amount × times ÷ over`, for whole `times` and `over`. */
export const scale = ({ numerator, denominator }, times, over = 1) =>
  fraction(numerator * BigInt(times), denominator * BigInt(over));

/** How many times `unit` goes into `amount`. */
export const divide = (amount, unit) => scale(amount, unit.denominator, unit.numerator);

export const isZero = ({ numerator }) => numerator === 0n;

export const wholePartOf = ({ numerator, denominator }) => Number(numerator / denominator);

/** Rounds half up to a whole count of the last decimal place. */
const roundTo = ({ numerator, denominator }, decimals) =>
  (2n * numerator * BigInt(10 ** decimals) + denominator) / (2n * denominator);

export const toFen = (amount) => Number(roundTo(amount, 2));

/** '1234.50' */
export function toDecimal(amount, decimals) {
  const digits = String(roundTo(amount, decimals)).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export const roundsToZero = (amount, decimals) => roundTo(amount, decimals) === 0n;
