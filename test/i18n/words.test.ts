import { openSync } from 'fontkit';
import { CURRENCIES, currencyOf } from '../../src/domain/money/currencies';
import { bn } from '../../src/i18n/bn';
import { createI18n } from '../../src/i18n/createI18n';
import { en } from '../../src/i18n/en';
import { createFormats } from '../../src/i18n/formats';
import { rangeNamed } from '../scenarios/questions';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

test('Bangla has every key that English has, each with the same placeholders', () => {
  const placeholders = (texts) =>
    Object.fromEntries(
      flatten(texts).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort() ?? []]),
    );
  expect(placeholders(bn)).toEqual(placeholders(en));
});

test('no Bangla text is left in English', () => {
  expect(flatten(bn).filter(([, text]) => !/[\u0980-\u09ff]/.test(text))).toEqual([]);
});

test.each([
  ['en', ['1 due', '12 dues', 'Today, 7 January', '5 Oct 2026', 'December 2026', '৳1,25,000.50']],
  ['bn', ['১টি বাকি', '১২টি বাকি', 'আজ, ৭ জানুয়ারি', '৫ অক্টো ২০২৬', 'ডিসেম্বর ২০২৬', '৳১,২৫,০০০.৫০']],
])('plurals, dates and amounts in %s', (language, expected) => {
  const { t } = createI18n(language);
  const { longDay, shortDay, range, money } = createFormats(
    t,
    language,
    currencyOf('BDT'),
    '2027-01-07',
  );
  const plurals = [1, 12].map((count) => t('count.dues', { count }));
  const written = [
    ...plurals,
    longDay('2027-01-07'),
    shortDay('2026-10-05'),
    range(rangeNamed('2026-12')),
    money(12_500_050),
  ];
  expect(written.map((text) => text.normalize())).toEqual(expected.map((text) => text.normalize()));
});

test('the bundled fonts have every character of every text and currency symbol', () => {
  const [latin, bengali] = [
    'inter/400Regular/Inter_400Regular',
    'noto-sans-bengali/400Regular/NotoSansBengali_400Regular',
  ].map((font) => openSync(require.resolve(`@expo-google-fonts/${font}.ttf`)));
  const characters = new Set(
    [...flatten(en), ...flatten(bn), CURRENCIES.map(({ symbol }) => symbol), '→×·'].join(''),
  );
  const fontOf = (character) => (/[\u0964\u0980-\u09ff]/.test(character) ? bengali : latin);
  expect(
    [...characters].filter(
      (character) => !fontOf(character).hasGlyphForCodePoint(character.codePointAt(0)),
    ),
  ).toEqual([]);
});
