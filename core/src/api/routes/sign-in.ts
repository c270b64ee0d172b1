import { z } from 'zod';
import { permissions } from '../../access/permissions';
import { interfaceLanguages } from '../../languages/interface-languages';
import { languageTag } from '../../languages/schema';
import type { RouteGroup } from '../route';
import { byId, emailAddress, id, instant, listOf, name, named } from '../shapes';
import { organisation } from './organisations';

export const refreshBy = z
  .enum(['cookie', 'token'])
  .default('cookie')
  .describe('Browsers get an HttpOnly cookie; other clients ask for the refresh token');

export const tokens = z.object({
  token: z.string(),
  accountId: id,
  organisationId: id.nullable(),
  refreshToken: z.string().optional().describe('Only for a client that keeps it itself'),
});

const organisationId = id.optional().describe('If absent or not yours: the one used last');

const member = z.object({
  id,
  name: z.string(),
  permissions: z.array(z.enum(permissions)),
  organisation,
});

export const me = z.object({
  email: z.string(),
  language: z.enum(interfaceLanguages).nullable().describe('Null follows the device'),
  organisations: z.array(named),
  deactivatedIn: z.array(z.string()).describe('Organisations, by name'),
  byDirectoryIn: z
    .array(z.string())
    .optional()
    .describe('Short names of organisations that this address enters only through their directory'),
  mayFound: z.boolean().describe('Whether this address may create organisations'),
  member: member.nullable().describe("The membership in the token's organisation"),
});

const device = named.extend({ lastSeenAt: instant, isCurrent: z.boolean() });

export type Device = z.infer<typeof device>;
export type Member = z.infer<typeof member>;
export type Me = z.infer<typeof me>;

export const signInRoutes = {
  'POST /auth/code': {
    summary: 'Send a sign-in code by e-mail, whether or not the address is known',
    access: 'anyone',
    body: z.object({ email: emailAddress, language: languageTag.optional() }),
  },
  'POST /auth/verify': {
    summary: 'Trade a code for a token',
    access: 'anyone',
    body: z.object({
      email: emailAddress,
      code: z.string().max(32),
      organisationId,
      refreshBy,
    }),
    reply: tokens,
  },
  'POST /auth/refresh': {
    summary: 'Trade the refresh token or its cookie for a new token, and rotate it',
    access: 'anyone',
    body: z.object({
      refreshToken: z.string().max(200).optional(),
      organisationId,
    }),
    reply: tokens,
  },
  'POST /auth/sign-out': {
    summary: 'End this session',
    access: 'account',
  },
  'GET /me': {
    summary: 'Who is signed in, and what they may do',
    access: 'account',
    reply: me,
  },
  'PATCH /me': {
    summary: 'Choose the interface language, or the name that colleagues see',
    access: 'account',
    body: me.pick({ language: true }).extend({ name }).partial(),
  },
  'GET /me/devices': {
    summary: 'List the devices that are signed in',
    access: 'account',
    reply: listOf(device),
  },
  'DELETE /me/devices/{id}': { summary: 'Sign a device out', access: 'account', params: byId },
} as const satisfies RouteGroup;
