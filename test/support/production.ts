/** The server as an operator runs it: `npm start`'s program, in a process of its own. */
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { createApi } from '@intray/core/api/client';
import { execaNode } from 'execa';
import getPort from 'get-port';
import { DIST } from '../../build/folders';
import { createScratchDatabase } from '../../dev/databases';
import { startMailCatcher } from '../../dev/mail-catcher';
import { scratchFolder } from '../../dev/scratch';
import { COMMON_SETTINGS, type TestServer } from './server';

export interface Production extends Omit<TestServer, 'clock' | 'services' | 'drainJobs'> {
  databaseUrl: string;
  getPid: () => number | undefined;
  crashAndRestart(): Promise<void>;
}

/** The first line of a process's output that holds `words`. */
export function untilPrinted(output: Readable, words: string): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on('line', (line) => line.includes(words) && resolve(line))
      .on('close', () => reject(new Error(`The process ended before it printed "${words}"`)));
  });
}

interface Instance {
  getPid: () => number | undefined;
  end(signal: 'SIGTERM' | 'SIGKILL'): Promise<void>;
  restart(signal: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

export async function startInstance(
  settings: Record<string, string>,
  release = DIST,
): Promise<Instance> {
  const launch = () =>
    execaNode(join(release, 'server/main.js'), {
      env: { ...COMMON_SETTINGS, LOG_LEVEL: 'info', ...settings },
      nodeOptions: [],
      ipc: false,
      stderr: 'inherit',
    });
  let child = launch();
  await untilPrinted(child.stdout, 'Server listening');

  const end: Instance['end'] = async (signal) => {
    child.kill(signal);
    await (signal === 'SIGKILL' ? child.catch(() => undefined) : child);
  };
  const restart: Instance['restart'] = async (signal) => {
    await end(signal);
    child = launch();
    await untilPrinted(child.stdout, 'Server listening');
  };
  return { getPid: () => child.pid, end, restart };
}

export async function startProduction(
  settings: Record<string, string> = {},
  release = DIST,
): Promise<Production> {
  const [database, mail] = await Promise.all([createScratchDatabase(), startMailCatcher()]);
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const addresses = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    PUBLIC_URL: url,
    PORT: String(port),
    FILES_DIR: await scratchFolder(),
  };

  const instance = await startInstance({ ...addresses, ...settings }, release);
  const transport: Production['transport'] = (path, request) => fetch(url + path, request);
  async function stop(): Promise<void> {
    await instance.end('SIGTERM');
    await Promise.all([
      mail.close(),
      database.drop(),
      rm(addresses.FILES_DIR, { recursive: true }),
    ]);
  }
  return {
    url,
    transport,
    mail,
    api: createApi(transport),
    databaseUrl: database.url,
    getPid: instance.getPid,
    crashAndRestart: () => instance.restart('SIGKILL'),
    stop,
  };
}
