import { limits } from '../limits';
import { parseDate } from '../notation/dates';
import type { Notation } from '../notation/notation';
import { dayAfter, daysBetween } from './days';

const RANGE_SEPARATOR = /\s(?:-|to|bis)\s|–|(?<=[./]\d{4})-/;

/** Parses the date at the start of `cell`, and ignores any text after it. */
function parseLeadingDate(cell: string, notation: Notation): string | undefined {
  const [start = cell] = /^\s*(\d{4}\S*\d|.*?\d{4})/.exec(cell) ?? [];
  return parseDate(start, notation).value;
}

function looksLikeDate(cell: string): boolean {
  return /\d\W\d|\d{4}|^\s*\d+\W*$/.test(cell);
}

function expandRange(first: string | undefined, last: string | undefined): string[] | undefined {
  const length = first && last ? daysBetween(first, last) + 1 : 0;
  if (!first || length < 1 || length > limits.closedDates) return undefined;
  return Array.from({ length }, (_, index) => dayAfter(first, index));
}

function parseLine(line: string, notation: Notation): string[] | undefined {
  const [from = '', to, ...extraParts] = line.split(RANGE_SEPARATOR).filter(looksLikeDate);
  if (extraParts.length > 0) return undefined;
  if (to) return expandRange(parseLeadingDate(from, notation), parseLeadingDate(to, notation));
  const days = from
    .split(/[\t;]|,(?! ?\d{4}(?!-))|(?<=\d{4}) +(?=\d)/)
    .filter(looksLikeDate)
    .map((cell) => parseLeadingDate(cell, notation));
  return days.length > 0 && days.every((day) => day !== undefined) ? days : undefined;
}

/**
 * Parses typed or pasted dates. Accepts a title line, several columns, ranges and holiday names.
 */
export function parseDateList(
  text: string,
  notation: Notation,
): { days: string[] } | { invalidLine: string } {
  const days: string[] = [];
  for (const line of text.replace(/^\D*\n(?=.*\d)/, '').match(/\S.*/g) ?? []) {
    const lineDates = parseLine(line, notation);
    if (!lineDates) return { invalidLine: line.trim() };
    days.push(...lineDates);
  }
  return { days: [...new Set(days)].sort() };
}
