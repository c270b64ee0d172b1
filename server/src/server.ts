import compress from '@fastify/compress';
import { API_ROOT } from '@intray/core/api/client';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { addWindowsSignIn } from './directory/ntlm';
import { addOpenIdCallback } from './directory/openid';
import { addEmbedding } from './embedding/framing';
import { formPages } from './filling/form-pages';
import { handlers } from './handlers';
import { api } from './platform/http/api';
import { sendProblem } from './platform/http/problems';
import { addSecurityHeaders } from './platform/http/security-headers';
import type { Services } from './services';
import { admit } from './sign-in/admit';

export async function createServer(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const logger: FastifyBaseLogger = services.log;
  const server = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendProblem,
  });
  server.setErrorHandler(sendProblem);

  await addSecurityHeaders(server, settings.PUBLIC_URL);
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });

  server.get('/healthz', () => ({ status: 'ok' }));
  await server.register(api, { prefix: API_ROOT, services, handlers, admit });
  addWindowsSignIn(server, services);
  addOpenIdCallback(server);
  await addEmbedding(server, services);
  await server.register(formPages, { prefix: '/f', services });
  await server.register(services.site);
  return server;
}
