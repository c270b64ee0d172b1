/** The development entry point: the real server, with stand-ins handed in. */
import { createServer, readSettings, realServices, startWorker } from '@intray/server/index';
import { bundleBesideSource } from './bundles';
import { DEMO_PEOPLE } from './demo/office';
import { seedDemoOnce } from './demo/seed';
import { startMailCatcher } from './mail-catcher';
import { metroSite } from './metro-site';
import { devRoutes, RELOAD_SCRIPT } from './routes';
import { storedClock } from './stored-clock';

const { HOST = '', PORT = '', METRO_PORT = '', SCRATCH = '' } = process.env;

const mail = await startMailCatcher();
const settings = readSettings({
  SECRET: 'only for development, so not a secret',
  PUBLIC_URL: `http://${HOST}:${PORT}`,
  EDITION: 'hosted',
  FILES_DIR: '.data/files',
  // So that integrations can be tried against servers on this computer.
  ALLOWED_HOSTS: '127.0.0.1, ::1',
  OPERATOR_EMAIL: 'operator@example.org',
  LOG_LEVEL: 'warn',
  ...process.env,
  SMTP_URL: mail.url,
});
const [real] = await Promise.all([
  realServices(settings, SCRATCH),
  bundleBesideSource(SCRATCH, [RELOAD_SCRIPT]),
]);
const clock = await storedClock(real.database);
const services = { ...real, clock, site: metroSite(Number(METRO_PORT)) };

const server = await createServer(services);
await server.register(devRoutes, { mail, clock });
mail.onMail(({ to, subject }) => console.log(`Mail to ${to.join(', ')}: ${subject}`));
await server.listen({ host: settings.HOST, port: settings.PORT });
await seedDemoOnce(services);
startWorker(services);

console.log(`
Intray is running at ${settings.PUBLIC_URL}

Sign in with one of these addresses, or with any other to create an organisation:
${Object.values(DEMO_PEOPLE)
  .map(({ email, role }) => `  ${email.padEnd(24)}${role}`)
  .join('\n')}

The code appears here, and all mail at ${settings.PUBLIC_URL}/dev/mail
`);
