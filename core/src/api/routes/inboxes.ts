import { z } from 'zod';
import { key } from '../../forms/schema';
import { storableString } from '../../languages/schema';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { byId, id, listOf } from '../shapes';
import { submissionSummary } from './submissions';

const inbox = z.object({
  id,
  name: z.string(),
  unread: z.int().describe('Counted up to 10,001'),
});

const inboxFilter = z.object({
  status: key.optional(),
  view: z.enum(['open', 'unread', 'closed']).optional().describe('Closed: in a final status'),
  q: storableString.max(limits.nameLength).optional().describe('Words of the answers or reference'),
});

export type Inbox = z.infer<typeof inbox>;
export type InboxFilter = z.infer<typeof inboxFilter>;

export const inboxRoutes = {
  'GET /inboxes': {
    summary: 'List the inboxes that the caller may read, by name',
    access: 'processItems',
    reply: listOf(inbox),
  },
  'GET /inboxes/{id}/submissions': {
    summary: "List an inbox's items, newest first, with only the answers that the list shows",
    access: 'processItems',
    params: byId,
    query: inboxFilter.extend({
      limit: z.coerce.number<number>().int().min(1).max(200).default(50),
      cursor: z.string().max(200).optional(),
    }),
    reply: listOf(submissionSummary).extend({ next: z.string().nullable() }),
  },
} as const satisfies RouteGroup;
