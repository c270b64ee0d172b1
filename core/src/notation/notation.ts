/** How a language writes numbers and dates. This file alone asks `Intl`; the readers get plain data. */
import { fold } from '../languages/fold';

export interface Notation {
  language: string;
  decimalMark: '.' | ',';
  groupMark: string;
  /** What comes first in 03/04/2027. It is `unsettled` where writers of the language differ. */
  dateOrder: 'day' | 'month' | 'unsettled';
  /** For each month, its folded spellings. */
  monthNames: string[][];
}

const notations = new Map<string, Notation>();

/** Answers are typed and shown with Latin digits on the Gregorian calendar, in every language. */
export function localeOf(language: string): string {
  return `${language === 'en' ? 'en-GB' : language}-u-ca-gregory-nu-latn`;
}

function dateOrderOf(language: string): Notation['dateOrder'] {
  if (language === 'en') return 'unsettled';
  const sample = new Intl.DateTimeFormat(localeOf(language), { timeZone: 'UTC' }).format(
    Date.UTC(2033, 10, 22),
  );
  const first = /\d+/.exec(sample)?.[0];
  if (first === '22') return 'day';
  return first === '11' ? 'month' : 'unsettled';
}

function monthNamesOf(language: string): string[][] {
  // Many languages decline the month's name once a day stands beside it.
  const styles = [
    { month: 'long' },
    { month: 'short' },
    { month: 'long', day: 'numeric' },
  ] as const;
  const formats = styles.map(
    (style) => new Intl.DateTimeFormat(localeOf(language), { ...style, timeZone: 'UTC' }),
  );
  return Array.from({ length: 12 }, (_, month) =>
    formats.map((format) => lettersOf(format.format(Date.UTC(2033, month, 22)))),
  );
}

/** What remains of a date without its digits and punctuation, folded. */
export function lettersOf(text: string): string {
  return fold(text).replace(/[\d\s.,/-]/g, '');
}

export function notationOf(language: string): Notation {
  let notation = notations.get(language);
  if (!notation) {
    notation = {
      language,
      decimalMark: new Intl.NumberFormat(localeOf(language)).format(0.5).includes(',') ? ',' : '.',
      groupMark: new Intl.NumberFormat(localeOf(language)).format(10_000).charAt(2),
      dateOrder: dateOrderOf(language),
      monthNames: monthNamesOf(language),
    };
    notations.set(language, notation);
  }
  return notation;
}
