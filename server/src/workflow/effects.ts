/** What an outcome of the workflow function means for the database. */
import type { Design } from '@intray/core/forms/form-file';
import type { HistoryEvent } from '@intray/core/workflow/history';
import { hasFailed, type Effect, type Outcome } from '@intray/core/workflow/item';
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
  /** When the first of the timers that were just set falls due. */
  dueAt: Date | undefined;
  entries: { event: HistoryEvent; actorId: string | null }[];
  jobs: object[];
}

export function consequencesOf(
  context: OrganisationContext,
  { workflow }: Design,
  itemId: string,
  { item, effects }: Outcome,
): Consequences {
  const { status, inboxId, assigneeId, progress } = item;
  const later = effects
    .filter((effect) => effect.kind !== 'record')
    .map((effect) => ({
      effect,
      dueAt:
        'delayMinutes' in effect && effect.delayMinutes > 0
          ? minutesAfter(context.now, effect.delayMinutes)
          : undefined,
    }));
  const deadlines = later.flatMap(({ effect, dueAt }) => (effect.kind === 'timer' && dueAt) || []);
  return {
    ...{ status, inboxId, assigneeId, progress },
    isClosed: isFinal(workflow, status),
    actionFailed: hasFailed(progress),
    dueAt: deadlines.sort((one, other) => one.getTime() - other.getTime())[0],
    entries: effects.filter((effect) => effect.kind === 'record'),
    jobs: later.map(({ effect, dueAt }) =>
      jobSpec(
        context,
        { name: effect.kind },
        {
          payload: { ...effect, itemId },
          dueAt,
          key:
            effect.kind === 'timer' ? `${itemId} ${context.orgId} ${effect.triggerId}` : undefined,
        },
      ),
    ),
  };
}
