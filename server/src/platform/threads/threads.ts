/** Work that is heavy or not ours runs in worker threads, with a deadline and a cap on memory. */
import { availableParallelism } from 'node:os';
import { pathToFileURL } from 'node:url';
import type { MessagePort } from 'node:worker_threads';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type * as work from '../../thread';

type Work = typeof work;

interface Options {
  /** One organisation never gets all the threads. */
  orgId?: string;
  seconds?: number;
  signal?: AbortSignal;
  transfer?: MessagePort[];
}

export interface Threads {
  run<Name extends keyof Work>(
    name: Name,
    input: Parameters<Work[Name]>[0],
    options?: Options,
  ): ReturnType<Work[Name]>;
  close(): Promise<void>;
}

export class DeadlineError extends Error {}

export function workerThreads(script: string): Threads {
  const maxThreads = Math.max(2, Math.min(4, availableParallelism() - 1));
  const pool = new Piscina({
    filename: pathToFileURL(script).href,
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 32 },
  });
  const anyThread = pLimit(maxThreads);
  const shares = new LRUCache<string, typeof anyThread>({
    max: 1_000,
    memoMethod: () => pLimit(maxThreads - 1),
  });

  // The deadline starts once a thread is free, so that waiting behind a runaway costs nothing.
  function run(
    name: string,
    input: unknown,
    { orgId = '', seconds = 30, signal: own, transfer }: Options = {},
  ): Promise<unknown> {
    return shares.memo(orgId)(anyThread, () => {
      const deadline = AbortSignal.timeout(seconds * 1000);
      const signal = AbortSignal.any(own ? [deadline, own] : [deadline]);
      return pool
        .run(input, { name, signal, transferList: transfer as never })
        .catch((error: unknown) => {
          throw deadline.aborted
            ? new DeadlineError(`It took longer than ${seconds} seconds`)
            : error;
        });
    });
  }

  return { run: run as Threads['run'], close: () => pool.destroy() };
}
