/** What an outcome of the workflow function means for the database. */
import type { Design } from '@intray/core/forms/form-file';
import { computeDeadline, computeDueTime, type Timing } from '@intray/core/workflow/deadlines';
import type { HistoryEvent } from '@intray/core/workflow/history';
import { hasFailed, type Effect, type Outcome, type Progress } from '@intray/core/workflow/item';
import type { Workflow } from '@intray/core/workflow/schema';
import { isFinal } from '@intray/core/workflow/states';
import { minutesAfter } from '../platform/clock';
import type { OrganisationContext } from '../platform/http/context';
import { jobSpec } from '../platform/jobs/tasks';

/** Each effect but a record is a job of the task with its kind's name. */
export type JobOf<Kind extends Effect['kind']> = Extract<Effect, { kind: Kind }> & {
  itemId: string;
};

export interface ItemUpdate {
  status: string;
  inboxId: string;
  assigneeId: string | null;
  progress: Outcome['item']['progress'];
  isClosed: boolean;
  actionFailed: boolean;
  enteredAt: Date;
  dueAt: Date | undefined;
  entries: { event: HistoryEvent; actorId: string | null }[];
  jobs: object[];
}

type JobEffect = Exclude<Effect, { kind: 'record' }>;

/** The key deduplicates timer jobs, and identifies an item's jobs on erasure. */
function getJobKey(orgId: string, itemId: string, effect: JobEffect): string | undefined {
  if (effect.kind === 'alert') return undefined;
  const suffix =
    effect.kind === 'timer' ? effect.triggerId : [effect.run, effect.action, effect.attempt].join();
  return `${itemId} ${orgId} ${effect.kind} ${suffix}`;
}

/** Returns every key that a pending job of the item can have. */
export function listPendingJobKeys(
  orgId: string,
  { id, progress }: { id: string; progress: Progress },
  { triggers }: Workflow,
): string[] {
  const timers = triggers
    .filter(({ kind }) => kind === 'timer')
    .map((timer): JobEffect => ({ kind: 'timer', triggerId: timer.id, visit: progress.visit }));
  const calls = progress.runs.flatMap((run) =>
    run.calls.map((call): JobEffect => ({ ...call, kind: 'call', run: run.id, delayMinutes: 0 })),
  );
  return [...timers, ...calls].flatMap((effect) => getJobKey(orgId, id, effect) ?? []);
}

export function buildItemUpdate(
  context: OrganisationContext,
  design: Design,
  itemId: string,
  { item, effects }: Outcome,
  timing: Timing,
): ItemUpdate {
  const { status, inboxId, assigneeId, progress } = item;
  const { workflow } = design;

  function getDueTime(effect: JobEffect): Date | undefined {
    if (effect.kind === 'call' && effect.delayMinutes > 0)
      return minutesAfter(context.now, effect.delayMinutes);
    const timer =
      effect.kind === 'timer' && workflow.triggers.find(({ id }) => id === effect.triggerId);
    return timer ? computeDueTime(timer, timing) : undefined;
  }

  return {
    ...{ status, inboxId, assigneeId, progress },
    isClosed: isFinal(workflow, status),
    actionFailed: hasFailed(progress),
    enteredAt: timing.enteredAt,
    dueAt: computeDeadline(design, item, timing),
    entries: effects.filter((effect) => effect.kind === 'record'),
    jobs: effects
      .filter((effect) => effect.kind !== 'record')
      .map((effect) => {
        const job = {
          payload: { ...effect, itemId },
          dueAt: getDueTime(effect),
          key: getJobKey(context.orgId, itemId, effect),
        };
        return jobSpec(context, { name: effect.kind }, job);
      }),
  };
}
