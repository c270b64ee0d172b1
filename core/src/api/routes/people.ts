import { z } from 'zod';
import { permissions } from '../../access/permissions';
import { storableString } from '../../languages/schema';
import { limits } from '../../limits';
import type { RouteGroup } from '../route';
import {
  byId,
  emailAddress,
  id,
  ids,
  instant,
  listOf,
  name,
  pageOf,
  paging,
  search,
} from '../shapes';

const user = z.object({
  id,
  email: z.string(),
  name: z.string(),
  source: z.enum(['local', 'directory']),
  active: z.boolean(),
  roleIds: ids.describe('Those held directly; groups give further ones'),
  groupIds: ids,
  lastSeenAt: instant.nullable().describe('Null until they first sign in'),
});

const group = z.object({
  id,
  name: z.string(),
  isAllStaff: z.boolean().describe('Everyone who has a role is in this group'),
  roleIds: ids,
  members: z.int(),
  directoryDn: z.string().nullable(),
});

const groupInput = z.object({
  name,
  roleIds: ids.optional(),
  directoryDn: storableString
    .trim()
    .max(2_000)
    .nullish()
    .describe('Its group in the directory, or its value in an OpenID claim'),
  addUserIds: ids.optional(),
  removeUserIds: ids.optional(),
});

const roleInput = z.object({ name, permissions: z.array(z.enum(permissions)) });
const role = roleInput.extend({ id });

const tokenInput = z.object({ name, roleId: id, groupIds: ids });
const apiToken = tokenInput.extend({ id, lastSeenAt: instant.nullable() });

export type User = z.infer<typeof user>;
export type Group = z.infer<typeof group>;
export type Role = z.infer<typeof role>;
export type ApiToken = z.infer<typeof apiToken>;

const access = 'administer';

export const peopleRoutes = {
  'GET /users': {
    summary: 'List the users by name',
    access,
    query: paging.extend({ q: search.optional(), groupId: id.optional() }),
    reply: pageOf(user),
  },
  'POST /users': {
    summary: 'Invite people by e-mail; those who are users already stay as they are',
    access,
    body: z.object({
      people: z
        .array(z.object({ email: emailAddress, name: name.optional() }))
        .min(1)
        .max(limits.invitations),
      roleIds: ids,
      groupIds: ids,
    }),
    reply: z.object({
      invited: z.array(z.object({ id, email: z.string() })),
      existing: z.array(z.string()),
    }),
    creates: true,
  },
  'PATCH /users/{id}': {
    summary: 'Change a user; deactivating one releases their claims',
    access,
    params: byId,
    body: z
      .object({
        name,
        active: z.boolean(),
        roleIds: ids,
        groupIds: ids,
        source: z.literal('local').describe('Unlinks the user from the directory'),
      })
      .partial(),
  },
  'POST /users/{id}/invitation': { summary: 'Send the invitation again', access, params: byId },

  'GET /groups': { summary: 'List the groups', access, reply: listOf(group) },
  'POST /groups': {
    summary: 'Create a group',
    access,
    body: groupInput,
    reply: byId,
    creates: true,
  },
  'PATCH /groups/{id}': {
    summary: 'Change a group',
    access,
    params: byId,
    body: groupInput.partial(),
  },
  'DELETE /groups/{id}': { summary: 'Delete a group that is not in use', access, params: byId },

  'GET /roles': { summary: 'List the roles', access, reply: listOf(role) },
  'POST /roles': { summary: 'Create a role', access, body: roleInput, reply: byId, creates: true },
  'PUT /roles/{id}': { summary: 'Change a role', access, params: byId, body: roleInput },
  'DELETE /roles/{id}': { summary: 'Delete a role that is not in use', access, params: byId },

  'GET /api-tokens': { summary: 'List the API tokens', access, reply: listOf(apiToken) },
  'POST /api-tokens': {
    summary: 'Create an API token; this is the only time that it is shown',
    access,
    body: tokenInput,
    reply: z.object({ id, token: z.string() }),
    creates: true,
  },
  'DELETE /api-tokens/{id}': { summary: 'Revoke an API token', access, params: byId },
} as const satisfies RouteGroup;
