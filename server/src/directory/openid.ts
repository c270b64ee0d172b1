import { ApiError } from '@intray/core/api/problems';
import type { OpenIdSettings } from '@intray/core/api/routes/directory';
import type { FastifyInstance } from 'fastify';
import * as openid from 'openid-client';
import { within, type Context, type OrganisationContext } from '../platform/http/context';
import { guardedRequest } from '../platform/outbound/http';
import { readSigned, sign } from '../platform/secret';
import type { DirectoryPerson } from './directory';
import { asOutage, directoryOf, type Purpose } from './stored';

const PURPOSE = 'openid flow';

/** It stays with whoever began the sign-in, so nobody else can finish that. */
interface Flow {
  orgId: string;
  state: string;
  nonce: string;
  verifier: string;
}

export function providerOf(
  { services }: Context,
  { url, clientId, clientSecret }: OpenIdSettings,
): Promise<openid.Configuration> {
  const guarded: openid.CustomFetch = async (address, { method, headers, body }) => {
    const { status, text } = await guardedRequest(services, {
      url: address,
      method,
      headers,
      body: body instanceof URLSearchParams ? body.toString() : undefined,
    });
    return new Response(text, { status, headers: { 'content-type': 'application/json' } });
  };
  const execute = url.startsWith('http:') ? [openid.allowInsecureRequests] : [];
  return openid.discovery(
    new URL(url),
    clientId,
    undefined,
    openid.ClientSecretBasic(clientSecret),
    { [openid.customFetch]: guarded, execute },
  );
}

async function settingsFor(
  context: OrganisationContext,
  purpose: Purpose,
): Promise<OpenIdSettings> {
  const settings = await directoryOf(context, purpose);
  if (settings?.type !== 'oidc') throw new ApiError('not_found');
  return settings;
}

const callbackOf = ({ services }: Context): string =>
  `${services.settings.PUBLIC_URL}/openid/callback`;

/** `destination` is where the browser goes on to afterwards: "site", "app", or a form's id. */
export async function startOpenId(
  context: OrganisationContext,
  purpose: Purpose,
  destination: string,
): Promise<{ url: string; flow: string }> {
  const settings = await settingsFor(context, purpose);
  const flow: Flow = {
    orgId: context.orgId,
    state: `${destination}.${openid.randomState()}`,
    nonce: openid.randomNonce(),
    verifier: openid.randomPKCECodeVerifier(),
  };
  const url = openid.buildAuthorizationUrl(
    await providerOf(context, settings).catch(asOutage(context)),
    {
      redirect_uri: callbackOf(context),
      scope: settings.scope,
      // The specification grants offline access only with this.
      ...(purpose === 'admin' &&
        settings.scope.includes('offline_access') && { prompt: 'consent' }),
      state: flow.state,
      nonce: flow.nonce,
      code_challenge: await openid.calculatePKCECodeChallenge(flow.verifier),
      code_challenge_method: 'S256',
    },
  );
  return {
    url: url.href,
    flow: await sign(context.services.settings.SECRET, PURPOSE, flow, '15m'),
  };
}

function personFrom(
  claims: Record<string, unknown>,
  { url, groupsClaim }: OpenIdSettings,
): DirectoryPerson {
  const text = (name: string): string | undefined =>
    typeof claims[name] === 'string' ? claims[name] : undefined;
  return {
    id: `${url.replace(/\/$/, '')} ${text('sub')}`,
    isAddressUnproved: String(claims.email_verified) !== 'true',
    name: text('name') ?? '',
    email: String(claims.email_verified) === 'false' ? undefined : text('email'),
    groups: [claims[groupsClaim]].flat().filter((group) => typeof group === 'string'),
  };
}

interface Vouched {
  person: DirectoryPerson;
  refreshToken: string | undefined;
}

async function vouchedBy(
  provider: openid.Configuration,
  settings: OpenIdSettings,
  granted: Pick<openid.TokenEndpointResponse, 'access_token' | 'refresh_token'> &
    Pick<openid.TokenEndpointResponseHelpers, 'claims'>,
): Promise<Vouched> {
  const claims = granted.claims();
  const isComplete = claims?.email && claims[settings.groupsClaim];
  const more =
    isComplete || !provider.serverMetadata().userinfo_endpoint
      ? {}
      : await openid.fetchUserInfo(
          provider,
          granted.access_token,
          claims?.sub ?? openid.skipSubjectCheck,
        );
  return {
    person: personFrom({ ...more, ...claims }, settings),
    refreshToken: granted.refresh_token,
  };
}

export async function finishOpenId(
  outer: Context,
  purpose: Purpose,
  given: { flow: string; query: string },
): Promise<Vouched & { orgId: string }> {
  const flow = await readSigned<Flow>(outer.services.settings.SECRET, PURPOSE, given.flow);
  if (!flow) throw new ApiError('not_signed_in');
  const settings = await settingsFor(within(outer, flow.orgId), purpose);
  const provider = await providerOf(outer, settings).catch(asOutage(outer));
  const checks = {
    pkceCodeVerifier: flow.verifier,
    expectedState: flow.state,
    expectedNonce: flow.nonce,
  };
  const granted = await openid
    .authorizationCodeGrant(provider, new URL(`${callbackOf(outer)}?${given.query}`), checks)
    .catch(asOutage(outer));
  return {
    ...(await vouchedBy(provider, settings, granted).catch(asOutage(outer))),
    orgId: flow.orgId,
  };
}

/** Nothing, if the provider no longer stands behind the sign-in. */
export async function askAgain(
  provider: openid.Configuration,
  settings: OpenIdSettings,
  refreshToken: string,
  keepNext: (token: string) => Promise<void>,
): Promise<DirectoryPerson | undefined> {
  try {
    const granted = await openid.refreshTokenGrant(provider, refreshToken);
    await keepNext(granted.refresh_token ?? refreshToken);
    return (await vouchedBy(provider, settings, granted)).person;
  } catch (error) {
    if (error instanceof openid.ResponseBodyError && error.error === 'invalid_grant')
      return undefined;
    throw error;
  }
}

/** The provider's answer goes on in the fragment, which reaches no log and no other site. */
export function addOpenIdCallback(server: FastifyInstance): void {
  server.get<{ Querystring: { state?: string } }>('/openid/callback', ({ query, url }, reply) => {
    const destination = /^(app|[\da-f-]{36})\./.exec(String(query.state))?.[1];
    const target =
      destination === 'app' ? 'intray://openid' : destination ? `/f/${destination}` : '/';
    return reply.redirect(`${target}#openid=${encodeURIComponent(url.replace(/^[^?]*\??/, ''))}`);
  });
}
