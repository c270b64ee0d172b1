import { z } from 'zod';
import { permissions } from '../../access/permissions';
import { interfaceLanguages } from '../../languages/interface-languages';
import { languageTag } from '../../languages/schema';
import type { RouteGroup } from '../route';
import { emailAddress, id } from '../shapes';
import { organisation } from './organisations';

const tokens = z.object({
  token: z.string(),
  accountId: id,
  organisationId: id.nullable(),
  refreshToken: z.string().optional().describe('Only for a client that keeps it itself'),
});

const member = z.object({
  id,
  name: z.string(),
  permissions: z.array(z.enum(permissions)),
  organisation,
});

const me = z.object({
  email: z.string(),
  language: z.enum(interfaceLanguages).nullable().describe('Null follows the device'),
  organisations: z.array(z.object({ id, name: z.string() })),
  member: member.nullable().describe("The membership in the token's organisation"),
});

export type Member = z.infer<typeof member>;
export type Me = z.infer<typeof me>;

export const signInRoutes = {
  'POST /auth/code': {
    summary: 'Send a sign-in code by e-mail, whether or not the address is known',
    access: 'anyone',
    body: z.object({ email: emailAddress, language: languageTag.optional() }),
  },
  'POST /auth/verify': {
    summary: 'Trade a code for a token, in the organisation used last',
    access: 'anyone',
    body: z.object({
      email: emailAddress,
      code: z.string().max(32),
      refreshBy: z
        .enum(['cookie', 'token'])
        .default('cookie')
        .describe('Browsers get an HttpOnly cookie; other clients ask for the refresh token'),
    }),
    reply: tokens,
  },
  'POST /auth/refresh': {
    summary: 'Trade the refresh token or its cookie for a new token, and rotate it',
    access: 'anyone',
    body: z.object({
      refreshToken: z.string().max(200).optional(),
      organisationId: id.optional().describe('If absent or not yours: the one used last'),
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
    summary: 'Choose the interface language',
    access: 'account',
    body: me.pick({ language: true }),
  },
} as const satisfies RouteGroup;
