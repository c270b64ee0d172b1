import { z } from 'zod';
import { historyEvent, triggerId } from '../../workflow/schema';
import type { RouteGroup } from '../route';
import { byId, id, instant, serial, storedAnswers } from '../shapes';

const person = z.object({ id, name: z.string() });

export const submissionSummary = z.object({
  id,
  reference: z.string(),
  formId: id,
  version: z.int().describe('The version it was filled in on'),
  workflowVersion: z.int().describe('The version whose workflow it follows'),
  status: z.string(),
  actionFailed: z.boolean(),
  unread: z.boolean(),
  submittedAt: instant,
  values: storedAnswers,
});

const historyEntry = z.intersection(
  historyEvent,
  z.object({ at: instant, actor: person.nullable().describe('Null for a respondent or a rule') }),
);

const submission = submissionSummary.extend({
  inboxId: id,
  language: z.string(),
  revision: z.int(),
  buttons: z.array(triggerId).describe('The manual triggers that the caller may press now'),
  history: z.array(historyEntry).describe('Oldest first'),
  documents: z.array(z.object({ format: z.string(), url: z.string() })),
});

export type SubmissionSummary = z.infer<typeof submissionSummary>;
export type Submission = z.infer<typeof submission>;
export type HistoryEntry = z.infer<typeof historyEntry>;

export const submissionRoutes = {
  'GET /submissions/{id}': {
    summary: 'Read an item with its answers and history',
    access: 'processItems',
    params: byId,
    reply: submission,
  },
  'POST /submissions/{id}/read': {
    summary: 'Mark an item as read, for the whole team',
    access: 'processItems',
    params: byId,
  },
  'POST /submissions/{id}/press': {
    summary: 'Press a manual button on the revision that was seen',
    access: 'processItems',
    params: byId,
    body: z.object({ triggerId, revision: serial }),
    reply: submission,
  },
} as const satisfies RouteGroup;
