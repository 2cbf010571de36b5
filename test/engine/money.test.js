import { percentAt } from 'engine/pay/earnings';
import { fromFen, scale, ZERO } from 'engine/pay/money';
import { moneyText } from 'engine/pay/moneyText';
import { countText } from 'engine/tools/equivalents';
import { defaultFigures, initialsOf, ratioText } from 'engine/tools/figures';
import { resolveDay } from 'engine/work/day';

import { planWith } from '../support/plans';

const yuan = (numerator, denominator) => scale(fromFen(100), numerator, denominator);

test.each([
  ['earned', 0, 1, '¥0.00'],
  ['earned', 1, 2, '¥0.5000'],
  ['earned', 1, 1, '¥1.00'],
  ['total', 1005, 1000, '¥1.01'],
  ['total', 100_499, 100_000, '¥1.00'],
  ['total', 1_234_567, 1, '¥1,234,567.00'],
  ['rate', 1000, 28_800, '¥0.0347'],
  ['rate', 1, 360_000, '¥0.000003'],
  ['rate', 0, 1, '¥0.0000'],
  ['price', 21_750, 1, '¥21,750'],
  ['price', 25, 2, '¥12.50'],
])('as %s, %i ÷ %i yuan reads %s', (kind, numerator, denominator, text) => {
  expect(moneyText(yuan(numerator, denominator), { kind })).toBe(text);
});

test('a masked amount is the same for any figure', () => {
  expect([ZERO, yuan(9e6, 1)].map((amount) => moneyText(amount, { isMasked: true }))).toEqual([
    '¥ ••••',
    '¥ ••••',
  ]);
});

test('the percentage reaches 100 only when the day is done', () => {
  const day = resolveDay(planWith(), '2027-01-11', 'Asia/Shanghai');
  expect([percentAt(day, day.end - 1), percentAt(day, day.end)]).toEqual([99, 100]);
});

test('an equivalent is counted to one decimal', () => {
  expect(countText(yuan(57_569, 100), { priceFen: 400 })).toBe('143.9');
  expect(countText(yuan(1000, 1), { priceFen: 1 })).toBe('100,000.0');
});

test('a ratio keeps enough decimals to mean something', () => {
  const perSecond = yuan(1000, 28_800);
  const figures = [
    defaultFigures(String)[0],
    { annualIncomeFen: 2_000_000_00 },
    { annualIncomeFen: 100 },
  ];
  expect(figures.map((figure) => ratioText(figure, perSecond))).toEqual([
    '1,794',
    '1.8',
    '0.000001',
  ]);
});

test('initials are whole characters', () => {
  expect(['taylor alison swift', '谷爱凌', '👩‍🚀 x'].map(initialsOf)).toEqual(['TA', '谷', '👩‍🚀X']);
});
