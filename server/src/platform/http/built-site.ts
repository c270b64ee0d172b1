import { extname } from 'node:path';
import fastifyStatic, { type FastifyStaticOptions } from '@fastify/static';
import { ApiError } from '@intray/core/api/problems';
import type { FastifyPluginAsync } from 'fastify';

/** The build compresses each file and puts a hash of its content in its name. */
export function bundleIn(root: string): FastifyStaticOptions {
  return { root, preCompressed: true, immutable: true, maxAge: '1y', index: false };
}

/** Serves the exported management site. Every screen's address gives the same page. */
export function builtSite(folder: string): FastifyPluginAsync {
  return async (server) => {
    await server.register(fastifyStatic, {
      ...bundleIn(folder),
      wildcard: false,
      globIgnore: ['index.html*'],
    });
    server.setNotFoundHandler(({ method, url }, reply) => {
      const isScreen = ['GET', 'HEAD'].includes(method) && extname(url.replace(/\?.*/, '')) === '';
      if (!isScreen) throw new ApiError('not_found');
      return reply.sendFile('index.html', { immutable: false, maxAge: 0 });
    });
  };
}
