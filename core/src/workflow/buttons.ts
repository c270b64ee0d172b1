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

/** Who last pressed the button that this one gives the second approval to. */
export function firstApprover(
  { otherThan }: Trigger,
  { pressedBy = {} }: Progress,
): string | undefined {
  return otherThan && answerAt(pressedBy, otherThan);
}

/** The manual triggers that are open to someone with these roles, on an item that they may process. */
export function buttonsFor(
  { definition, workflow }: Design,
  { status, values, progress }: Pick<Item, 'status' | 'values' | 'progress'>,
  roleIds: readonly string[],
): Trigger[] {
  return workflow.triggers.filter((trigger) => {
    const { kind, allowedRoleIds = [], otherThan, condition } = trigger;
    const fitsRole =
      allowedRoleIds.length === 0 || allowedRoleIds.some((id) => roleIds.includes(id));
    const isItsTurn =
      appliesIn(workflow, trigger, status) && (!otherThan || firstApprover(trigger, progress));
    return kind === 'manual' && isItsTurn && fitsRole && holds(condition, { definition, values });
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
