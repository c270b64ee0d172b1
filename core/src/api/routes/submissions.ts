import { z } from 'zod';
import { limits } from '../../limits';
import { correctionRequest, historyEvent } from '../../workflow/history';
import { triggerId } from '../../workflow/schema';
import { bulkCommand, commandBodies } from '../commands';
import type { RouteGroup } from '../route';
import {
  byId,
  download,
  id,
  instant,
  listOf,
  named,
  paging,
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
  dueAt: instant.nullable(),
  needsRecheck: z.boolean().describe("A correction would have changed a submit rule's outcome"),
  onBehalf: z.boolean().describe('True if a clerk entered the item from paper'),
  revision: z.int(),
  assignee: named.nullable(),
  respondent: respondent
    .nullable()
    .describe('The authenticated respondent, if the form requires a sign-in'),
  submittedAt: instant,
  values: storedAnswers.describe('Answers and office fields'),
  ciphertext: z
    .string()
    .nullable()
    .describe('With one, `values` holds only what is readable for routing'),
  amendment: z
    .string()
    .nullable()
    .describe('Once staff have changed an encrypted item: all its `values`, encrypted'),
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
  closedAt: instant.nullable().describe('Time at which the item entered its current final status'),

  buttons: z.array(triggerId).describe('The manual triggers that the caller may press now'),
  previewButtons: z
    .array(triggerId)
    .describe('Subset of `buttons` that create a document or an e-mail'),
  blockedButtons: z
    .array(triggerId)
    .describe('Manual triggers that require a user other than the caller'),
  request: correctionRequest.optional().describe('The open correction request'),
  caseLink: z.string().optional().describe('Omitted if the link is revoked or expired'),
  isRunning: z.boolean().describe('True while an action is on its first attempt'),
  isPending: z
    .boolean()
    .describe("A button's status change waits for a call, so no button can be pressed"),
  isRetrying: z.boolean().describe('A call has failed, and will be tried again'),
  kept: z.record(z.string(), z.string()),
  history: z.array(historyEntry).describe('Oldest first'),
  documents: z.array(
    z.object({
      key: z.string(),
      name: z.string(),
      format: z.string(),
      url: z.string(),
      isShared: z.boolean(),
    }),
  ),
});

export type SubmissionSummary = z.infer<typeof submissionSummary>;
export type Submission = z.infer<typeof submission>;
export type HistoryEntry = z.infer<typeof historyEntry>;

export const commandRoute = {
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
  'POST /submissions/{id}/claim': {
    ...commandRoute,
    summary: 'Claim an item that nobody else has',
  },
  'POST /submissions/{id}/retry': { ...commandRoute, summary: 'Try the failed actions again' },
  'POST /submissions/{id}/dismiss': { ...commandRoute, summary: 'Give the failed actions up' },
  'POST /submissions/{id}/cancel': {
    ...commandRoute,
    summary: 'Cancel a button whose status change is still waiting',
  },
  'POST /submissions/{id}/release': { ...commandRoute, summary: 'Release a claimed item' },
  'POST /submissions/{id}/press': {
    ...commandRoute,
    summary: 'Press a manual button',
    body: commandRoute.body.extend(commandBodies.press.shape),
    bodyLimit: limits.answersBytes,
  },
  'POST /submissions/{id}/note': {
    ...commandRoute,
    summary: 'Add a note for colleagues',
    body: commandBodies.note,
  },
  'POST /submissions/bulk': {
    summary: 'Do one thing to up to 100 items, each by itself',
    access: 'processItems',
    body: z.object({
      items: z.array(commandRoute.body.extend({ id })).max(100),
      command: bulkCommand,
    }),
    reply: listOf(z.object({ id, refusal: z.string().nullable().describe('An error code') })),
  },
  'GET /changes': {
    summary: 'List the items that have arrived or changed since the cursor, missing none',
    access: 'processItems',
    query: paging,
    reply: listOf(
      submissionSummary
        .extend({ inboxId: id })
        .omit({ values: true, ciphertext: true, amendment: true, respondent: true, unread: true }),
    ).extend({
      next: z.string(),
    }),
  },
} as const satisfies RouteGroup;
