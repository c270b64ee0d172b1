import { dayAfter, getIsoWeekday } from './days';

/** An organisation's working days. */
export interface WorkCalendar {
  /** ISO weekday numbers (1 is Monday). Never empty. */
  weekdays: number[];
  closedDates: string[];
}

/** Returns the date `count` working days after `start`, which itself is not counted. */
export function addWorkingDays(
  start: string,
  count: number,
  { weekdays, closedDates }: WorkCalendar,
): string {
  let day = start;
  for (let remaining = count; remaining > 0;) {
    day = dayAfter(day);
    if (weekdays.includes(getIsoWeekday(day)) && !closedDates.includes(day)) remaining--;
  }
  return day;
}
