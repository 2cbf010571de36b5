import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { divide, fromFen, scale, wholePartOf } from '../pay/money';
import { toFigure, toGrouped } from '../pay/moneyText';

export const MAX_FIGURES = 50;
export const FIGURE_LABEL = { max: 30 };
export const FIGURE_INCOME = { min: 1, max: 10_000_000_000_000 };

const SECONDS_PER_YEAR = 31_536_000;
const FEN_PER_THOUSAND_DOLLARS = 714_290;

// Forbes' lists of the highest paid, and Apple's proxy statement, as the press reported them.
const PUBLISHED_ESTIMATES = [
  { key: 'ronaldo', thousandDollars: 275_000, year: 2025 },
  { key: 'swift', thousandDollars: 202_000, year: 2025 },
  { key: 'curry', thousandDollars: 156_000, year: 2025 },
  { key: 'messi', thousandDollars: 135_000, year: 2025 },
  { key: 'cook', thousandDollars: 74_600, year: 2024 },
  { key: 'gu', thousandDollars: 23_100, year: 2025 },
];

export const defaultFigures = (labelOf) =>
  PUBLISHED_ESTIMATES.map(({ key, thousandDollars, year }) => ({
    label: labelOf(key),
    annualIncomeFen: thousandDollars * FEN_PER_THOUSAND_DOLLARS,
    estimateYear: year,
  }));

/** A figure earns around the clock. */
export const incomeOver = (seconds, { annualIncomeFen }) =>
  scale(fromFen(annualIncomeFen), seconds, SECONDS_PER_YEAR);

/** A figure's income as a multiple of the user's per-second pay, which must not be zero. */
export function ratioText(figure, perSecond) {
  const ratio = divide(incomeOver(1, figure), perSecond);
  const whole = wholePartOf(ratio);
  return whole === 0 ? toFigure(ratio, 'rate') : toGrouped(ratio, whole < 100 ? 1 : 0);
}

/** 'Taylor Swift' gives 'TS', and '谷爱凌' gives '谷'. */
export const initialsOf = (label) =>
  label
    .split(/\s+/, 2)
    .map((word) => splitGraphemes(word).next().value)
    .join('')
    .toUpperCase();
