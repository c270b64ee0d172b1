import { limits } from '../limits';
import { parseDate } from '../notation/dates';
import type { Notation } from '../notation/notation';
import { dayAfter, daysBetween } from './days';

function dayFrom(cell: string, notation: Notation): string | undefined {
  const [firstWord = ''] = cell.trim().split(/:?\s/);
  return parseDate(cell, notation).value ?? parseDate(firstWord, notation).value;
}

function daysIn(line: string, notation: Notation): string[] | undefined {
  const [from = '', to] = line.split(/\s(?:-|to|bis)\s|–|(?<=[./]\d{4})-/);
  const [first, last] = [dayFrom(from, notation), to && dayFrom(to, notation)];
  if (first && last) {
    const length = daysBetween(first, last) + 1;
    return length > 0 && length <= limits.closedDates
      ? Array.from({ length }, (_, index) => dayAfter(first, index))
      : undefined;
  }
  if (to && /^\s*\d+\W\d/.test(to))
    return last && !/\d\W\d|\d\W?\s*$/.test(from) ? [last] : undefined;
  const whole = parseDate(line, notation).value;
  if (whole) return [whole];
  const days = line
    .split(/[\t;,]|(?<=\d{4}) +(?=\d)/)
    .filter((cell) => /^\s*\d+\W\d/.test(cell))
    .map((cell) => dayFrom(cell, notation));
  return days.length > 0 && days.every((day) => day !== undefined) ? days : undefined;
}

/** Dates as people type or paste them: in lines or columns, as ranges, and with or without the holidays' names. */
export function parseDateList(
  text: string,
  notation: Notation,
): { days: string[] } | { unreadable: string } {
  const days: string[] = [];
  for (const line of text.split(/[\r\n]+/).filter((one) => /\d/.test(one))) {
    const found = daysIn(line, notation);
    if (!found) return { unreadable: line.trim() };
    days.push(...found);
  }
  return { days: [...new Set(days)].sort() };
}
