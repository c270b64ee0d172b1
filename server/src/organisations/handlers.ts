import type { organisationRoutes } from '@intray/core/api/routes/organisations';
import type { Handlers } from '../platform/http/context';
import { issueToken } from '../sign-in/tokens';
import { createOrganisation } from './create';

export const organisationHandlers: Handlers<typeof organisationRoutes> = {
  'POST /organisations': async ({ body }, context) => {
    const { id, slug } = await createOrganisation(context, body);
    const { token } = await issueToken(context, context.session, id);
    return { id, slug, token };
  },
};
