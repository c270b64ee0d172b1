import { ApiError } from '@intray/core/api/problems';
import type { Reply } from '@intray/core/api/routes';
import type { directoryRoutes } from '@intray/core/api/routes/directory';
import type { FastifyReply } from 'fastify';
import { liveForm } from '../filling/live-form';
import { directoryPass } from '../filling/respondents';
import {
  within,
  type Context,
  type Handlers,
  type OrganisationContext,
} from '../platform/http/context';
import { deviceName } from '../sign-in/devices';
import { handOver } from '../sign-in/handlers';
import { startSession } from '../sign-in/sessions';
import { finishOpenId, startOpenId } from './openid';
import { personWithPassword } from './password';
import { provision } from './provision';
import {
  removeDirectory,
  saveDirectory,
  searchDirectoryGroups,
  testDirectory,
  withoutSecret,
} from './settings';
import { directoryOf } from './stored';
import { keepRefreshToken } from './sync';

function organisationCalled(
  { services }: Context,
  slug: string,
): Promise<{ id: string; name: string; type: 'ldap' | 'oidc' }> {
  return services.database.acrossOrganisations
    .selectFrom('organisations')
    .innerJoin('directories', 'orgId', 'id')
    .select(['id', 'name', 'type'])
    .where('slug', '=', slug)
    .where('enabledFor', '<>', 'forms')
    .executeTakeFirstOrThrow(() => new ApiError('no_directory'));
}

async function signInAs(
  context: OrganisationContext,
  email: string,
  refreshBy: 'cookie' | 'token',
  reply: FastifyReply,
): Promise<Reply<'POST /auth/directory'>> {
  const session = await startSession(
    context,
    email,
    deviceName(reply.request.headers['user-agent']),
    context.orgId,
  );
  return handOver(context, session, {
    organisationId: context.orgId,
    cookieOn: refreshBy === 'cookie' && reply,
  });
}

export const directoryHandlers: Handlers<typeof directoryRoutes> = {
  'GET /directory': (_, context) =>
    directoryOf(context).then((settings) => ({
      directory: settings ? withoutSecret(settings) : null,
    })),
  'PUT /directory': ({ body }, context) => saveDirectory(context, body),
  'DELETE /directory': (_, context) => removeDirectory(context),
  'POST /directory/test': ({ body }, context) => testDirectory(context, body),
  'GET /directory/groups': async ({ query }, context) => ({
    items: await searchDirectoryGroups(context, query.q),
  }),
  'GET /public/organisations/{slug}': ({ params }, context) =>
    organisationCalled(context, params.slug),

  async 'POST /auth/directory'({ body }, outer, reply) {
    const context = within(outer, (await organisationCalled(outer, body.organisation)).id);
    const { email } = await provision(context, await personWithPassword(context, 'admin', body));
    return signInAs(context, email, body.refreshBy, reply);
  },
  async 'POST /public/forms/{id}/directory'({ params, body }, context) {
    const form = await liveForm(context, params.id);
    return directoryPass(
      context,
      form,
      await personWithPassword(within(context, form.orgId), 'forms', body),
    );
  },
  async 'POST /auth/openid/start'({ body }, context) {
    if ('formId' in body)
      return startOpenId(
        within(context, (await liveForm(context, body.formId)).orgId),
        'forms',
        body.isInApp ? 'app' : body.formId,
      );
    return startOpenId(
      within(context, (await organisationCalled(context, body.organisation)).id),
      'admin',
      body.client,
    );
  },
  async 'POST /auth/openid/finish'({ body }, outer, reply) {
    const { orgId, person, refreshToken } = await finishOpenId(outer, 'admin', body);
    const context = within(outer, orgId);
    const { id, email } = await provision(context, person);
    await keepRefreshToken(context, id, refreshToken);
    return signInAs(context, email, body.refreshBy, reply);
  },
  async 'POST /public/forms/{id}/openid'({ params, body }, context) {
    const form = await liveForm(context, params.id);
    const { orgId, person } = await finishOpenId(context, 'forms', body);
    if (orgId !== form.orgId) throw new ApiError('forbidden');
    return directoryPass(context, form, person);
  },
};
