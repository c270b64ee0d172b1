import { dayAfter, weekdayOf } from './days';

/** When an organisation works. */
export interface WorkCalendar {
  /** From 1 for Monday to 7 for Sunday. At least one. */
  weekdays: number[];
  closedDates: string[];
}

/** The last of `count` working days. The day that they count from is not one of them. */
export function workingDayAfter(
  start: string,
  count: number,
  { weekdays, closedDates }: WorkCalendar,
): string {
  let day = start;
  for (let left = count; left > 0;) {
    day = dayAfter(day);
    if (weekdays.includes(weekdayOf(day)) && !closedDates.includes(day)) left--;
  }
  return day;
}
