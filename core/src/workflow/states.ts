import type { State, Trigger, Workflow } from './schema';

export function findState(workflow: Workflow, key: string): State | undefined {
  return workflow.states.find((state) => state.key === key);
}

/** Only a draft can be without one. */
export function initialStatus(workflow: Workflow): string {
  return workflow.states.find(({ isInitial }) => isInitial)?.key ?? '';
}

export function isFinal(workflow: Workflow, key: string): boolean {
  return findState(workflow, key)?.isFinal ?? false;
}

/** A trigger without `fromState` matches every status that is not final. */
export function matchesStatus(workflow: Workflow, { fromState }: Trigger, status: string): boolean {
  return fromState ? fromState === status : !isFinal(workflow, status);
}

/** Returns the item's status when the action at `actionIndex` runs, if `trigger` determines it. */
export function getStatusAtAction(trigger: Trigger, actionIndex: number): string | undefined {
  let status = trigger.kind === 'statusChange' ? trigger.toState : trigger.fromState;
  for (const { type, params } of trigger.actions.slice(0, actionIndex))
    if (type === 'setStatus') status = params.state;
  return status;
}
