import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import type { Item, Progress, Run } from './item';
import type { Trigger, Workflow } from './schema';
import { isFinal } from './states';

/** The manual triggers that someone with these roles may press on an item that they may process. */
export function buttonsFor(
  { definition, workflow }: Design,
  { status, values }: Pick<Item, 'status' | 'values'>,
  roleIds: readonly string[],
): Trigger[] {
  return workflow.triggers.filter(({ kind, fromState, allowedRoleIds = [], condition }) => {
    const fitsStatus = fromState ? fromState === status : !isFinal(workflow, status);
    const fitsRole =
      allowedRoleIds.length === 0 || allowedRoleIds.some((id) => roleIds.includes(id));
    return kind === 'manual' && fitsStatus && fitsRole && holds(condition, { definition, values });
  });
}

/** The pressed buttons whose status change still waits for a call. Meanwhile no other can be pressed. */
export function pendingRuns({ triggers }: Workflow, { runs, visit }: Progress): Run[] {
  return runs.filter((run) => {
    const trigger = triggers.find(({ id }) => id === run.triggerId);
    const isWaiting = run.calls.some(
      ({ action, hasFailed }) => action === run.waitingFor && !hasFailed,
    );
    const willChange =
      trigger?.kind === 'manual' &&
      trigger.actions.slice(run.next).some(({ type }) => type === 'setStatus');
    return isWaiting && willChange && run.visit === visit;
  });
}
