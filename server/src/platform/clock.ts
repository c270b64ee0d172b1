export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function minutesAfter(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * 60_000);
}

export function daysAfter(instant: Date, days: number): Date {
  return minutesAfter(instant, days * 24 * 60);
}
