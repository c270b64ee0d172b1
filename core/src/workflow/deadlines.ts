/** When an item's timers fall due. */
import { dayIn } from '../calendar/time-zones';
import { instantAt } from '../calendar/wall-clock';
import { workingDayAfter, type WorkCalendar } from '../calendar/working-days';
import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import type { Item } from './item';
import type { Trigger } from './schema';
import { appliesIn } from './states';

export interface Timing {
  submittedAt: Date;
  /** When the item entered its status. */
  enteredAt: Date;
  organisation: { timeZone: string; calendar: WorkCalendar };
}

/** The timers that apply to an item as it is, whether or not they have fired. */
export function timersOf(
  { definition, workflow }: Design,
  { status, values }: Pick<Item, 'status' | 'values'>,
): Trigger[] {
  return workflow.triggers.filter(
    (trigger) =>
      trigger.kind === 'timer' &&
      appliesIn(workflow, trigger, status) &&
      holds(trigger.condition, { definition, values }),
  );
}

/** A period in working days lasts to the end of its last day. */
export function dueOf(
  { fromReceipt, workingDays, delayMinutes = 0 }: Trigger,
  timing: Timing,
): Date {
  const start = fromReceipt ? timing.submittedAt : timing.enteredAt;
  if (!workingDays) return new Date(start.getTime() + delayMinutes * 60_000);
  const { timeZone, calendar } = timing.organisation;
  return instantAt(
    timeZone,
    workingDayAfter(dayIn(timeZone, start), workingDays, calendar),
    '23:59',
  );
}

/** From when an item is overdue: the first of its timers that is more than a reminder. */
export function deadlineOf(
  design: Design,
  item: Pick<Item, 'status' | 'values'>,
  timing: Timing,
): Date | undefined {
  const dues = timersOf(design, item).flatMap((timer) =>
    timer.isReminder ? [] : dueOf(timer, timing).getTime(),
  );
  return dues.length > 0 ? new Date(Math.min(...dues)) : undefined;
}
