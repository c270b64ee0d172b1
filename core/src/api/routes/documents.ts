import { z } from 'zod';
import { interfaceLanguages } from '../../languages/interface-languages';
import { limits } from '../../limits';
import { documentFormat } from '../../workflow/schema';
import type { RouteGroup } from '../route';
import { byId, download, id } from '../shapes';
import { inboxFilter } from './desk';

const exportRequest = z.object({
  format: z
    .enum(['xlsx', 'csv', 'xml', 'json'])
    .describe('JSON is for a device that exports encrypted items itself'),
  columns: z.enum(['inbox', 'all']).default('inbox').describe('XML always has all fields'),
  filter: inboxFilter.default({}),
  ids: z.array(id).max(limits.counted).optional().describe('These items, in place of a filter'),
  stylesheetId: id.optional().describe('For XML'),
  separator: z
    .enum([',', ';'])
    .default(',')
    .describe('For CSV. Semicolons come with decimal commas'),
  attachments: z.boolean().optional().describe('Gives a ZIP with the uploaded files'),
  language: z.enum(interfaceLanguages).optional(),
  progressId: id.optional().describe('A UUID of your choice, for GET /exports'),
});

export type ExportRequest = z.infer<typeof exportRequest>;

export const documentRoutes = {
  'GET /submissions/{id}/documents/{key}': {
    summary: 'Download a document that the workflow made',
    access: 'processItems',
    params: z.object({ id, key: z.string().regex(/^\d+-\d+$/) }),
    reply: download,
  },
  'GET /submissions/{id}/download': {
    summary: 'Make a document of an item, without storing it',
    access: 'processItems',
    params: byId,
    query: z.object({
      format: documentFormat,
      integrationId: id.optional().describe('A Word template or a stylesheet'),
    }),
    reply: download,
  },
  'GET /forms/{id}/word-template': {
    summary: "Make a Word template with the draft's placeholders",
    access: 'readDrafts',
    params: byId,
    reply: download,
  },
  'POST /inboxes/{id}/export': {
    summary: 'Export up to 10,000 items',
    access: 'export',
    params: byId,
    body: exportRequest,
    bodyLimit: limits.answersBytes,
    reply: download,
  },
  'GET /exports': {
    summary: 'Say how far a running export is, from 0 to 1',
    access: 'export',
    query: z.object({ progressId: id.optional() }),
    reply: z.object({ share: z.number() }),
  },
} as const satisfies RouteGroup;
