import { parseName, parseSymbol } from 'engine/input/names';
import { parseHundredths, parseWholeNumber } from 'engine/input/numbers';
import { PAY_RANGES } from 'engine/pay/rates';
import { FIGURE_INCOME } from 'engine/tools/figures';

const parse = (text) => parseHundredths(text, PAY_RANGES.monthly);
const each = (table) =>
  test.each(
    Object.entries(table).flatMap(([result, texts]) => texts.map((text) => [text, result])),
  );

each({
  2175000: [
    '21750',
    ' 21,750 ',
    '21，750',
    '21 750',
    '21\u202F750',
    '２１７５０',
    '¥21750',
    '￥ 21,750.00',
    '21750元',
    '21750 RMB',
    '2.175万',
    '2.175 万元',
    '21.75k',
    '21,75K',
    '21750.',
    '21.750,00',
  ],
  1250: ['12.5', '12,5', '12,50', '12。5', '１２．５', '012.50', '12.5000'],
  115: ['1.15'],
  1500000: ['1万5', '1万5千', '1w5'],
  1000000000: ['10,000,000', '1000万', '1千万'],
})('"%s" reads as %s fen', (text, fen) => {
  expect(parse(text)).toEqual({ value: Number(fen) });
});

each({
  empty: ['', '  '],
  notANumber: [
    'abc',
    '1e3',
    '0x10',
    '.',
    '¥',
    'Infinity',
    '12%',
    '$100',
    '一万',
    "1'; DROP TABLE pay",
  ],
  negative: ['-5', '−5', '-¥5', '¥-5'],
  separators: ['1.2.3', '1,2,3', '21 75', '12,,5'],
  ambiguous: ['21.750', '2,175万', '2,1750', '1234,500'],
  tooPrecise: ['1234.567', '0.125', '1.234567k'],
  outOfRange: ['0', '0.99', '10000000.01', '9'.repeat(30)],
  tooManyDigits: ['9'.repeat(41)],
})('"%s" is refused as %s', (text, code) => {
  expect(parse(text)).toEqual({ error: expect.objectContaining({ code }) });
});

test('the ends of every range are allowed', () => {
  expect(parseHundredths('.01', PAY_RANGES.hourly)).toEqual({ value: 1 });
  expect(parseHundredths('10万亿', FIGURE_INCOME)).toEqual({ value: 1e15 });
  expect(parseHundredths('10000000000000.01', FIGURE_INCOME).error.code).toBe('outOfRange');
});

test('an empty optional field is 0, and a percentage may carry its sign', () => {
  expect(parseHundredths(' ', { max: 50, isOptional: true })).toEqual({ value: 0 });
  expect(parseHundredths('10.5 ％', { max: 50, isPercent: true })).toEqual({ value: 1050 });
});

test('a count must be whole', () => {
  expect(parseWholeNumber('８４', { min: 2, max: 84 })).toEqual({ value: 84 });
  expect(parseWholeNumber('2.5', { min: 2, max: 84 }).error.code).toBe('notWhole');
});

test('names are trimmed and counted as people see them', () => {
  const twentyFamilies = '👨‍👩‍👧‍👦'.repeat(20);
  expect(parseName(` ${twentyFamilies}　`, { max: 20 })).toEqual({ value: twentyFamilies });
  expect(parseName('茶'.repeat(21), { max: 20 }).error.code).toBe('nameTooLong');
  expect(parseName(' ', { max: 20 }).error.code).toBe('noName');
  expect(parseSymbol('🇨🇳')).toEqual({ value: '🇨🇳' });
  expect(parseSymbol('🍵🍵').error.code).toBe('notOneSymbol');
});
