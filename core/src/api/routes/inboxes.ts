import { z } from 'zod';
import { key } from '../../forms/schema';
import { text } from '../../languages/schema';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { byId, id, ids, listOf, name } from '../shapes';

const column = z.object({ key, label: text, type: z.string() });
const offeredColumn = column.extend({
  forms: z.array(z.object({ name: z.string(), inboxId: id })),
});

const inbox = z.object({
  id,
  name: z.string(),
  groupIds: ids.describe('The groups that own it'),
  columns: z.array(column).describe("Without any, the list shows each item's headline"),
  unread: z.int().describe('Counted up to 10,001'),
  overdue: z.int(),
  hasSealed: z.boolean().describe('It holds encrypted items'),
});

const inboxInput = z.object({
  name,
  groupIds: ids,
  columns: z.array(key).max(limits.columns).default([]),
});

export type Inbox = z.infer<typeof inbox>;
export type InboxColumn = z.infer<typeof column>;
export type OfferedColumn = z.infer<typeof offeredColumn>;
export const inboxRoutes = {
  'GET /inboxes': {
    summary: 'List the inboxes that the caller may read, by name',
    access: 'processItems',
    reply: listOf(inbox),
  },
  'POST /inboxes': {
    summary: 'Create an inbox',
    access: 'administer',
    body: inboxInput,
    reply: byId,
    creates: true,
  },
  'PUT /inboxes/{id}': {
    summary: 'Change an inbox',
    access: 'administer',
    params: byId,
    body: inboxInput,
  },
  'DELETE /inboxes/{id}': {
    summary: 'Delete an inbox that is not in use',
    access: 'administer',
    params: byId,
  },
  'GET /inbox-columns': {
    summary: "List the published forms' fields that an inbox can show as columns",
    access: 'administer',
    reply: listOf(offeredColumn),
  },
} as const satisfies RouteGroup;
