import { z } from 'zod';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import { byId, download, id, ids, listOf, name } from '../shapes';

const days = z.int().min(1).max(limits.retentionDays);

const archivePart = z.object({
  after: id
    .optional()
    .describe('Absent for the first part, which also holds forms, people and the audit log'),
  upTo: id.optional().describe('Absent for the last part'),
});

export type ArchivePart = z.infer<typeof archivePart>;

export const privacyRoutes = {
  'GET /forms/{id}/retention': {
    summary:
      'Get the retention period, and the number of items that `days` would erase immediately',
    access: 'administer',
    params: byId,
    query: z.object({ days: z.coerce.number<number>().pipe(days).optional() }),
    reply: z.object({
      days: days.nullable().describe('The stored retention period'),
      count: z.int(),
    }),
  },
  'PUT /forms/{id}/retention': {
    summary: 'Set the retention period, in `days` after a final status. `null` disables it',
    access: 'administer',
    params: byId,
    body: z.object({ days: days.nullable() }),
  },
  'DELETE /submissions/{id}': {
    summary: 'Erase an item permanently. The audit log keeps its reference',
    access: 'administer',
    params: byId,
  },
  'POST /submissions/archive': {
    summary: 'Download all data of the items in `ids` as a ZIP',
    access: 'administer',
    body: z.object({ ids: ids.min(1) }),
    reply: download,
  },
  'GET /organisation/archive': {
    summary: 'List the parts in which all of the organisation’s data can be downloaded',
    access: 'administer',
    reply: listOf(archivePart),
  },
  'POST /organisation/archive': {
    summary: 'Download one part of the organisation archive as a ZIP',
    access: 'administer',
    body: archivePart,
    reply: download,
  },
  'POST /organisation/closing': {
    summary: 'Close the account and erase all of its data. Forbidden to API tokens',
    access: 'administer',
    body: z.object({ name: name.describe('Must equal the organisation name') }),
  },
} as const satisfies RouteGroup;
