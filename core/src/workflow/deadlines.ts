/** Computes timer due times and an item's deadline. */
import { dayIn } from '../calendar/time-zones';
import { instantAt } from '../calendar/wall-clock';
import { addWorkingDays, type WorkCalendar } from '../calendar/working-days';
import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import type { Item } from './item';
import type { Trigger } from './schema';
import { matchesStatus } from './states';

export interface Timing {
  submittedAt: Date;
  /** When the item entered its current status. */
  enteredAt: Date;
  organisation: { timeZone: string; calendar: WorkCalendar };
}

/** Returns the timers that match `status` and `values`, including those that have fired. */
export function listMatchingTimers(
  { definition, workflow }: Design,
  { status, values }: Pick<Item, 'status' | 'values'>,
): Trigger[] {
  return workflow.triggers.filter(
    (trigger) =>
      trigger.kind === 'timer' &&
      matchesStatus(workflow, trigger, status) &&
      holds(trigger.condition, { definition, values }),
  );
}

/** A timer with `workingDays` is due at 23:59 on its last day, in the organisation's time zone. */
export function computeDueTime(
  { fromReceipt, workingDays, delayMinutes = 0 }: Trigger,
  timing: Timing,
): Date {
  const start = fromReceipt ? timing.submittedAt : timing.enteredAt;
  if (!workingDays) return new Date(start.getTime() + delayMinutes * 60_000);
  const { timeZone, calendar } = timing.organisation;
  return instantAt(
    timeZone,
    addWorkingDays(dayIn(timeZone, start), workingDays, calendar),
    '23:59',
  );
}

/** Returns the earliest due time among the timers without `isReminder`. */
export function computeDeadline(
  design: Design,
  item: Pick<Item, 'status' | 'values'>,
  timing: Timing,
): Date | undefined {
  const dueTimes = listMatchingTimers(design, item).flatMap((timer) =>
    timer.isReminder ? [] : computeDueTime(timer, timing).getTime(),
  );
  return dueTimes.length > 0 ? new Date(Math.min(...dueTimes)) : undefined;
}
