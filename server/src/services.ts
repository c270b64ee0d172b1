import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import type { WithDirectory } from './directory/directory';
import { ldapDirectory } from './directory/ldap';
import { systemClock, type Clock } from './platform/clock';
import { openDatabase, type Database } from './platform/database/database';
import { folderStorage, type FileStorage } from './platform/files/storage';
import { builtSite } from './platform/http/built-site';
import { createLog, type Log } from './platform/log';
import { smtpMailer, type Mailer } from './platform/mail/mailer';
import { createGuard, systemResolver, type Guard } from './platform/outbound/guard';
import type { Settings } from './platform/settings';
import { workerThreads, type Threads } from './platform/threads/threads';

/** All that the server uses of the outside world. An entry point hands it in. */
export interface Services {
  settings: Settings;
  database: Database;
  /** The operator's own mail server. */
  mailer: Mailer;
  clock: Clock;
  log: Log;
  /** Serves the management site at every address that nothing else answers. */
  site: FastifyPluginAsync;
  files: FileStorage;
  guard: Guard;
  withDirectory: WithDirectory;
  threads: Threads;
  /** Plug-ins have threads of their own, so that one that hangs holds up no document. */
  sandbox: Threads;
  /** The folder that holds the bundles of the server, the site and the form page. */
  bundles: string;
}

export async function closeServices({ database, threads, sandbox }: Services): Promise<void> {
  await Promise.all([database.close(), threads.close(), sandbox.close()]);
}

export async function realServices(
  settings: Settings,
  bundles = join(import.meta.dirname, '..'),
): Promise<Services> {
  const guard = createGuard(settings.ALLOWED_HOSTS, systemResolver);
  return {
    settings,
    database: await openDatabase(settings.DATABASE_URL),
    mailer: smtpMailer({ url: settings.SMTP_URL }),
    clock: systemClock,
    log: createLog(settings.LOG_LEVEL),
    site: builtSite(join(bundles, 'site')),
    files: settings.S3_BUCKET
      ? (await import('./platform/files/s3')).s3Storage(settings.S3_BUCKET, settings.S3_ENDPOINT)
      : await folderStorage(settings.FILES_DIR),
    threads: workerThreads(join(bundles, 'server/thread.js')),
    sandbox: workerThreads(join(bundles, 'server/thread.js')),
    guard,
    withDirectory: ldapDirectory(guard),
    bundles,
  };
}
