import { daysBetween } from '../calendar/days';

/** How long a device may hold a submission back: its date and its version count for this long. */
export const QUEUE_DAYS = 30;

/** "Today" for date limits: the respondent's own date, where it is plausible. */
export function respondentsToday(filledOn: string | undefined, officeToday: string): string {
  if (filledOn === undefined) return officeToday;
  const age = daysBetween(filledOn, officeToday);
  return age >= -1 && age <= QUEUE_DAYS ? filledOn : officeToday;
}

/** Validates the date of receipt of a paper form. The lower bound catches mistyped years. */
export function isValidReceiptDate(receivedOn: string, today: string): boolean {
  return receivedOn >= '2000' && receivedOn <= today;
}
