import type { State, Workflow } from './schema';

export function findState(workflow: Workflow, key: string): State | undefined {
  return workflow.states.find((state) => state.key === key);
}

export function initialState(workflow: Workflow): State {
  const state = workflow.states.find(({ isInitial }) => isInitial);
  if (!state) throw new Error('A published workflow has an initial state');
  return state;
}

export function isFinal(workflow: Workflow, key: string): boolean {
  return findState(workflow, key)?.isFinal ?? false;
}
