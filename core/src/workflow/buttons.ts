import { answerAt } from '../answers/answers';
import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import type { Item, Progress, Run } from './item';
import type { Trigger, Workflow } from './schema';
import { isFinal, matchesStatus } from './states';

/** Returns the triggers that another trigger references in `otherThan`. */
export function listFirstApprovals({ triggers }: Workflow): Trigger[] {
  return triggers.filter(({ id }) => triggers.some(({ otherThan }) => otherThan === id));
}

/** Returns the manual triggers that set a final status and have no `otherThan`. */
export function listSingleUserClosers(workflow: Workflow): Trigger[] {
  return workflow.triggers.filter(
    ({ kind, otherThan, actions }) =>
      kind === 'manual' &&
      !otherThan &&
      actions.some(({ type, params }) => type === 'setStatus' && isFinal(workflow, params.state)),
  );
}

/** True if the `otherThan` button has not been pressed, or was last pressed by `actorId`. */
export function violatesFourEyes(
  { otherThan }: Trigger,
  { pressedBy = {} }: Progress,
  actorId: string,
): boolean {
  return otherThan !== undefined && (answerAt(pressedBy, otherThan) ?? actorId) === actorId;
}

/** The manual triggers that match the item's status and values, and `roleIds`. */
export function buttonsFor(
  { definition, workflow }: Design,
  { status, values }: Pick<Item, 'status' | 'values'>,
  roleIds: readonly string[],
): Trigger[] {
  return workflow.triggers.filter((trigger) => {
    const { kind, allowedRoleIds = [], condition } = trigger;
    const fitsRole =
      allowedRoleIds.length === 0 || allowedRoleIds.some((id) => roleIds.includes(id));
    return (
      kind === 'manual' &&
      matchesStatus(workflow, trigger, status) &&
      fitsRole &&
      holds(condition, { definition, values })
    );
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
