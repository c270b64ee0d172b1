import type { peopleRoutes } from '@intray/core/api/routes/people';
import type { Handlers } from '../platform/http/context';
import { createApiToken, listApiTokens, revokeApiToken } from './api-tokens';
import { changeGroup, createGroup, deleteGroup, listGroups } from './groups';
import { invite, inviteAgain } from './invitations';
import { changeRole, createRole, deleteRole, listRoles } from './roles';
import { changeUser, listUsers } from './users';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  'GET /users': ({ query }, context) => listUsers(context, query),
  'POST /users': ({ body }, context) => invite(context, body),
  'PATCH /users/{id}': ({ params, body }, context) => changeUser(context, params.id, body),
  'POST /users/{id}/invitation': ({ params }, context) => inviteAgain(context, params.id),

  'GET /groups': async (_, context) => ({ items: await listGroups(context) }),
  'POST /groups': ({ body }, context) => createGroup(context, body),
  'PATCH /groups/{id}': ({ params, body }, context) => changeGroup(context, params.id, body),
  'DELETE /groups/{id}': ({ params }, context) => deleteGroup(context, params.id),

  'GET /roles': async (_, context) => ({ items: await listRoles(context) }),
  'POST /roles': ({ body }, context) => createRole(context, body),
  'PUT /roles/{id}': ({ params, body }, context) => changeRole(context, params.id, body),
  'DELETE /roles/{id}': ({ params }, context) => deleteRole(context, params.id),

  'GET /api-tokens': async (_, context) => ({ items: await listApiTokens(context) }),
  'POST /api-tokens': ({ body }, context) => createApiToken(context, body),
  'DELETE /api-tokens/{id}': ({ params }, context) => revokeApiToken(context, params.id),
};
