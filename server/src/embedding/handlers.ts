import { randomBytes } from 'node:crypto';
import { ApiError } from '@intray/core/api/problems';
import type { embeddingRoutes } from '@intray/core/api/routes/embedding';
import { audit } from '../audit/log';
import { describeOrganisation } from '../organisations/describe';
import { minutesAfter } from '../platform/clock';
import { parseBearerToken } from '../platform/http/bearer-token';
import { within, type Handlers } from '../platform/http/context';
import { describeMember } from '../sign-in/account';
import { hashOfApiToken, isApiToken } from '../sign-in/api-token';
import { designerToken, findDesignerCaller } from './designer-token';

const TICKET_MINUTES = 5;

export const embeddingHandlers: Handlers<typeof embeddingRoutes> = {
  async 'POST /designer-links'({ body: { origin } }, context, { request }) {
    const { db, orgId, member, now, services } = context;
    if (!isApiToken(parseBearerToken(request.headers.authorization)))
      throw new ApiError('forbidden', { detail: 'Use an API token.' });
    if (!(await describeOrganisation(context)).designerOrigins.includes(origin))
      throw new ApiError('forbidden', { detail: `List ${origin} in Settings first.` });
    const ticket = randomBytes(32).toString('base64url');
    await db.deleteFrom('designerLinks').where('expiresAt', '<', now).execute();
    await db
      .insertInto('designerLinks')
      .values({
        orgId,
        origin,
        userId: member.id,
        ticketHash: hashOfApiToken(ticket),
        expiresAt: minutesAfter(now, TICKET_MINUTES),
      })
      .execute();
    return { url: `${services.settings.PUBLIC_URL}/forms?ticket=${ticket}` };
  },

  async 'POST /auth/designer-link'({ body }, context) {
    const { orgId, userId, origin } = await context.services.database.acrossOrganisations
      .deleteFrom('designerLinks')
      .where('ticketHash', '=', hashOfApiToken(body.ticket))
      .where('expiresAt', '>', context.now)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('not_signed_in'));
    const token = await designerToken(context, orgId, userId);
    const caller = await findDesignerCaller(context, token);
    if (!caller?.member) throw new ApiError('not_signed_in');
    const member = await describeMember(within({ ...context, member: caller.member }, orgId));
    return {
      token,
      origin,
      me: {
        email: '',
        language: null,
        organisations: [],
        deactivatedIn: [],
        mayFound: false,
        member,
      },
    };
  },

  async 'PUT /designer-origins'({ body }, context) {
    const { name } = await context.db
      .updateTable('organisations')
      .set({ designerOrigins: body.origins })
      .returning('name')
      .executeTakeFirstOrThrow();
    await audit(context, 'organisationChanged', name, body.origins);
  },
};
