import { limits } from '../limits';
import { parseDate } from '../notation/dates';
import type { Notation } from '../notation/notation';
import { dayAfter, daysBetween } from './days';

const RANGE = /\s(?:-|to|bis)\s|–|(?<=[./]\d{4})-/;

/** A date, perhaps followed by a name. */
function dayFrom(cell: string, notation: Notation): string | undefined {
  const [start = cell] = /^\s*(\d{4}\S*\d|.*?\d{4})/.exec(cell) ?? [];
  return parseDate(start, notation).value;
}

function looksLikeDate(cell: string): boolean {
  return /\d\W\d|\d{4}|^\s*\d+\W*$/.test(cell);
}

function daysOfRange(first: string | undefined, last: string | undefined): string[] | undefined {
  const length = first && last ? daysBetween(first, last) + 1 : 0;
  if (!first || length < 1 || length > limits.closedDates) return undefined;
  return Array.from({ length }, (_, index) => dayAfter(first, index));
}

function daysIn(line: string, notation: Notation): string[] | undefined {
  const [from = '', to, ...surplus] = line.split(RANGE).filter(looksLikeDate);
  if (surplus.length > 0) return undefined;
  if (to) return daysOfRange(dayFrom(from, notation), dayFrom(to, notation));
  const days = from
    .split(/[\t;]|,(?! ?\d{4}(?!-))|(?<=\d{4}) +(?=\d)/)
    .filter(looksLikeDate)
    .map((cell) => dayFrom(cell, notation));
  return days.length > 0 && days.every((day) => day !== undefined) ? days : undefined;
}

/** Dates as people type or paste them: under a title, in lines or columns, as ranges, and with the holidays' names. */
export function parseDateList(
  text: string,
  notation: Notation,
): { days: string[] } | { unreadable: string } {
  const days: string[] = [];
  for (const line of text.replace(/^\D*\n(?=.*\d)/, '').match(/\S.*/g) ?? []) {
    const found = daysIn(line, notation);
    if (!found) return { unreadable: line.trim() };
    days.push(...found);
  }
  return { days: [...new Set(days)].sort() };
}
