import * as fc from 'fast-check';
import { countTotal, parsePieces, pieceCount } from '../../src/domain/money/cashCount';
import {
  CURRENCIES,
  currencyOf,
  MAX_AMOUNT,
  suggestCurrency,
} from '../../src/domain/money/currencies';
import {
  formatAmount,
  formatPlainDecimal,
  formatSignedAmount,
} from '../../src/domain/money/formatAmount';
import { parseAmount } from '../../src/domain/money/parseAmount';
import { LANGUAGES } from '../../src/i18n/languages';

const each = (groups) =>
  Object.entries(groups).flatMap(([result, texts]) => texts.map((text) => [text, result]));

test.each(
  each({
    50: ['.5', '0.50', ',50', '$.50', '0,5'],
    512: ['5,12', '5.12'],
    5000: ['Rs.50', 'BDT.50', 'টাকা.৫০', '৳. 50'],
    8060: ['80.60', '80.6'],
    50_000: [
      '500',
      ' 500 ',
      '500.',
      '৳ 500',
      '500/-',
      '500/=',
      'Rs.500',
      '₹.500',
      'Rs. 500/-',
      'tk500',
      'Tk. 500',
      '500 Tk',
      '500৳',
      '৫০০ টাকা',
      'KSh 500',
      '0500',
      '\u200e500',
      '５００',
    ],
    125_000: ['1,250', '1 250', '1\u00a0250', '१२५०', '۱۲۵۰'],
    125_050: ['১২৫০.৫০', '1.250,50', '1,250.50', '1 250,5'],
    12_500_000: ['1,25,000', '125,000', '১,২৫,০০০'],
    [MAX_AMOUNT]: ['999,999,999.99', '99,99,99,999.99'],
  }),
)('%j reads as %s minor units', (typed, amount) => {
  expect(parseAmount(typed)).toEqual({ ok: true, amount: Number(amount) });
});

test.each(
  each({
    amountMissing: ['', '  ', '৳'],
    amountNotNumber: ['1e3', 'five', '5k', '.', '0x10', '5+5'],
    amountNotPositive: ['0', '0.00', '-5', '−5'],
    amountTooLarge: ['1000000000', '9'.repeat(400)],
    amountDotAfterSign: ['৳.50', '₨.50', 'Tk .50'],
    amountDecimals: ['1.250', '0.001', '1.250.000'],
    amountGrouping: [
      '12,3456',
      '12 50',
      '1 25 000',
      '1,250,50',
      '1.2.3',
      '0,500',
      '1,,250',
      '1,250 000',
    ],
  }),
)('%j is refused: %s', (typed, problem) => {
  expect(parseAmount(typed)).toEqual({ ok: false, problem });
});

test('whatever the app shows, in either language, reads back as the same amount', () => {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT });
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom(...Object.values(LANGUAGES)),
      (amount, currency, { digits }) => {
        expect(parseAmount(digits(formatAmount(amount, currency)))).toEqual({ ok: true, amount });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('amounts are grouped as their currency is, and whole ones drop their decimals', () => {
  expect(formatAmount(MAX_AMOUNT, currencyOf('BDT'))).toBe('৳99,99,99,999.99');
  expect(formatAmount(123_456_700, currencyOf('USD'))).toBe('$1,234,567');
  expect(formatAmount(-5, currencyOf('PKR'))).toBe('−Rs\u00a00.05');
  expect([35_000, 0].map((amount) => formatSignedAmount(amount, currencyOf('INR')))).toEqual([
    '+₹350',
    '₹0',
  ]);
  expect(formatPlainDecimal(-12_500_005)).toBe('-125000.05');
});

test('the currency is suggested from the region', () => {
  expect(['NP', 'DE', 'AQ', null].map(suggestCurrency)).toEqual(['NPR', 'EUR', 'BDT', 'BDT']);
});

test('a count adds up its notes and its loose amount', () => {
  const count = { 100_000: 3, 10_000: 4, other: 250 };
  expect([countTotal(count), pieceCount(count)]).toEqual([340_250, 7]);
  expect(['', ' ১২ ', '1,200', '1.5', '1,5', '-1', '100000'].map(parsePieces)).toEqual([
    0,
    12,
    1200,
    null,
    null,
    null,
    null,
  ]);
});
