import { z } from 'zod';
import { cleanText } from '../answers/clean-text';
import { key } from '../forms/schema';
import { storableString } from '../languages/schema';
import { limits } from '../limits';
import { triggerId } from '../workflow/schema';
import { id, ids, sealedText, serial } from './shapes';

const freeText = z.string().max(limits.textLength).overwrite(cleanText);
const message = {
  text: freeText.min(1),
  notify: z
    .string()
    .optional()
    .describe('Recipient of the case link. Must be an e-mail address in the item'),
};

export const changedValues = z
  .record(z.string(), z.unknown())
  .describe('Changed values by field key. `null` removes a value');

export const amendment = z.object({
  values: changedValues.optional(),
  ciphertext: sealedText
    .optional()
    .describe('On an encrypted item: its `id` and all its `values`, as encrypted JSON'),
  fileIds: ids.optional().describe('Ids of the uploads that `ciphertext` adds'),
});

/** Request body schemas by command kind. */
export const commandBodies = {
  press: amendment.extend({ triggerId, comment: freeText.optional() }),
  note: z.object({
    text: freeText,
    ciphertext: sealedText.max(40_000).optional().describe('Replaces `text` on an encrypted item'),
  }),
  ask: z.object({ ...message, keys: z.array(z.string()).min(1).max(limits.fields) }),
  message: z.object(message),
  share: z.object({ key: storableString.max(64), isShared: z.boolean() }),
  status: z.object({
    status: key,
    reason: freeText.min(1),
    runsRules: z
      .boolean()
      .optional()
      .describe('If true, fires the matching `statusChange` triggers'),
  }),
};

export const statusMapping = z
  .array(
    z.object({
      formId: id,
      version: serial.describe('The latest published version'),
      from: key,
      to: key,
    }),
  )
  .max(1_000);

export const bulkCommand = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('claim') }),
  z.object({ kind: z.literal('release') }),
  z.object({ kind: z.literal('unread') }),
  z.object({ kind: z.literal(['retry', 'dismiss', 'cancel', 'withdraw', 'acknowledge']) }),
  z.object({ kind: z.literal('assign'), userId: id }),
  z.object({ kind: z.literal('move'), inboxId: id }),
  z.object({
    kind: z.literal('upgrade'),
    mapping: statusMapping,
    runsExpiredTimers: z.boolean().optional(),
  }),
  commandBodies.note.extend({ kind: z.literal('note') }),
  commandBodies.press.pick({ triggerId: true, comment: true, values: true }).extend({
    kind: z.literal('press'),
    formId: id.optional().describe('Items of other forms are rejected'),
  }),
]);

export type AmendmentBody = z.infer<typeof amendment>;
export type StatusMapping = z.infer<typeof statusMapping>;
export type BulkCommand = z.infer<typeof bulkCommand>;
export type ItemCommand =
  | Exclude<BulkCommand, { kind: 'press' | 'note' }>
  | {
      [Kind in keyof typeof commandBodies]: { kind: Kind; formId?: string } & z.infer<
        (typeof commandBodies)[Kind]
      >;
    }[keyof typeof commandBodies]
  | ({ kind: 'correct' | 'office' } & AmendmentBody)
  | { kind: 'renew-link' | 'revoke-link' };
export type CommandOfKind<Kind> = Extract<ItemCommand, { kind: Kind }>;
