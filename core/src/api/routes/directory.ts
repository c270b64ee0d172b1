import { z } from 'zod';
import { storableString } from '../../languages/schema';
import { callResult } from '../../workflow/history';
import type { RouteGroup } from '../route';
import { byId, id, listOf, search } from '../shapes';
import { refreshBy, tokens } from './sign-in';

const string = storableString.trim().max(2_000);
const attribute = z
  .string()
  .trim()
  .regex(/^[a-z][\w-]*$/i);
const enabledFor = z
  .enum(['admin', 'forms', 'both'])
  .describe('The management site, forms for members, or both');
const KEPT = 'If left out, the stored one stays, as long as the address does';

const ldap = z.object({
  type: z.literal('ldap'),
  url: z.url({ protocol: /^ldaps?$/ }).describe('With ldap://, StartTLS is required'),
  caCertificate: storableString
    .max(50_000)
    .regex(/^$|-----BEGIN CERTIFICATE-----/)
    .nullish(),
  bindDn: string.min(1),
  bindPassword: z.string().min(1).max(2_000).optional().describe(KEPT),
  baseDn: string.min(1),
  userAttribute: attribute,
  groupAttribute: attribute,
  emailAttribute: attribute.default('mail'),
  enabledFor,
});

const openId = z.object({
  type: z.literal('oidc'),
  url: z
    .url()
    .regex(/^https:|^http:\/\/(127\.0\.0\.1|localhost):\d+(\/|$)/)
    .describe('The issuer'),
  clientId: string.min(1),
  clientSecret: z.string().min(1).max(2_000).optional().describe(KEPT),
  scope: string.default('openid email profile offline_access'),
  groupsClaim: string.default('groups'),
  enabledFor,
});

const directory = z.discriminatedUnion('type', [ldap, openId]);
const credentials = z.object({
  username: storableString.trim().max(200),
  password: z.string().max(2_000),
});
const slug = storableString.trim().toLowerCase().max(100);
const step = z.enum(['connect', 'account', 'user', 'groups']);

export type LdapSettings = z.infer<typeof ldap>;
export type OpenIdSettings = z.infer<typeof openId>;
export type DirectorySettings = z.infer<typeof directory>;
export type Credentials = z.infer<typeof credentials>;
export type DirectoryStep = z.infer<typeof step>;

const access = 'administer';

export const directoryRoutes = {
  'GET /directory': {
    summary: 'Read the connection, without its secret',
    access,
    reply: z.object({ directory: directory.nullable() }),
  },
  'PUT /directory': {
    summary: 'Connect an LDAP directory or an OpenID provider',
    access,
    body: directory,
  },
  'DELETE /directory': { summary: 'Disconnect it, and deactivate the users that it made', access },
  'POST /directory/test': {
    summary: 'Try these settings step by step, and name the groups that a user would get',
    access,
    body: z.object({ directory, username: credentials.shape.username.optional() }),
    reply: callResult.extend({
      passed: z.array(step),
      person: z.string().optional(),
      groups: z.array(z.string()),
    }),
  },
  'GET /directory/groups': {
    summary: "Search the directory's groups",
    access,
    query: z.object({ q: search.default('') }),
    reply: listOf(z.object({ dn: z.string(), name: z.string() })),
  },
  'GET /public/organisations/{slug}': {
    summary: 'Say how the staff of an organisation sign in with its directory',
    access: 'anyone',
    params: z.object({ slug }),
    reply: z.object({ name: z.string(), type: z.enum(['ldap', 'oidc']) }),
  },
  'POST /auth/directory': {
    summary: 'Trade a directory password for a token, which is good in that organisation only',
    access: 'anyone',
    body: credentials.extend({ organisation: slug, refreshBy }),
    reply: tokens,
  },
  'POST /public/forms/{id}/directory': {
    summary: 'Trade a directory password for a token that is good for this form only',
    access: 'anyone',
    params: byId,
    body: credentials,
    reply: tokens.pick({ token: true }),
  },
  'POST /auth/openid/start': {
    summary: 'Begin an OpenID sign-in. Keep `flow`, and send the browser to `url`.',
    access: 'anyone',
    body: z.union([
      z.object({ organisation: slug, client: z.enum(['site', 'app']) }),
      z.object({ formId: id, isInApp: z.boolean().optional() }),
    ]),
    reply: z.object({ url: z.string(), flow: z.string() }),
  },
  'POST /auth/openid/finish': {
    summary: 'End it with the query that the provider sent back',
    access: 'anyone',
    body: z.object({ flow: z.string().max(2_000), query: z.string().max(8_000), refreshBy }),
    reply: tokens,
  },
  'POST /public/forms/{id}/openid': {
    summary: 'The same, for a token that is good for this form only',
    access: 'anyone',
    params: byId,
    body: z.object({ flow: z.string().max(2_000), query: z.string().max(8_000) }),
    reply: tokens.pick({ token: true }),
  },
} as const satisfies RouteGroup;
