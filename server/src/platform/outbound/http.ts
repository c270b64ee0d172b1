import { remembered } from '@intray/core/remembered';
import type { Dispatcher } from 'undici';
import type { Services } from '../../services';

const LARGEST_REPLY = 1024 * 1024;

export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

export interface HttpReply {
  status: number;
  text: string;
}

const agentOf = remembered(async ({ guard }: Services): Promise<Dispatcher> => {
  const { Agent, buildConnector } = await import('undici');
  const connect = buildConnector({});
  return new Agent({
    connect(target, done) {
      // The certificate is still checked against `host`, which keeps the name.
      guard(target.hostname).then(
        (hostname) => connect({ ...target, hostname }, done),
        (error: Error) => done(error, null),
      );
    },
  });
});

/** Passes the guard, follows no redirect, and caps the time and the reply's size. */
export async function guardedRequest(
  services: Services,
  { url, method, headers, body }: HttpRequest,
): Promise<HttpReply> {
  const { origin, pathname, search } = new URL(url);
  const signal = AbortSignal.timeout(services.settings.CALL_TIMEOUT_SECONDS * 1000);
  const reply = await (
    await agentOf(services)
  ).request({ origin, path: pathname + search, method, headers, body, signal });
  const chunks: Buffer[] = [];
  let size = 0;
  // The rest of a long reply is dropped. Its status still says whether the call was taken.
  for await (const chunk of reply.body as AsyncIterable<Buffer>) {
    if ((size += chunk.length) > LARGEST_REPLY) break;
    chunks.push(chunk);
  }
  return { status: reply.statusCode, text: new TextDecoder().decode(Buffer.concat(chunks)) };
}
