import type { Answers } from '../answers/answers';
import type { Design } from '../forms/form-file';
import { newItem } from './item';
import { simulateEvent } from './simulate';

/** What the submit rules make of some answers, as "status review", "inbox {id}" or "action email". */
export function consequencesOf(design: Design, values: Answers, inboxId: string): string[] {
  const { item, calls } = simulateEvent(design, newItem(design, values, inboxId), {
    kind: 'submit',
    version: 0,
  });
  return [
    `status ${item.status}`,
    `inbox ${item.inboxId}`,
    ...(item.assigneeId ? [`user ${item.assigneeId}`] : []),
    ...calls.map(({ action }) => `action ${action.type}`),
  ];
}
