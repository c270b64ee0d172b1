/** Dates as people type and read them. */
import { faulty, type Reading } from '../answers/faults';
import { isDay, toDay } from '../calendar/days';
import { withLatinDigits } from './latin-digits';
import { lettersOf, localeOf, type Notation } from './notation';

const YEAR_FIRST = /^(\d{4})[-./ 年]+(\d\d?)[-./ 月]+(\d\d?)[.日]?$/;
const YEAR_LAST = /^(\d\d?)([-./ ]+)(\d\d?)[-./ ]+(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th|er)?(\D+?)(?: de )?(\d{4}|\d\d)\D{0,3}$/i;
const NAME_THEN_DAY = /^(\D+)(\d\d?)(?:st|nd|rd|th)?[, ]+(\d{4}|\d\d)$/i;
const LONGEST_DATE = 60;

function dayFrom(year = '', month: string | number = '', dayOfMonth = ''): Reading<string> {
  if (year.length < 4) return faulty('short_year');
  const day = toDay(Number(year), Number(month), Number(dayOfMonth));
  return isDay(day) ? { value: day } : faulty('not_a_date');
}

/** The month, from 1, that a name or its first letters stand for; 0 unless there is exactly one. */
function monthNamed(typed = '', { monthNames }: Notation): number {
  const letters = lettersOf(typed);
  const fits = (names: string[]): boolean => names.some((name) => name.startsWith(letters));
  const isCertain = letters.length >= 3 && monthNames.filter(fits).length === 1;
  return isCertain ? monthNames.findIndex(fits) + 1 : 0;
}

function readYearLast(parts: string[], { dateOrder }: Notation): Reading<string> {
  const [, first, separator = '', second, year] = parts;
  const dayFirst = dayFrom(year, second, first);
  const monthFirst = dayFrom(year, first, second);
  if (dateOrder === 'month') return monthFirst;
  if (dateOrder === 'day' || separator.includes('.')) return dayFirst;
  if (!dayFirst.value) return monthFirst;
  const readsBothWays = monthFirst.value !== undefined && monthFirst.value !== dayFirst.value;
  return readsBothWays ? faulty('ambiguous_date') : dayFirst;
}

export function parseDate(typed: string, notation: Notation): Reading<string> {
  const text = withLatinDigits(typed);
  if (text === '') return {};
  if (text.length > LONGEST_DATE) return faulty('not_a_date');

  let parts = YEAR_FIRST.exec(text);
  if (parts) return dayFrom(parts[1], parts[2], parts[3]);
  parts = YEAR_LAST.exec(text);
  if (parts) return readYearLast(parts, notation);
  parts = DAY_THEN_NAME.exec(text);
  if (parts) return dayFrom(parts[3], monthNamed(parts[2], notation), parts[1]);
  parts = NAME_THEN_DAY.exec(text);
  if (parts) return dayFrom(parts[3], monthNamed(parts[1], notation), parts[2]);
  return faulty('not_a_date');
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** A day for reading. It is formatted at UTC, so the reader's time zone cannot move it. */
export function formatDate(
  day: string,
  language: string,
  month: 'long' | '2-digit' = 'long',
): string {
  const name = `${language} ${month}`;
  let format = formats.get(name);
  if (!format) {
    format = new Intl.DateTimeFormat(localeOf(language), {
      timeZone: 'UTC',
      year: 'numeric',
      month,
      day: month === 'long' ? 'numeric' : '2-digit',
    });
    formats.set(name, format);
  }
  return format.format(new Date(`${day}T00:00:00Z`));
}

/** A day as it would be typed, in a spelling that is certain to read back as the same day. */
export function typedDate(day: string, notation: Notation): string {
  const month = notation.dateOrder === 'unsettled' ? 'long' : '2-digit';
  const spelling = withLatinDigits(formatDate(day, notation.language, month));
  return parseDate(spelling, notation).value === day ? spelling : day;
}
