import { FEN_PER_YUAN, fromFen, scale, toFen } from '../pay/money';

const AMOUNT = { max: 10_000_000, isOptional: true };

/** How each input is read, in the unit typed, and its `initial` value in hundredths of that. */
export const CALCULATOR_INPUTS = {
  grossFen: AMOUNT,
  targetNetFen: AMOUNT,
  // An employee's usual share: pension 8%, medical 2% and unemployment 0.5%.
  insuranceBasisPoints: { max: 50, isOptional: true, isPercent: true, initial: 1050 },
  deductionFen: AMOUNT,
  thresholdFen: { ...AMOUNT, initial: 5_000 * FEN_PER_YUAN },
  rentFen: AMOUNT,
  foodFen: AMOUNT,
  otherFen: AMOUNT,
};

/** China's monthly table, in yuan. */
const BRACKETS = [
  { upTo: 3_000, percent: 3, quickDeduction: 0 },
  { upTo: 12_000, percent: 10, quickDeduction: 210 },
  { upTo: 25_000, percent: 20, quickDeduction: 1_410 },
  { upTo: 35_000, percent: 25, quickDeduction: 2_660 },
  { upTo: 55_000, percent: 30, quickDeduction: 4_410 },
  { upTo: 80_000, percent: 35, quickDeduction: 7_160 },
];
const TOP_BRACKET = { percent: 45, quickDeduction: 15_160 };

const BASIS_POINTS = 10_000n;

// In millionths of a fen, a whole percentage of a share in basis points is still a whole number.
const PARTS_PER_FEN = 1_000_000n;
const toParts = (fen) => BigInt(fen) * PARTS_PER_FEN;
const roundToFen = (parts) => toFen(scale(fromFen(parts), 1, PARTS_PER_FEN));

export function payslipFor(grossFen, { insuranceBasisPoints, deductionFen, thresholdFen }) {
  const gross = toParts(grossFen);
  const insurance = (gross * BigInt(insuranceBasisPoints)) / BASIS_POINTS;
  const tax = taxOn(gross - insurance - toParts(thresholdFen + deductionFen));
  return {
    grossFen,
    insuranceFen: roundToFen(insurance),
    taxFen: roundToFen(tax),
    netFen: roundToFen(gross - insurance - tax),
  };
}

function taxOn(taxable) {
  if (taxable <= 0n) return 0n;

  const { percent, quickDeduction } =
    BRACKETS.find(({ upTo }) => taxable <= toParts(upTo * FEN_PER_YUAN)) ?? TOP_BRACKET;
  return (taxable * BigInt(percent)) / 100n - toParts(quickDeduction * FEN_PER_YUAN);
}

/** The smallest gross pay whose net reaches the target, by bisection. */
export function grossFor(targetNetFen, deductions) {
  let low = targetNetFen;
  // Half for insurance and the top rate on the rest still leave over a quarter.
  let high = targetNetFen * 4;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (payslipFor(middle, deductions).netFen >= targetNetFen) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const savingsFrom = (netFen, { rentFen, foodFen, otherFen }) =>
  netFen - rentFen - foodFen - otherFen;
