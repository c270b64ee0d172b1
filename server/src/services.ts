import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import { systemClock, type Clock } from './platform/clock';
import { openDatabase, type Database } from './platform/database/database';
import { builtSite } from './platform/http/built-site';
import { createLog, type Log } from './platform/log';
import { smtpMailer, type Mailer } from './platform/mail/mailer';
import type { Settings } from './platform/settings';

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
  /** Where the form page's bundle lies. */
  formPageFolder: string;
}

/** The server's bundle lies beside those of the site and the form page. */
const BUNDLES = join(import.meta.dirname, '..');

export async function realServices(settings: Settings): Promise<Services> {
  return {
    settings,
    database: await openDatabase(settings.DATABASE_URL),
    mailer: smtpMailer(settings.SMTP_URL),
    clock: systemClock,
    log: createLog(settings.LOG_LEVEL),
    site: builtSite(join(BUNDLES, 'site')),
    formPageFolder: join(BUNDLES, 'form-page'),
  };
}
