import type { organisationRoutes } from '@intray/core/api/routes/organisations';
import { readAuditLog } from '../audit/log';
import type { Handlers } from '../platform/http/context';
import { issueToken } from '../sign-in/tokens';
import { setLogo } from './branding';
import { changeCalendar, changeOrganisation, requestUpgrade } from './change';
import { createOrganisation } from './create';
import { firstStepsOf } from './describe';

export const organisationHandlers: Handlers<typeof organisationRoutes> = {
  'POST /organisations': async ({ body }, context) => {
    const { id, slug } = await createOrganisation(context, body);
    const { token } = await issueToken(context, context.session, id);
    return { id, slug, token };
  },
  'PUT /organisation': ({ body }, context) => changeOrganisation(context, body),
  'PUT /organisation/calendar': ({ body }, context) => changeCalendar(context, body),
  'PUT /organisation/logo': ({ body }, context) => setLogo(context, body),
  'DELETE /organisation/logo': (_, context) => setLogo(context, undefined),
  'POST /organisation/upgrade-request': (_, context) => requestUpgrade(context),
  'GET /organisation/first-steps': (_, context) => firstStepsOf(context),
  'GET /audit-log': ({ query }, context) => readAuditLog(context, query),
};
