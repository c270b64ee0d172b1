import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayIn } from '../src/calendar/time-zones';
import { chooseLanguage, directionOf } from '../src/languages/choose-language';
import { formatDate, parseDate, typedDate } from '../src/notation/dates';
import { notationOf } from '../src/notation/notation';
import { formatNumber, parseNumber, typedNumber } from '../src/notation/numbers';
import { AMERICAN, ENGLISH, GERMAN } from './cases/notations';

const notations = fc
  .constantFrom(
    'en',
    'en-US',
    'en-IN',
    'de',
    'de-CH',
    'fr',
    'fr-CA',
    'es',
    'it',
    'pl',
    'tr',
    'uk',
    'ar',
    'ja',
  )
  .map(notationOf);
const amounts = fc.integer({ min: -1e9, max: 1e9 }).map((cents) => cents / 100);
const days = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('an amount reads back from how it is typed and how it is shown, in every language', () => {
  const style = { decimals: 2, unit: '€' };
  fc.assert(
    fc.property(amounts, notations, (value, notation) => {
      expect(parseNumber(typedNumber(value, notation), notation, style)).toEqual({ value });
      expect(parseNumber(formatNumber(value, notation.language, style), notation, style)).toEqual({
        value,
      });
    }),
  );
});

test('a day reads back from how it is typed and how it is shown, in every language', () => {
  fc.assert(
    fc.property(days, notations, (value, notation) => {
      expect(parseDate(typedDate(value, notation), notation)).toEqual({ value });
      expect(parseDate(formatDate(value, notation.language), notation)).toEqual({ value });
    }),
  );
});

test.each([ENGLISH, AMERICAN, GERMAN])(
  'the written-out notation of $language is the real one',
  (written) => {
    const real = notationOf(written.language);
    expect({ ...real, monthNames: real.monthNames.map(([name]) => [name]) }).toEqual(written);
  },
);

test('amounts are shown as each language writes them', () => {
  expect(formatNumber(1500, 'en', { decimals: 2, unit: '€' })).toBe('€1,500.00');
  expect(formatNumber(1500, 'de', { decimals: 2, unit: '€' })).toBe('1.500,00\u00a0€');
  expect(formatNumber(0, 'en')).toBe('0');
});

test("a year ends at midnight in the organisation's time zone", () => {
  const instant = new Date('2026-12-31T23:30:00Z');
  expect(dayIn('Europe/Berlin', instant)).toBe('2027-01-01');
  expect(dayIn('America/Los_Angeles', instant)).toBe('2026-12-31');
});

test.each([
  [['de-CH', 'en'], 'de'],
  [['ja', 'PT'], 'pt-BR'],
  [[null, 'ja'], undefined],
])('the wishes %j choose %s', (wishes, chosen) => {
  expect(chooseLanguage(['en', 'de', 'pt-BR'], wishes)).toBe(chosen);
});

test('Arabic runs from right to left, and Aragonese does not', () => {
  expect(['ar', 'ar-EG', 'arg'].map(directionOf)).toEqual(['rtl', 'rtl', 'ltr']);
});
