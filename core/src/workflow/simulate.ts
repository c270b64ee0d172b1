import type { Design } from '../forms/form-file';
import { getFilledKeys } from './action-types';
import { advance } from './advance';
import { getRunActions, type Item, type Run, type WorkflowEvent } from './item';
import type { Call } from './schema';

export interface SimulatedCall {
  action: Call;
  run: Run;
  /** The item's state at the time of the call. */
  item: Item;
}

/** Runs `event` to completion without side effects, assuming that every call succeeds. */
export function simulateEvent(
  design: Design,
  initialItem: Item,
  event: WorkflowEvent,
): { item: Item; calls: SimulatedCall[] } {
  const calls: SimulatedCall[] = [];
  const { effects, ...first } = advance(design, initialItem, event);
  let { item } = first;

  for (let effect = effects.shift(); effect; effect = effects.shift()) {
    if (effect.kind !== 'call') continue;
    const { run: runId } = effect;
    const run = item.progress.runs.find(({ id }) => id === runId) as Run;
    calls.push({ action: getRunActions(design.workflow, run)[effect.action] as Call, run, item });
    const next = advance(design, item, { ...effect, kind: 'outcome', result: {} });
    item = next.item;
    effects.push(...next.effects);
  }
  return { item, calls };
}

function isCorrespondence({ type, params }: Call): boolean {
  return type === 'email' || (type === 'document' && ['pdf', 'docx'].includes(params.format));
}

/**
 * Returns the e-mail, PDF and Word actions that `event` would run. `pendingKeys` are the office
 * fields that preceding calls would fill from their responses.
 */
export function listCorrespondence(
  design: Design,
  item: Item,
  event: WorkflowEvent,
): (SimulatedCall & { pendingKeys: string[] })[] {
  const correspondence = [];
  let pendingKeys: string[] = [];
  for (const call of simulateEvent(design, item, event).calls) {
    if (isCorrespondence(call.action)) correspondence.push({ ...call, pendingKeys });
    pendingKeys = [...pendingKeys, ...getFilledKeys(call.action)];
  }
  return correspondence;
}
