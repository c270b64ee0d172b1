import type { State, Workflow } from './schema';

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
