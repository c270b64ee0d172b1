/** What an outcome of the workflow function means for the database. */
import type { Design } from '@intray/core/forms/form-file';
import { deadlineOf, dueOf, type Timing } from '@intray/core/workflow/deadlines';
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

export interface Consequences {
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

type Later = Exclude<Effect, { kind: 'record' }>;

/** By its key, a timer's job replaces an earlier one, and an erased item's jobs are found. */
function jobKey(orgId: string, itemId: string, effect: Later): string | undefined {
  if (effect.kind === 'alert') return undefined;
  const own =
    effect.kind === 'timer' ? effect.triggerId : [effect.run, effect.action, effect.attempt].join();
  return `${itemId} ${orgId} ${effect.kind} ${own}`;
}

/** The keys that an item's waiting jobs can have. */
export function waitingJobKeys(
  orgId: string,
  { id, progress }: { id: string; progress: Progress },
  { triggers }: Workflow,
): string[] {
  const timers = triggers
    .filter(({ kind }) => kind === 'timer')
    .map((timer): Later => ({ kind: 'timer', triggerId: timer.id, visit: progress.visit }));
  const calls = progress.runs.flatMap((run) =>
    run.calls.map((call): Later => ({ ...call, kind: 'call', run: run.id, delayMinutes: 0 })),
  );
  return [...timers, ...calls].flatMap((effect) => jobKey(orgId, id, effect) ?? []);
}

export function consequencesOf(
  context: OrganisationContext,
  design: Design,
  itemId: string,
  { item, effects }: Outcome,
  timing: Timing,
): Consequences {
  const { status, inboxId, assigneeId, progress } = item;
  const { workflow } = design;

  function dueAtOf(effect: Later): Date | undefined {
    if (effect.kind === 'call' && effect.delayMinutes > 0)
      return minutesAfter(context.now, effect.delayMinutes);
    const timer =
      effect.kind === 'timer' && workflow.triggers.find(({ id }) => id === effect.triggerId);
    return timer ? dueOf(timer, timing) : undefined;
  }

  return {
    ...{ status, inboxId, assigneeId, progress },
    isClosed: isFinal(workflow, status),
    actionFailed: hasFailed(progress),
    enteredAt: timing.enteredAt,
    dueAt: deadlineOf(design, item, timing),
    entries: effects.filter((effect) => effect.kind === 'record'),
    jobs: effects
      .filter((effect) => effect.kind !== 'record')
      .map((effect) => {
        const job = {
          payload: { ...effect, itemId },
          dueAt: dueAtOf(effect),
          key: jobKey(context.orgId, itemId, effect),
        };
        return jobSpec(context, { name: effect.kind }, job);
      }),
  };
}
