import { z } from 'zod';
import { condition } from '../conditions/schema';
import { key } from '../forms/schema';
import { storableString, text } from '../languages/schema';
import { limits } from '../limits';

const state = z.strictObject({
  key,
  label: text,
  colour: storableString,
  isInitial: z.boolean().optional(),
  isFinal: z.boolean().optional(),
});

const anyAction = z.strictObject({ stopOnError: z.boolean().optional() });

const action = z.discriminatedUnion('type', [
  anyAction.extend({ type: z.literal('setStatus'), params: z.strictObject({ state: key }) }),
]);

export const triggerId = storableString.min(1).max(64);

const trigger = z.strictObject({
  id: triggerId,
  kind: z.enum(['submit', 'manual']),
  label: text.optional(),
  fromState: key.optional(),
  condition: condition.optional(),
  allowedRoleIds: z.array(storableString).optional(),
  actions: z.array(action).max(limits.actions),
});

export const workflow = z
  .strictObject({
    states: z.array(state).max(limits.states),
    triggers: z.array(trigger).max(limits.triggers),
  })
  .meta({ id: 'Workflow' });

/** What happened to an item, as data. It is worded when shown, in the reader's language. */
export const historyEvent = z.discriminatedUnion('event', [
  z.object({ event: z.literal('submitted'), version: z.int() }),
  z.object({ event: z.literal('claimed') }),
  z.object({ event: z.literal('released') }),
  z.object({ event: z.literal('buttonPressed'), triggerId }),
  z.object({ event: z.literal('statusChanged'), triggerId, from: key, to: key }),
]);

export type State = z.infer<typeof state>;
export type Action = z.infer<typeof action>;
export type Trigger = z.infer<typeof trigger>;
export type Workflow = z.infer<typeof workflow>;
export type HistoryEvent = z.infer<typeof historyEvent>;
