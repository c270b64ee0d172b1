import { parseActionKey, type Subject } from '@intray/core/publishing/problems';
import type { Action, State, Trigger, Workflow } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';

interface Selected {
  state?: State;
  trigger?: Trigger;
  /** With the trigger that it belongs to, and its place there. */
  action?: { action: Action; index: number };
}

export function selectedIn(workflow: Workflow, { at, key }: Subject): Selected {
  if (at === 'state') return { state: findState(workflow, key) };
  if (at !== 'trigger' && at !== 'action') return {};
  const [triggerId, index] = at === 'action' ? parseActionKey(key) : [key, -1];
  const trigger = workflow.triggers.find(({ id }) => id === triggerId);
  const action = trigger?.actions[index];
  return { trigger, action: action && { action, index } };
}
