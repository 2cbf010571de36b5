import { divide, FEN_PER_YUAN, fromFen } from '../pay/money';
import { toGrouped } from '../pay/moneyText';

export const MAX_EQUIVALENTS = 200;
export const EQUIVALENT_NAME = { max: 20 };
export const EQUIVALENT_PRICE = { min: 0.01, max: 1_000_000 };

const TYPICAL_PRICES = [
  { key: 'metro', icon: '🚇', yuan: 4 },
  { key: 'milkTea', icon: '🧋', yuan: 15 },
  { key: 'delivery', icon: '🥡', yuan: 28 },
  { key: 'cinema', icon: '🎬', yuan: 42 },
  { key: 'hotpot', icon: '🍲', yuan: 120 },
  { key: 'shoes', icon: '👟', yuan: 499 },
];

export const defaultEquivalents = (nameOf) =>
  TYPICAL_PRICES.map(({ key, icon, yuan }) => ({
    name: nameOf(key),
    icon,
    priceFen: yuan * FEN_PER_YUAN,
  }));

/** How many of an item an amount buys, to one decimal. */
export const countText = (amount, { priceFen }) => toGrouped(divide(amount, fromFen(priceFen)), 1);
