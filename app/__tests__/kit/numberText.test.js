import fc from 'fast-check';
import { formatMoney } from '../../utils/format';
import { marksOf, readNumber, showNumber, toNumber } from '../../utils/numberText';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ja-JP', 'ar-EG'];
const FIELDS = { count: 0, euros: 2, dinars: 3, rate: Infinity, quantity: undefined };

const read = (typed, locale, field) =>
  readNumber(typed, { marks: marksOf(locale), maxDecimals: FIELDS[field] });
const questionOn = (typed, locale, field) =>
  showNumber(read(typed, locale, field).value, marksOf(locale)).question;
const everywhere = LOCALES.flatMap((locale) => Object.keys(FIELDS).map((field) => [locale, field]));

test.each([
  ['12,5', '12.5'],
  [' 12. ', '12'],
  ['-,5', '-0.5'],
  ['0,125', '0.125'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1 234,50', '1234.50'],
  ['1’234.50', '1234.50'],
  ['1,23,456.50', '123456.50'],
  ['1.234.567', '1234567'],
  ['1,234,567', '1234567'],
  ['１２．５', '12.5'],
  ['1 2', '1 2'],
  ['1,2,3', '1,2,3'],
])('%j is %j in every locale and field', (typed, value) => {
  for (const place of everywhere) expect(read(typed, ...place)).toEqual({ value });
});

test.each(LOCALES)('in %s, a whole number with one mark is thousands, and says so', (locale) => {
  for (const typed of ['1,000', '1.000'])
    expect(read(typed, locale, 'count')).toEqual({ value: '1000', note: 'Read as 1000.' });
});

test.each(['1.000', '150.000'])(
  '%s in a currency without decimals is asked about on an English device',
  (typed) => {
    const readIn = (locale) =>
      readNumber(typed, { marks: marksOf(locale), maxDecimals: 0, isMoney: true }).value;
    const thousands = typed.replace('.', '');
    expect(showNumber(readIn('en-US'), marksOf('en-US')).question).toContain(`Do you mean ${thousands} or`);
    expect(readIn('id-ID')).toBe(thousands);
  },
);

test.each([
  ['1,234', 'en-US', 'euros', '1234'],
  ['1.200', 'de-DE', 'euros', '1200'],
  ['3.456', 'en-US', 'euros', '3.456'],
  ['1.200', 'en-US', 'dinars', '1.200'],
  ['1,234', 'de-DE', 'quantity', '1.234'],
  ['1.085', 'fr-FR', 'rate', '1.085'],
])('%j in %s, as %s, is %j', (typed, locale, field, value) => {
  expect(read(typed, locale, field).value).toBe(value);
});

test.each([
  ['1.200', 'en-US', 'euros', '1200 or 1.20'],
  ['1,200', 'de-DE', 'euros', '1200 or 1,20'],
  ['1,234', 'en-US', 'rate', '1234 or 1.234'],
  ['1.085', 'de-DE', 'dinars', '1085 or 1,085'],
  ['1,234', 'de-CH', 'quantity', '1234 or 1.234'],
])('%j in %s, as %s, is no number until one of %s is typed', (typed, locale, field, choices) => {
  expect(questionOn(typed, locale, field)).toBe(`Do you mean ${choices}? Type one of these.`);
  expect(typeof toNumber(read(typed, locale, field).value)).toBe('string');
});

test('either answer to a question is then read as meant', () => {
  const typings = fc.stringMatching(/^[1-9]\d{0,2}[.,]\d\d[05]$/);
  fc.assert(
    fc.property(typings, fc.constantFrom(...everywhere), (typed, place) => {
      const [, ...answers] = /mean (\S+) or (\S+)\?/.exec(questionOn(typed, ...place)) ?? [];
      fc.pre(answers.length > 0);
      expect(answers.map((answer) => toNumber(read(answer, ...place).value))).toEqual(
        ['', '.'].map((mark) => Number(typed.replace(/[.,]/, mark))),
      );
    }),
    { seed: 1 },
  );
});

test('an amount typed as it is shown reads back the same', () => {
  const amounts = fc.stringMatching(/^[1-9]\d{0,14}\.\d\d$/);
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LOCALES), (amount, locale) => {
      expect(read(formatMoney(amount), locale, 'euros').value).toBe(amount);
    }),
    { seed: 1 },
  );
});

test('an empty or mistyped number never becomes zero', () => {
  expect(['', '0', '1.5', '0x10'].map((text) => toNumber(text))).toEqual([undefined, 0, 1.5, '0x10']);
});
