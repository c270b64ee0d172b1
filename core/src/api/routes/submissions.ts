import { z } from 'zod';
import { cleanText } from '../../answers/clean-text';
import { limits } from '../../limits';
import { historyEvent } from '../../workflow/history';
import { triggerId } from '../../workflow/schema';
import type { RouteGroup } from '../route';
import {
  byId,
  download,
  id,
  instant,
  listOf,
  named,
  paging,
  sealedText,
  serial,
  storedAnswers,
} from '../shapes';
import { respondent } from './respondents';

export const submissionSummary = z.object({
  id,
  reference: z.string(),
  formId: id,
  version: z.int().describe('The version it was filled in on'),
  workflowVersion: z.int().describe('The version whose workflow it follows'),
  status: z.string(),
  actionFailed: z.boolean(),
  unread: z.boolean(),
  overdue: z.boolean(),
  revision: z.int(),
  assignee: named.nullable(),
  submittedAt: instant,
  values: storedAnswers,
  ciphertext: z
    .string()
    .nullable()
    .describe('With one, `values` holds only what is readable for routing'),
});

const historyEntry = z.intersection(
  historyEvent,
  z.object({
    at: instant,
    actor: named.nullable().describe('Null for a respondent or a rule'),
    about: z.string().nullable().describe('The name of the user or inbox that the event names'),
  }),
);

const submission = submissionSummary.extend({
  inboxId: id,
  language: z.string(),
  respondent: respondent.nullable().describe('Who had signed in, on a form that asks for it'),

  buttons: z.array(triggerId).describe('The manual triggers that the caller may press now'),
  isPending: z
    .boolean()
    .describe("A button's status change waits for a call, so no button can be pressed"),
  isRetrying: z.boolean().describe('A call has failed, and will be tried again'),
  kept: z.record(z.string(), z.string()),
  history: z.array(historyEntry).describe('Oldest first'),
  documents: z.array(
    z.object({ key: z.string(), name: z.string(), format: z.string(), url: z.string() }),
  ),
});

const remark = z.string().max(limits.textLength).overwrite(cleanText);
const press = { triggerId, comment: remark.optional() };
const note = {
  text: remark,
  ciphertext: sealedText
    .max(40_000)
    .optional()
    .describe('In place of the text, on an encrypted item'),
};

const anyDeed = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('claim') }),
  z.object({ kind: z.literal('release') }),
  z.object({ kind: z.literal('unread') }),
  z.object({ kind: z.literal(['retry', 'dismiss', 'cancel']) }),
  z.object({ kind: z.literal('assign'), userId: id }),
  z.object({ kind: z.literal('move'), inboxId: id }),
  z.object({ kind: z.literal('note'), ...note }),
  z.object({
    kind: z.literal('press'),
    ...press,
    formId: id.optional().describe("Refuses other forms' items"),
  }),
]);

export type Deed = z.infer<typeof anyDeed>;
export type SubmissionSummary = z.infer<typeof submissionSummary>;
export type Submission = z.infer<typeof submission>;
export type HistoryEntry = z.infer<typeof historyEntry>;

const deed = {
  access: 'processItems',
  params: byId,
  body: z.object({ revision: serial.optional().describe('Refuses if the item has changed since') }),
  reply: submission,
} as const;

export const submissionRoutes = {
  'GET /submissions/{id}': {
    summary: 'Read an item with its answers and history',
    access: 'processItems',
    params: byId,
    reply: submission,
  },
  'GET /submissions/{id}/files/{fileId}': {
    summary: 'Download an attachment',
    access: 'processItems',
    params: z.object({ id, fileId: id }),
    reply: download,
  },
  'POST /submissions/{id}/read': {
    summary: 'Mark an item as read, for the whole team',
    access: 'processItems',
    params: byId,
  },
  'POST /submissions/{id}/claim': { ...deed, summary: 'Claim an item that nobody else has' },
  'POST /submissions/{id}/retry': { ...deed, summary: 'Try the failed actions again' },
  'POST /submissions/{id}/dismiss': { ...deed, summary: 'Give the failed actions up' },
  'POST /submissions/{id}/cancel': {
    ...deed,
    summary: 'Cancel a button whose status change is still waiting',
  },
  'POST /submissions/{id}/release': { ...deed, summary: 'Release a claimed item' },
  'POST /submissions/{id}/press': {
    ...deed,
    summary: 'Press a manual button',
    body: deed.body.extend(press),
  },
  'POST /submissions/{id}/note': {
    ...deed,
    summary: 'Add a note for colleagues',
    body: z.object(note),
  },
  'POST /submissions/bulk': {
    summary: 'Do one thing to up to 100 items, each by itself',
    access: 'processItems',
    body: z.object({ items: z.array(deed.body.extend({ id })).max(100), deed: anyDeed }),
    reply: listOf(z.object({ id, refusal: z.string().nullable().describe('An error code') })),
  },
  'GET /changes': {
    summary: 'List the items that have arrived or changed since the cursor, missing none',
    access: 'processItems',
    query: paging,
    reply: listOf(
      submissionSummary
        .extend({ inboxId: id })
        .omit({ values: true, ciphertext: true, unread: true }),
    ).extend({
      next: z.string(),
    }),
  },
} as const satisfies RouteGroup;
