import { z } from 'zod';
import { historyEvent } from '../../workflow/history';
import { triggerId } from '../../workflow/schema';
import type { RouteGroup } from '../route';
import { byId, download, id, instant, named, serial, storedAnswers } from '../shapes';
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
  assignee: named.nullable(),
  submittedAt: instant,
  values: storedAnswers,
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
  revision: z.int(),
  buttons: z.array(triggerId).describe('The manual triggers that the caller may press now'),
  isPending: z
    .boolean()
    .describe("A button's status change waits for a call, so no button can be pressed"),
  kept: z.record(z.string(), z.string()),
  history: z.array(historyEntry).describe('Oldest first'),
  documents: z.array(z.object({ format: z.string(), url: z.string() })),
});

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
    body: deed.body.extend({ triggerId }),
  },
} as const satisfies RouteGroup;
