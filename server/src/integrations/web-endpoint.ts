import { createHmac } from 'node:crypto';
import type { Config } from '@intray/core/api/routes/integrations';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../platform/http/context';
import { CallFailure } from '../platform/outbound/failure';
import { guardedRequest, type HttpReply, type HttpRequest } from '../platform/outbound/http';
import type { Opened } from './open';

type Endpoint = Opened<'webService'>;

const grant = z.object({ access_token: z.string(), expires_in: z.coerce.number().default(300) });
const accessTokens = new LRUCache<string, string>({ max: 1_000 });

export function urlOf({ url }: Config<'webService'>, path: string): string {
  return path && !path.startsWith('?')
    ? `${url.replace(/\/$/, '')}/${path.replace(/^\//, '')}`
    : url + path;
}

function basic(user = '', password = ''): string {
  return `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;
}

function expectSuccess(reply: HttpReply): HttpReply {
  const { status, text } = reply;
  if (status >= 200 && status < 300) return reply;
  throw new CallFailure(
    status === 401 || status === 403 ? 'credentials' : 'rejected',
    `HTTP ${status} ${text.slice(0, 200)}`,
  );
}

/** RFC 6749, section 4.4. */
async function accessToken(
  { services }: Context,
  { config, secrets }: Endpoint,
  cacheKey: string,
): Promise<string> {
  const known = accessTokens.get(cacheKey);
  if (known) return known;
  const { tokenUrl = config.url, user = '', scope } = config;
  const reply = await guardedRequest(services, {
    url: tokenUrl,
    method: 'POST',
    headers: {
      authorization: basic(encodeURIComponent(user), encodeURIComponent(secrets.password ?? '')),
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: new URLSearchParams({
      grant_type: 'client_credentials',
      ...(scope && { scope }),
    }).toString(),
  });
  if (reply.status !== 200)
    throw new CallFailure(
      'credentials',
      `${tokenUrl}: HTTP ${reply.status} ${reply.text.slice(0, 200)}`,
    );
  const { access_token: token, expires_in: seconds } = grant.parse(JSON.parse(reply.text));
  accessTokens.set(cacheKey, token, { ttl: Math.max(1, seconds - 30) * 1000 });
  return token;
}

/** As Standard Webhooks specifies. The receiver checks the time against its own, so it is real time. */
function signatureHeaders(
  secret: string,
  id: string,
  body: string | Uint8Array = '',
): Record<string, string> {
  const timestamp = String(Math.floor(Date.now() / 1000));
  const key = Buffer.from(secret.replace(/^whsec_/, ''), 'base64');
  const signature = createHmac('sha256', key)
    .update(`${id}.${timestamp}.`)
    .update(body)
    .digest('base64');
  return {
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${signature}`,
  };
}

export async function reachEndpoint(
  context: Context,
  endpoint: Endpoint,
  callId: string,
  request: HttpRequest,
): Promise<HttpReply> {
  const { config, secrets } = endpoint;
  const cacheKey = JSON.stringify([config, secrets]);
  const headers = {
    ...request.headers,
    ...(secrets.signingSecret && signatureHeaders(secrets.signingSecret, callId, request.body)),
  };
  if (config.auth === 'basic') headers.authorization = basic(config.user, secrets.password);
  if (config.auth === 'bearer') headers.authorization = `Bearer ${secrets.password ?? ''}`;
  if (config.auth === 'oauth2')
    headers.authorization = `Bearer ${await accessToken(context, endpoint, cacheKey)}`;

  const { status, text } = await guardedRequest(context.services, { ...request, headers });
  if (status === 401) accessTokens.delete(cacheKey);
  // Some servers quote the request in their error, and that goes into history.
  const credential = headers.authorization?.split(' ')[1];
  return { status, text: credential && status >= 300 ? text.replaceAll(credential, '…') : text };
}

export async function callEndpoint(...call: Parameters<typeof reachEndpoint>): Promise<HttpReply> {
  return expectSuccess(await reachEndpoint(...call));
}

/** A base address often has no page of its own, so only a refusal, a redirect or a fault counts. */
export async function testEndpoint(context: Context, endpoint: Endpoint): Promise<string> {
  const reply = await reachEndpoint(context, endpoint, 'connection-test', {
    url: endpoint.config.url,
    method: 'HEAD',
    headers: {},
  });
  if (![400, 404, 405, 501].includes(reply.status)) expectSuccess(reply);
  return `HTTP ${reply.status}`;
}
