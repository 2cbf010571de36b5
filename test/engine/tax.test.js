import fc from 'fast-check';

import { grossFor, payslipFor, savingsFrom } from 'engine/tools/tax';

import { SEEDED } from '../support/arbitraries';

const THRESHOLD_ONLY = { insuranceBasisPoints: 0, deductionFen: 0, thresholdFen: 5000_00 };
const taxOn = (taxableYuan) => payslipFor((taxableYuan + 5000) * 100, THRESHOLD_ONLY).taxFen;

test.each([
  [0, 0, 0, 3],
  [3000, 90, 3, 10],
  [12_000, 990, 10, 20],
  [25_000, 3590, 20, 25],
  [35_000, 6090, 25, 30],
  [55_000, 12_090, 30, 35],
  [80_000, 20_840, 35, 45],
])('¥%i taxable costs ¥%i, at %i%% below and %i%% above', (edge, tax, below, above) => {
  const fen = tax * 100;
  expect([edge - 1, edge, edge + 1].map(taxOn)).toEqual([fen - below, fen, fen + above]);
});

test('insurance is deducted before tax, which makes ¥190 and not ¥290', () => {
  expect(payslipFor(10_000_00, { ...THRESHOLD_ONLY, insuranceBasisPoints: 1000 })).toEqual({
    grossFen: 10_000_00,
    insuranceFen: 1000_00,
    taxFen: 190_00,
    netFen: 8810_00,
  });
});

test('the special deduction lowers the taxable pay', () => {
  expect(payslipFor(10_000_00, { ...THRESHOLD_ONLY, deductionFen: 2000_00 }).taxFen).toBe(90_00);
});

test('Net→Gross comes back to the fen, and one fen less falls short', () => {
  const anyDeductions = fc.record({
    insuranceBasisPoints: fc.nat(5000),
    deductionFen: fc.nat(1e6),
    thresholdFen: fc.nat(1e6),
  });
  const anyTarget = fc.oneof(fc.integer({ min: 1, max: 1e7 }), fc.integer({ min: 1, max: 1e9 }));
  const roundTrip = fc.property(anyTarget, anyDeductions, (targetFen, deductions) => {
    const grossFen = grossFor(targetFen, deductions);
    expect(payslipFor(grossFen, deductions).netFen).toBe(targetFen);
    expect(payslipFor(grossFen - 1, deductions).netFen).toBeLessThan(targetFen);
  });
  fc.assert(roundTrip, SEEDED);
});

test('savings can be negative', () => {
  expect(savingsFrom(5000_00, { rentFen: 4000_00, foodFen: 1500_00, otherFen: 1 })).toBe(-500_01);
});
