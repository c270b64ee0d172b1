import { API_ROOT } from '@intray/core/api/client';
import type { Reply } from '@intray/core/api/routes';
import type { signInRoutes } from '@intray/core/api/routes/sign-in';
import type { FastifyReply } from 'fastify';
import type { Context, Handlers } from '../platform/http/context';
import { changeAccount, describeAccount } from './account';
import { redeemCode, sendCode } from './codes';
import { deviceName, listDevices, signOutDevice } from './devices';
import { endSession, refreshSession, SESSION_DAYS, startSession, type Session } from './sessions';
import { issueToken } from './tokens';

const COOKIE = 'intray_refresh';
const COOKIE_SCOPE = { path: `${API_ROOT}/auth`, httpOnly: true, sameSite: 'strict' } as const;

/** A browser gets the refresh token as a cookie, out of reach of scripts. */
export async function handOver(
  context: Context,
  session: Session,
  { organisationId, cookieOn }: { organisationId?: string; cookieOn: FastifyReply | false },
): Promise<Reply<'POST /auth/verify'>> {
  const issued = await issueToken(context, session, organisationId);
  if (!cookieOn) return { ...issued, refreshToken: session.refreshToken };
  cookieOn.setCookie(COOKIE, session.refreshToken, {
    ...COOKIE_SCOPE,
    secure: context.services.settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_DAYS * 24 * 60 * 60,
  });
  return issued;
}

export const signInHandlers: Handlers<typeof signInRoutes> = {
  'POST /auth/code': ({ body }, context) => sendCode(context, body.email, body.language),

  'POST /auth/verify': async ({ body }, context, reply) => {
    await redeemCode(context, body.email, body.code);
    const session = await startSession(
      context,
      body.email,
      deviceName(reply.request.headers['user-agent']),
    );
    return handOver(context, session, {
      organisationId: body.organisationId,
      cookieOn: body.refreshBy === 'cookie' && reply,
    });
  },

  'POST /auth/refresh': async ({ body: { refreshToken, organisationId } }, context, reply) => {
    const session = await refreshSession(context, refreshToken ?? reply.request.cookies[COOKIE]);
    return handOver(context, session, {
      organisationId,
      cookieOn: refreshToken === undefined && reply,
    });
  },

  'POST /auth/sign-out': async (_, context, reply) => {
    await endSession(context, context.session.id);
    reply.clearCookie(COOKIE, COOKIE_SCOPE);
  },

  'GET /me': (_, context) => describeAccount(context),

  'PATCH /me': ({ body }, context) => changeAccount(context, body),

  'GET /me/devices': async (_, context) => ({ items: await listDevices(context) }),

  'DELETE /me/devices/{id}': ({ params }, context) => signOutDevice(context, params.id),
};
