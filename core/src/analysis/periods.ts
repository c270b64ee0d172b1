import type { Analysis } from '../api/routes/analysis';
import { dayAfter, daysBetween } from '../calendar/days';

export interface Period {
  from: string;
  to: string;
  count: number;
}

export function daysOf({ from, to }: Omit<Period, 'count'>): string[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => dayAfter(from, index));
}

/** Single days while there is room for a bar each, else months. */
export function periodsOf(days: Analysis['days'], mostBars: number): Period[] {
  const periods = new Map<string, Period>();
  for (const { day, count } of days) {
    const name = days.length > mostBars ? day.slice(0, 7) : day;
    const period = periods.get(name) ?? { from: day, count: 0 };
    periods.set(name, { from: period.from, to: day, count: period.count + count });
  }
  return [...periods.values()];
}
