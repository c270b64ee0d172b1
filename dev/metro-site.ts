import { setTimeout } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';

const FIRST_BUNDLE_MS = 300_000;

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await setTimeout(200);
}

/** Passes on to Metro whatever the server does not answer, so that development has one origin too. */
export function metroSite(port: number): FastifyPluginAsync {
  const upstream = `http://localhost:${port}`;
  const started = untilAnswering(`${upstream}/status`);
  return async (server) => {
    await server.register(proxy, {
      upstream,
      websocket: true,
      undici: { headersTimeout: FIRST_BUNDLE_MS, bodyTimeout: FIRST_BUNDLE_MS },
      preHandler(_request, reply, done) {
        // Hot reload evaluates code, which the product's content security policy forbids.
        reply.raw.removeHeader('content-security-policy');
        void started.then(() => done());
      },
    });
  };
}
