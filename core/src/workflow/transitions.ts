import type { Action, Trigger, Workflow } from './schema';
import { findState, initialStatus } from './states';

export interface Transition {
  from: string;
  to: string;
  trigger: Trigger;
}

export function statusesSetBy(actions: Action[]): string[] {
  return actions.flatMap(({ type, params }) => (type === 'setStatus' ? params.state : []));
}

function startsOf(workflow: Workflow, { kind, fromState, toState }: Trigger): string[] {
  if (kind === 'submit') return [initialStatus(workflow)];
  const named = kind === 'statusChange' ? toState : fromState;
  return named ? [named] : workflow.states.flatMap(({ key, isFinal }) => (isFinal ? [] : key));
}

/** The ways between statuses that the rules make, for the diagram. */
export function transitionsOf(workflow: Workflow): Transition[] {
  const all = workflow.triggers.flatMap((trigger) =>
    statusesSetBy(trigger.actions).flatMap((to, index, targets) =>
      (index > 0 ? targets.slice(index - 1, index) : startsOf(workflow, trigger)).map((from) => ({
        from,
        to,
        trigger,
      })),
    ),
  );
  return all.filter(
    ({ from, to }) => from !== to && findState(workflow, from) && findState(workflow, to),
  );
}
