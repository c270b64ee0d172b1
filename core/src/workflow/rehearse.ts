import type { Design } from '../forms/form-file';
import { advance } from './advance';
import { actionsOf, type Item, type Run, type WorkflowEvent } from './item';
import type { Call } from './schema';

export interface RehearsedCall {
  action: Call;
  run: Run;
  /** As it is when the call is made. */
  item: Item;
}

/** Plays an event through to the end, taking each call to work. Nothing is carried out. */
export function rehearse(
  design: Design,
  start: Item,
  event: WorkflowEvent,
): { item: Item; calls: RehearsedCall[] } {
  const calls: RehearsedCall[] = [];
  const { effects, ...first } = advance(design, start, event);
  let { item } = first;

  for (let effect = effects.shift(); effect; effect = effects.shift()) {
    if (effect.kind !== 'call') continue;
    const { run: runId } = effect;
    const run = item.progress.runs.find(({ id }) => id === runId) as Run;
    calls.push({ action: actionsOf(design.workflow, run)[effect.action] as Call, run, item });
    const next = advance(design, item, { ...effect, kind: 'outcome', result: {} });
    item = next.item;
    effects.push(...next.effects);
  }
  return { item, calls };
}

/** The letters and mails that an event would send. */
export function lettersOf(design: Design, item: Item, event: WorkflowEvent): RehearsedCall[] {
  return rehearse(design, item, event).calls.filter(
    ({ action: { type, params } }) =>
      type === 'email' || (type === 'document' && ['pdf', 'docx'].includes(params.format)),
  );
}
