/** Calendar days, written `YYYY-MM-DD`. They have no time zone, and sort as strings. */

export const DAY_MS = 86_400_000;

function midnightUtc(day: string): Date {
  return new Date(`${day}T00:00:00Z`);
}

export function isDay(text: string): boolean {
  if (!/^[1-9]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  // Depending on the engine, a day or month that does not exist either rolls over or is invalid.
  const date = midnightUtc(text);
  return toDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()) === text;
}

export function toDay(year: number, month: number, dayOfMonth: number): string {
  return [year, month, dayOfMonth].map((part) => String(part).padStart(2, '0')).join('-');
}

/** The day that this device's calendar shows at an instant. */
export function localDay(instant: Date): string {
  return toDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function daysBetween(from: string, to: string): number {
  return (midnightUtc(to).getTime() - midnightUtc(from).getTime()) / DAY_MS;
}

export function dayAfter(day: string, days = 1): string {
  return new Date(midnightUtc(day).getTime() + days * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(day: string): number {
  return midnightUtc(day).getUTCDay() || 7;
}
