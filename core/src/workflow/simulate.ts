import { findField } from '../forms/fields';
import type { Design } from '../forms/form-file';
import { getFilledKeys } from './action-types';
import { advance } from './advance';
import type { CallResult } from './history';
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
  createResult: (action: Call) => CallResult = () => ({}),
): { item: Item; calls: SimulatedCall[] } {
  const calls: SimulatedCall[] = [];
  const { effects, ...first } = advance(design, initialItem, event);
  let { item } = first;

  for (let effect = effects.shift(); effect; effect = effects.shift()) {
    if (effect.kind !== 'call') continue;
    const { run: runId } = effect;
    const run = item.progress.runs.find(({ id }) => id === runId) as Run;
    const action = getRunActions(design.workflow, run)[effect.action] as Call;
    calls.push({ action, run, item });
    const next = advance(design, item, {
      ...effect,
      kind: 'outcome',
      result: createResult(action),
    });
    item = next.item;
    effects.push(...next.effects);
  }
  return { item, calls };
}

/** Sets each text field that `action` fills from its response to "[label]". */
function createPlaceholderResult({ definition }: Design, action: Call): CallResult {
  const entries = getFilledKeys(action).flatMap((key) => {
    const field = findField(definition, key)?.field;
    if (field?.type !== 'text') return [];
    return [[key, `[${field.label?.[definition.defaultLanguage] ?? key}]`] as const];
  });
  return entries.length > 0 ? { filled: Object.fromEntries(entries) } : {};
}

/** Returns the e-mail, PDF and Word actions that `event` would run. */
export function listCorrespondence(
  design: Design,
  item: Item,
  event: WorkflowEvent,
): SimulatedCall[] {
  const { calls } = simulateEvent(design, item, event, (action) =>
    createPlaceholderResult(design, action),
  );
  return calls.filter(
    ({ action: { type, params } }) =>
      type === 'email' || (type === 'document' && ['pdf', 'docx'].includes(params.format)),
  );
}
