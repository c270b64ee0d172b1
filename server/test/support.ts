import { rm } from 'node:fs/promises';
import { ApiError, type ProblemDocument } from '@intray/core/api/problems';
import { test as base } from 'vitest';
import { bundleBesideSource } from '../../dev/bundles';
import { scratchFolder } from '../../dev/scratch';
import { openOffice, type Office } from '../../test/support/office';
import { startServer, type ServerOptions, type TestServer } from '../../test/support/server';
import * as source from '../src/index';

interface Fixtures {
  bundles: string;
  /** Shared by the tests of one file. */
  server: TestServer;
  /** Starts a further server for this test alone. */
  serverWith: (options: ServerOptions) => Promise<TestServer>;
  office: Office;
}

function startFromSource(bundles: string, options: ServerOptions = {}) {
  return startServer(source, {
    ...options,
    bundles,
    services: { site: async () => {}, ...options.services },
  });
}

export const test = base.extend<Fixtures>({
  bundles: [
    async ({}, use) => {
      const folder = await scratchFolder();
      await bundleBesideSource(folder);
      await use(folder);
      await rm(folder, { recursive: true });
    },
    { scope: 'file' },
  ],
  server: [
    async ({ bundles }, use) => {
      const server = await startFromSource(bundles);
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  async serverWith({ bundles }, use) {
    const started: TestServer[] = [];
    await use(async (options) => {
      const server = await startFromSource(bundles, options);
      started.push(server);
      return server;
    });
    await Promise.all(started.map((server) => server.stop()));
  },
  office: async ({ server }, use) => use(await openOffice(server)),
});

/** The problem document of a call that must be refused. */
export async function refusalOf(call: Promise<unknown>): Promise<ProblemDocument> {
  const outcome = await call.catch((error) => error);
  if (outcome instanceof ApiError) return outcome.document;
  throw new Error(`Expected a refusal, but got ${JSON.stringify(outcome)}`);
}

/** "ok", or the code that a call was refused with. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );
}

export function times<Result>(
  count: number,
  make: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}

export const DAY_MINUTES = 24 * 60;
