import { z } from 'zod';
import { storableString } from '../../languages/schema';
import { limits } from '../../limits';
import { callResult } from '../../workflow/history';
import type { RouteGroup } from '../route';
import { byId, download, emailAddress, id, listOf, name } from '../shapes';

const string = storableString.trim().max(2_000);
const url = z
  .url({ protocol: /^https?$/ })
  .refine((address) => !/\/\/[^/]*@/.test(address), 'Put the password in its own box');
const server = {
  host: string.min(1),
  port: z.coerce.number<number | string>().int().min(1).max(65_535),
  user: string.optional(),
};

export const integrationConfigs = {
  smtp: z.object({ ...server, security: z.enum(['starttls', 'tls', 'none']), from: emailAddress }),
  webService: z.object({
    url,
    auth: z.enum(['none', 'basic', 'bearer', 'oauth2']),
    user: string.optional(),
    tokenUrl: url.optional(),
    scope: string.optional(),
  }),
  database: z.object({
    ...server,
    engine: z.enum(['postgresql', 'mysql']),
    database: string.min(1),
    security: z.enum(['tls', 'none']),
  }),
  plugin: z.object({}),
  xsl: z.object({}),
  wordTemplate: z.object({}),
};

export const pluginManifest = z.object({
  actions: z.array(
    z.object({
      name,
      label: name,
      parameters: z.array(z.object({ name, label: name, multiline: z.boolean().optional() })),
    }),
  ),
  functions: z.array(z.string().regex(/^[a-z]\w*$/i)),
});

export type IntegrationKind = keyof typeof integrationConfigs;

export const integrationKind = z.enum(Object.keys(integrationConfigs) as IntegrationKind[]);

const secrets = z.object({ password: string, signingSecret: string }).partial();

const input = z.object({
  name,
  kind: integrationKind,
  config: z.record(z.string(), z.union([z.string(), z.number()])),
  secrets: secrets
    .optional()
    .describe(
      'One that is left out stays, and an empty one is removed. A new address needs the password again.',
    ),
  file: z
    .base64()
    .optional()
    .describe('A plug-in, stylesheet or Word template. If left out, it stays.'),
});

const integration = input.pick({ name: true, kind: true, config: true }).extend({
  id,
  secretNames: z.array(z.string()),
  plugin: pluginManifest.nullable(),
});

const table = z.object({ name: z.string(), columns: z.array(z.string()) });

export type Config<Kind extends IntegrationKind> = z.infer<(typeof integrationConfigs)[Kind]>;
export type Secrets = z.infer<typeof secrets>;
export type Integration = z.infer<typeof integration>;
export type PluginManifest = z.infer<typeof pluginManifest>;
export type Table = z.infer<typeof table>;

const access = 'administer';
const bodyLimit = limits.formFileBytes;

export const integrationRoutes = {
  'GET /integrations': {
    summary: 'List the integrations, without their secrets',
    access,
    reply: listOf(integration),
  },
  'POST /integrations': {
    summary: 'Create an integration',
    access,
    body: input,
    bodyLimit,
    reply: byId,
    creates: true,
  },
  'PUT /integrations/{id}': {
    summary: 'Change an integration, also for running items',
    access,
    params: byId,
    body: input,
    bodyLimit,
  },
  'DELETE /integrations/{id}': {
    summary: 'Delete an integration that is not in use',
    access,
    params: byId,
  },
  'POST /integrations/test': {
    summary: "Try to connect; with an id, that integration's secrets fill in",
    access,
    body: input.extend({ id: id.optional() }),
    reply: callResult,
  },
  'POST /integrations/sample': {
    summary: 'Try a stylesheet or a Word template on made-up answers to a form',
    access,
    body: input.extend({ id: id.optional(), formId: id }),
    bodyLimit,
    reply: download,
  },
  'GET /integrations/{id}/file': {
    summary: 'Download a plug-in, stylesheet or Word template',
    access,
    params: byId,
    reply: download,
  },
  'GET /integrations/{id}/tables': {
    summary: "List a database's tables and columns",
    access: 'design',
    params: byId,
    reply: listOf(table),
  },
} as const satisfies RouteGroup;
