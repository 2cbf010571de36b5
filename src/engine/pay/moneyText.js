import { FEN_PER_YUAN, isZero, roundsToZero, toDecimal, toFen, wholePartOf } from './money';

export const MASK = '••••';

/** How many decimals each kind of figure shows. */
export const DECIMALS = {
  total: () => 2,
  price: (amount) => (toFen(amount) % FEN_PER_YUAN === 0 ? 0 : 2),
  earned: (amount) => (!isZero(amount) && wholePartOf(amount) === 0 ? 4 : 2),
  rate(amount) {
    let decimals = 4;
    while (!isZero(amount) && roundsToZero(amount, decimals)) decimals += 1;
    return decimals;
  },
};

/** '1,234.50' */
export const toGrouped = (amount, decimals) =>
  toDecimal(amount, decimals).replace(/^\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const toFigure = (amount, kind) => toGrouped(amount, DECIMALS[kind](amount));

export const moneyText = (amount, { kind = 'total', isMasked }) =>
  isMasked ? `¥ ${MASK}` : `¥${toFigure(amount, kind)}`;
