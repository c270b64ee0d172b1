import compress from '@fastify/compress';
import { API_ROOT } from '@intray/core/api/client';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { addWindowsSignIn } from './directory/ntlm';
import { addOpenIdCallback } from './directory/openid';
import { addEmbedding } from './embedding/framing';
import { formPages } from './filling/form-pages';
import { handlers } from './handlers';
import { api } from './platform/http/api';
import { drainAcceptQueueOnClose, dropUnusedConnectionsOnClose } from './platform/http/closing';
import { addHealthChecks } from './platform/http/health';
import { sendProblem } from './platform/http/problems';
import { addSecurityHeaders } from './platform/http/security-headers';
import type { Services } from './services';
import { admit } from './sign-in/admit';

/** What the respondent's page calls. */
const FOR_RESPONDENTS = / \/(public\/forms\/|auth\/code$|auth\/openid\/start$)/;

export async function createServer(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const logger: FastifyBaseLogger = services.log;
  const server = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendProblem,
    trustProxy: settings.TRUSTED_PROXIES,
    // A request that has arrived when the shutdown begins is still answered.
    return503OnClosing: false,
  });
  server.setErrorHandler(sendProblem);
  drainAcceptQueueOnClose(server);
  dropUnusedConnectionsOnClose(server);

  await addSecurityHeaders(server, settings.PUBLIC_URL);
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });

  if (settings.METRICS_PORT)
    await (await import('./platform/http/metrics')).serveMetrics(server, services);
  addHealthChecks(server, services.database);
  if (settings.ROLE === 'worker') return server;

  const serves = (route: string): boolean =>
    settings.ROLE !== 'forms' || FOR_RESPONDENTS.test(route);
  await server.register(api, { prefix: API_ROOT, services, handlers, admit, serves });
  addWindowsSignIn(server, services);
  addOpenIdCallback(server);
  await addEmbedding(server, services);
  if (settings.ROLE !== 'management') await server.register(formPages, { prefix: '/f', services });
  if (settings.ROLE !== 'forms') await server.register(services.site);
  return server;
}
