/** `npm run dev`: prepares the database, then runs Metro and the server, which restarts on changes. */
import { rm } from 'node:fs/promises';
import { execa } from 'execa';
import getPort, { portNumbers } from 'get-port';
import { expo } from '../build/expo';
import { ROOT } from '../build/folders';
import { createDatabaseIfMissing, DATABASE_URL } from './databases';
import { scratchFolder } from './scratch';

const { DEV_HOST } = process.env;
const HOST = DEV_HOST ?? '127.0.0.1';

await createDatabaseIfMissing(DATABASE_URL).catch((error: unknown) => {
  console.error((error as Error).message);
  process.exit(1);
});

const port =
  process.env.PORT ?? String(await getPort({ host: HOST, port: portNumbers(3000, 3099) }));
const metroPort = String(await getPort());
const scratch = await scratchFolder();

const stopping = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());
const untilStopped = {
  cancelSignal: stopping.signal,
  reject: false,
  stdin: 'ignore',
  stderr: 'inherit',
} as const;

if (DEV_HOST) console.log(`For a phone: exp://${DEV_HOST}:${metroPort}`);
const metro = expo(['start', DEV_HOST ? '--lan' : '--localhost', '--port', metroPort], {
  ...untilStopped,
  stdout: 'ignore',
  // Metro stops watching files where CI is set.
  env: { CI: 'false', EXPO_PUBLIC_SERVER_URL: `http://${HOST}:${port}` },
});
const server = execa(
  'tsx',
  ['watch', '--clear-screen=false', '--include', '{core,device,form-page}/src/**', 'dev/server.ts'],
  {
    ...untilStopped,
    stdout: 'inherit',
    cwd: ROOT,
    preferLocal: true,
    env: { DATABASE_URL, HOST, PORT: port, METRO_PORT: metroPort, SCRATCH: scratch },
  },
);

await Promise.race([metro, server]);
process.exitCode = stopping.signal.aborted ? 0 : 1;
stopping.abort();
await Promise.all([metro, server]);
await rm(scratch, { recursive: true });
