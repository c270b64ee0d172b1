import { z } from 'zod';
import { condition } from '../conditions/schema';
import { key } from '../forms/schema';
import { storableString as string, text } from '../languages/schema';
import { limits } from '../limits';

const state = z.strictObject({
  key,
  label: text,
  publicLabel: text.optional().describe('Label of the status on the case page'),
  colour: string,
  isInitial: z.boolean().optional(),
  isFinal: z.boolean().optional(),
});

const template = string.max(limits.wordingLength);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- zod infers it
function actionOf<Type extends string, Params extends z.ZodRawShape>(type: Type, params: Params) {
  return z.strictObject({
    type: z.literal(type),
    params: z.strictObject(params),
    stopOnError: z.boolean().optional(),
  });
}

export const documentFormat = z.enum(['pdf', 'docx', 'xml', 'xslOutput']);
/** Those that this firing of the rule has made, or all of the item's. */
const documents = z.enum(['rule', 'all']).optional();

export const action = z.discriminatedUnion('type', [
  actionOf('setStatus', { state: string }),
  actionOf('inbox', { inboxId: string }),
  actionOf('assign', { userId: string.optional() }),
  actionOf('email', {
    to: template,
    groupIds: z.array(string).optional(),
    toAssignee: z.boolean().optional(),
    replyTo: template.optional(),
    subject: text,
    body: text,
    attachFiles: z.boolean().optional(),
    documents,
  }),
  actionOf('document', {
    format: documentFormat,
    title: text.optional(),
    letter: text.optional(),
    isShared: z.boolean().optional().describe('If true, the case page lists the document'),
    integrationId: string.optional(),
  }),
  actionOf('webService', {
    integrationId: string,
    method: z.enum(['POST', 'PUT', 'PATCH', 'GET', 'DELETE']),
    path: template,
    headers: template.optional(),
    format: z.enum(['json', 'xml', 'form', 'multipart', 'template', 'document']),
    documents,
    contentType: z
      .enum(['application/json', 'text/xml', 'application/soap+xml', 'text/plain'])
      .optional(),
    template: template.optional(),
    fills: z
      .array(z.strictObject({ fieldKey: string, from: string }))
      .max(limits.actions)
      .optional()
      .describe('Maps office field keys to paths in the response body'),
  }),
  actionOf('dbWrite', {
    integrationId: string,
    table: string,
    columns: z.record(string, template),
  }),
  actionOf('plugin', { integrationId: string, action: string, values: z.record(string, template) }),
]);

export const triggerId = string.min(1).max(64);

const trigger = z.strictObject({
  id: triggerId,
  kind: z.enum(['submit', 'statusChange', 'timer', 'manual', 'correctionRequest', 'correction']),
  label: text.optional(),
  fromState: key.optional(),
  toState: key.optional(),
  delayMinutes: z.number().min(0).max(limits.delayMinutes).optional(),
  workingDays: z
    .int()
    .min(0)
    .max(limits.workingDays)
    .optional()
    .describe('Delay in working days; overrides `delayMinutes`'),
  fromReceipt: z.boolean().optional(),
  isReminder: z
    .boolean()
    .optional()
    .describe('If true, the timer sets neither `dueAt` nor `overdue`'),
  asks: z
    .array(key)
    .max(limits.fields)
    .optional()
    .describe('Keys of the office fields that a press of this button sets'),
  otherThan: triggerId
    .optional()
    .describe('Id of a manual trigger that a different user must have pressed'),
  condition: condition.optional(),
  allowedRoleIds: z.array(string).optional(),
  actions: z.array(action).max(limits.actions),
});

export const workflow = z
  .strictObject({
    states: z.array(state).max(limits.states),
    triggers: z.array(trigger).max(limits.triggers),
  })
  .meta({ id: 'Workflow' });

export type State = z.infer<typeof state>;
export type Action = z.infer<typeof action>;
export type ActionOf<Type extends Action['type']> = Extract<Action, { type: Type }>;
export type Params<Type extends Action['type']> = ActionOf<Type>['params'];
/** An action that leaves the database, and so is carried out later and can fail. */
export type Call = Exclude<Action, ActionOf<'setStatus' | 'inbox' | 'assign'>>;
export type Trigger = z.infer<typeof trigger>;
export type Workflow = z.infer<typeof workflow>;
