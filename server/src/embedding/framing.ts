import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Services } from '../services';
import { hashOfApiToken } from '../sign-in/api-token';

/** Lets these sites frame one reply, or any site if there are none. */
export function allowFraming({ raw }: FastifyReply, origins: string[] = []): void {
  const policy = String(raw.getHeader('content-security-policy'));
  raw.setHeader(
    'content-security-policy',
    policy.replace("frame-ancestors 'none'", `frame-ancestors ${origins.join(' ') || '*'}`),
  );
  raw.removeHeader('x-frame-options');
}

/** Serves the two scripts that have fixed addresses, and lets a designer link's own site frame it. */
export async function addEmbedding(
  server: FastifyInstance,
  { bundles, database, clock }: Services,
): Promise<void> {
  for (const name of ['embed.js', 'service-worker.js']) {
    const script = await readFile(join(bundles, 'form-page', name));
    server.get(`/${name}`, (_, reply) =>
      reply
        .type('text/javascript')
        .headers({ 'cache-control': 'max-age=600', 'cross-origin-resource-policy': 'cross-origin' })
        .send(script),
    );
  }

  server.addHook('onRequest', async ({ url }, reply) => {
    const ticket = /^\/forms\?ticket=([\w-]+)$/.exec(url)?.[1];
    const link =
      ticket &&
      (await database.acrossOrganisations
        .selectFrom('designerLinks')
        .select('origin')
        .where('ticketHash', '=', hashOfApiToken(ticket))
        .where('expiresAt', '>', clock.now())
        .executeTakeFirst());
    if (link) allowFraming(reply, [link.origin]);
  });
}
