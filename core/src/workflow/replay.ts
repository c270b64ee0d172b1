import type { Answers } from '../answers/answers';
import type { Design } from '../forms/form-file';
import { advance } from './advance';
import { newItem } from './item';

/** What the submit rules make of some answers, as "status review", "inbox {id}" or "action email". */
export function consequencesOf(design: Design, values: Answers, inboxId: string): string[] {
  const calls: string[] = [];
  const first = advance(design, newItem(design, values, inboxId), { kind: 'submit', version: 0 });
  let { item } = first;

  // Each call is taken to work, so that what follows it counts too.
  for (let effect = first.effects.shift(); effect; effect = first.effects.shift()) {
    if (effect.kind === 'record' && effect.event.event === 'called')
      calls.push(`action ${effect.event.type}`);
    if (effect.kind !== 'call') continue;
    const next = advance(design, item, { ...effect, kind: 'outcome', result: {} });
    item = next.item;
    first.effects.push(...next.effects);
  }
  return [
    `status ${item.status}`,
    `inbox ${item.inboxId}`,
    ...(item.assigneeId ? [`user ${item.assigneeId}`] : []),
    ...calls,
  ];
}
