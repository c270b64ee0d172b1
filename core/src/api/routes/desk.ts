/** Finding items in an inbox. */

import { z } from 'zod';
import { key } from '../../forms/schema';
import { storableString, text } from '../../languages/schema';
import { triggerId } from '../../workflow/schema';
import type { RouteGroup } from '../route';
import { byId, day, id, listOf, name, named, pageOf, paging, search } from '../shapes';
import { submissionSummary } from './submissions';

const view = z.enum(['open', 'mine', 'unread', 'overdue', 'failed', 'recheck', 'closed']);

export const inboxFilter = z
  .object({
    view: view.describe('Closed: in a final status'),
    status: key,
    formId: id,
    assignee: z.union([id, z.literal('none')]),
    from: day,
    to: day,
    answer: storableString
      .max(1_000)
      .regex(/^\w+:/)
      .describe('A chosen option, as claimType:theft'),
    q: search.describe('Parts of words of the answers or the reference'),
    sort: z
      .string()
      .regex(/^-?(received|due|reference|status|form|summary|values\.\w{1,64})$/)
      .describe('With a minus, descending. Of the answers, only the inbox’s columns'),
  })
  .partial();

const choices = z.object({
  forms: z.array(named),
  layouts: z.array(named.extend({ kind: z.string() })).describe('Stylesheets and Word templates'),
  statuses: z.array(z.object({ key, label: text })),
  buttons: z.array(z.object({ formId: id, triggerId, label: text })),
  users: z.array(named).describe('Those who can read the inbox'),
  inboxes: z.array(named).describe('Where its items can be moved'),
});

const savedView = z.object({ id, name, filter: inboxFilter });
const match = submissionSummary.pick({ id: true, reference: true, revision: true });

export type InboxFilter = z.infer<typeof inboxFilter>;
export type InboxView = z.infer<typeof view>;
export type InboxChoices = z.infer<typeof choices>;
export type SavedView = z.infer<typeof savedView>;
export type Match = z.infer<typeof match>;

const ofInbox = { access: 'processItems', params: byId } as const;

export const deskRoutes = {
  'GET /inboxes/{id}/submissions': {
    ...ofInbox,
    summary: "List an inbox's items, newest first, with only the answers that the list shows",
    query: inboxFilter.extend({ ...paging.shape, answers: z.literal('all').optional() }),
    reply: pageOf(submissionSummary).extend({
      isPartial: z
        .boolean()
        .describe('The index that this search or order needs is still being built'),
    }),
  },
  'GET /inboxes/{id}/matches': {
    ...ofInbox,
    summary: 'Name all items that match, if they are at most 10,000',
    query: inboxFilter,
    reply: listOf(match),
  },
  'GET /inboxes/{id}/counts': {
    ...ofInbox,
    summary: 'Count the items in each view, up to 10,001',
    reply: z.partialRecord(view, z.int()),
  },
  'GET /inboxes/{id}/choices': {
    ...ofInbox,
    summary: "Name what an inbox's items can be filtered by, or changed to",
    reply: choices,
  },
  'GET /inboxes/{id}/views': {
    ...ofInbox,
    summary: "List the caller's saved views",
    reply: listOf(savedView),
  },
  'POST /inboxes/{id}/views': {
    ...ofInbox,
    summary: 'Save a view for the caller',
    body: savedView.omit({ id: true }),
    reply: byId,
  },
  'DELETE /views/{id}': { ...ofInbox, summary: "Delete one of the caller's saved views" },
} as const satisfies RouteGroup;
