import { answerAt } from '../answers/answers';
import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import type { Item, Progress, Run } from './item';
import type { Trigger, Workflow } from './schema';
import { appliesIn } from './states';

/** The buttons that a second person's must follow. */
export function firstApprovals({ triggers }: Workflow): Trigger[] {
  return triggers.filter(({ id }) => triggers.some(({ otherThan }) => otherThan === id));
}

/** Whether a button waits for someone other than this person to have pressed the one that it names. */
export function lacksSecondPerson(
  { otherThan }: Trigger,
  { pressedBy = {} }: Progress,
  actorId: string,
): boolean {
  return otherThan !== undefined && (answerAt(pressedBy, otherThan) ?? actorId) === actorId;
}

/** The manual triggers that are open to someone with these roles, on an item that they may process. */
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
      appliesIn(workflow, trigger, status) &&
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
