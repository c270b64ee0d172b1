/** Serves the route table. */
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@intray/core/api/problems';
import type { Access, Method, Route } from '@intray/core/api/route';
import { routes, type RouteName, type Routes } from '@intray/core/api/routes';
import { download } from '@intray/core/api/shapes';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Services } from '../../services';
import type { Context, Handlers } from './context';
import { sendDownload, type Download } from './downloads';
import { refuseDeepNesting } from './nesting';
import { describeApi, schemaOf, statusOf } from './openapi';

const USUAL_BODY_LIMIT = 256 * 1024;
const SIGN_IN_STEPS_PER_MINUTE = 600;

interface Options {
  services: Services;
  handlers: Handlers<Routes>;
  serves: (route: string) => boolean;
  /** Refuses a caller who lacks the access, else gives the context that goes with it. */
  admit: (context: Context, access: Access, authorization?: string) => Promise<Context>;
}

/** `Handlers` has checked each handler against its own route; here they are all alike. */
type AnyHandler = (input: unknown, context: Context, reply: FastifyReply) => Promise<unknown>;

function addRoute(server: FastifyInstance, name: RouteName, options: Options): void {
  const { services, handlers, admit } = options;
  const route: Route = routes[name];
  const handler = handlers[name] as AnyHandler;
  const [method, path] = name.split(' ') as [Method, string];
  const perMinute: Partial<Record<RouteName, number>> = {
    'POST /public/forms/{id}/submissions': services.settings.SUBMITS_PER_MINUTE,
    'PUT /public/forms/{id}/files/{fileId}': services.settings.SUBMITS_PER_MINUTE,
    'POST /public/forms/{id}/sign-in': SIGN_IN_STEPS_PER_MINUTE,
    'POST /auth/code': SIGN_IN_STEPS_PER_MINUTE,
    'POST /auth/verify': SIGN_IN_STEPS_PER_MINUTE,
  };
  const max = perMinute[name];

  server.route({
    method,
    url: path.replace(/\{(\w+)\}/g, ':$1'),
    schema: schemaOf(path, route),
    bodyLimit: route.bodyLimit ?? USUAL_BODY_LIMIT,
    // The plug-in guesses from the first bytes whether a reply is compressed already, which garbles some files.
    ...(route.reply === download && { compress: false }),
    config: { rateLimit: max !== undefined && { max, timeWindow: '1 minute' } },
    // This comes before the body is read, so a stranger's upload costs nothing.
    async onRequest(request: FastifyRequest, reply: FastifyReply) {
      reply.header('cache-control', 'no-store');
      const context = { services, now: services.clock.now() };
      const admitted = await admit(context, route.access, request.headers.authorization);
      request.setDecorator('context', admitted);
    },
    async handler(request, reply) {
      const result = await handler(request, request.getDecorator<Context>('context'), reply);
      if (route.reply === download) return sendDownload(reply, result as Download);
      return reply.code(statusOf(route)).send(result);
    },
  });
}

export async function api(server: FastifyInstance, options: Options): Promise<void> {
  server.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  // Another site can post plain text with our cookie attached; JSON it cannot.
  server.removeContentTypeParser('text/plain');
  server.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  server.decorateRequest('context', null);
  server.addHook('preValidation', refuseDeepNesting);

  await server.register(cookie);
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('too_many_requests', { detail: `The limit is ${max} a minute per IP address.` }),
  });
  await describeApi(server);

  for (const name of Object.keys(routes).filter(options.serves))
    addRoute(server, name as RouteName, options);
  server.all('/*', { schema: { hide: true } }, () => {
    throw new ApiError('not_found', { detail: 'There is no such route.' });
  });
}
