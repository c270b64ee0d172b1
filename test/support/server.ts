/** A whole server for a test: its own database, a real SMTP server, and a clock that the test moves. */
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createApi, type Api } from '@intray/core/api/client';
import type * as ServerCode from '@intray/server/index';
import type { Services } from '@intray/server/services';
import getPort from 'get-port';
import { DIST } from '../../build/folders';
import { createScratchDatabase } from '../../dev/databases';
import type { Reachable } from '../../dev/errands';
import { startMailCatcher } from '../../dev/mail-catcher';
import { movableClock, type MovableClock } from '../../dev/movable-clock';
import { devRoutes } from '../../dev/routes';
import { scratchFolder } from '../../dev/scratch';
import { withStandInDirectory } from './directory';

export interface TestServer extends Reachable {
  url: string;
  clock: MovableClock;
  services: Services;
  /** Calls the API signed out. */
  api: Api;
  /** Runs the jobs that are due. */
  drainJobs(): Promise<void>;
  stop(): Promise<void>;
}

export interface ServerOptions {
  settings?: Record<string, string>;
  services?: Partial<Services>;
  /** For a server that runs from source. */
  bundles?: string;
  /** For a test in another process, which can reach mail and clock only over HTTP. */
  hasDevRoutes?: boolean;
  /** Without a worker, jobs wait until the test drains them. */
  hasWorker?: boolean;
  hasRealDirectory?: boolean;
}

/** What every server under test or measurement is given, besides its addresses. */
export const COMMON_SETTINGS = {
  SECRET: 'only for testing, so not a secret at all',
  EDITION: 'hosted',
  ALLOWED_HOSTS: '127.0.0.1, ::1',
  OPERATOR_EMAIL: 'operator@example.org',
  SUBMITS_PER_MINUTE: '100000000',
  LOG_LEVEL: 'error',
};

/** The server as `npm run build` made it. */
export function builtServerCode(): Promise<typeof ServerCode> {
  return import(pathToFileURL(join(DIST, 'server/index.js')).href);
}

export async function startServer(
  code: typeof ServerCode,
  options: ServerOptions = {},
): Promise<TestServer> {
  const [database, mail] = await Promise.all([createScratchDatabase(), startMailCatcher()]);
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const addresses = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    PUBLIC_URL: url,
    FILES_DIR: await scratchFolder(),
  };
  const settings = code.readSettings({ ...COMMON_SETTINGS, ...addresses, ...options.settings });

  const real = await code.realServices(settings, options.bundles);
  const clock = movableClock(real.database);
  const services = {
    ...real,
    clock,
    ...(!options.hasRealDirectory && { withDirectory: withStandInDirectory }),
    ...options.services,
  };
  const server = await code.createServer(services);
  if (options.hasDevRoutes) await server.register(devRoutes, { mail, clock });
  await server.listen({ host: '127.0.0.1', port });

  const transport: Reachable['transport'] = (path, request) => fetch(url + path, request);
  const worker = options.hasWorker ? code.startWorker(services) : undefined;
  const drainJobs = () => code.drainJobs(services);
  async function stop(): Promise<void> {
    await Promise.all([server.close(), worker?.stop()]);
    await code.closeServices(services);
    await Promise.all([
      mail.close(),
      database.drop(),
      rm(addresses.FILES_DIR, { recursive: true }),
    ]);
  }
  return { url, transport, mail, clock, services, api: createApi(transport), drainJobs, stop };
}
