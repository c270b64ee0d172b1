import { TZDate, tzOffset } from '@date-fns/tz';

export function instantAt(timeZone: string, day: string, time = '00:00'): Date {
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`
    .split(/[-:]/)
    .map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime());
}

/** The day and the `HH:MM` that clocks show in a time zone. */
export function wallClockIn(timeZone: string, instant: Date): { day: string; time: string } {
  const local = new Date(instant.getTime() + tzOffset(timeZone, instant) * 60_000).toISOString();
  return { day: local.slice(0, 10), time: local.slice(11, 16) };
}
