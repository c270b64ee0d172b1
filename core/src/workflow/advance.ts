/** The workflow as one pure function. The server stores the item and carries out the effects. */
import type { Answers } from '../answers/answers';
import { holds } from '../conditions/holds';
import type { Design } from '../forms/form-file';
import type { HistoryEvent, Trigger } from './schema';
import { initialState } from './states';

export interface Item {
  status: string;
  assigneeId: string | null;
  values: Answers;
}

export type WorkflowEvent =
  | { kind: 'submit'; version: number }
  | { kind: 'assign'; assigneeId: string | null; actorId: string }
  | { kind: 'press'; triggerId: string; actorId: string };

export interface Effect {
  kind: 'record';
  event: HistoryEvent;
  actorId: string | null;
}

export interface Outcome {
  item: Item;
  effects: Effect[];
}

function record(outcome: Outcome, event: HistoryEvent, actorId: string | null): Outcome {
  return { ...outcome, effects: [...outcome.effects, { kind: 'record', event, actorId }] };
}

function fire(start: Outcome, trigger: Trigger, actorId: string | null): Outcome {
  return trigger.actions.reduce((outcome, action) => {
    const from = outcome.item.status;
    const to = action.params.state;
    if (from === to) return outcome;
    const moved = { ...outcome, item: { ...outcome.item, status: to } };
    return record(moved, { event: 'statusChanged', triggerId: trigger.id, from, to }, actorId);
  }, start);
}

export function newItem({ workflow }: Design, values: Answers): Item {
  return { status: initialState(workflow).key, assigneeId: null, values };
}

export function advance(
  { definition, workflow }: Design,
  item: Item,
  event: WorkflowEvent,
): Outcome {
  const start: Outcome = { item, effects: [] };
  const scope = { definition, values: item.values };

  if (event.kind === 'submit') {
    return workflow.triggers
      .filter((trigger) => trigger.kind === 'submit' && holds(trigger.condition, scope))
      .reduce(
        (outcome, trigger) => fire(outcome, trigger, null),
        record(start, { event: 'submitted', version: event.version }, null),
      );
  }

  if (event.kind === 'assign') {
    const { assigneeId, actorId } = event;
    if (assigneeId === item.assigneeId) return start;
    return record(
      { ...start, item: { ...item, assigneeId } },
      { event: assigneeId ? 'claimed' : 'released' },
      actorId,
    );
  }

  const { triggerId, actorId } = event;
  const button = workflow.triggers.find(({ id }) => id === triggerId);
  if (!button) return start;
  return fire(record(start, { event: 'buttonPressed', triggerId }, actorId), button, actorId);
}
