import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import {
  Logger,
  run,
  runOnce,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Services } from '../../services';
import { within } from '../http/context';
import { startHeartbeat } from './heartbeat';
import type { Task } from './tasks';

const CONCURRENCY = 48;
/** One organisation's share of that, so that its slow endpoint does not hold up the others. */
const SHARE = 12;

export interface Worker {
  stop(): Promise<void>;
}

function optionsFor(services: Services, tasks: Task<never>[]): RunnerOptions {
  const running = new Map<string, number>();
  const count = (orgId: string, change: number): number => {
    const total = (running.get(orgId) ?? 0) + change;
    if (total > 0) running.set(orgId, total);
    else running.delete(orgId);
    return total;
  };

  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = async (whole, { job, addJob }) => {
      const { orgId, payload } = whole as { orgId: string; payload: never };
      try {
        // Workers that wake together all fetch before any has started, so the surplus is put back.
        if (count(orgId, 1) <= SHARE * 1.5)
          await task.run(within({ services, now: services.clock.now() }, orgId), payload);
        else await addJob(task.name, whole, { flags: [orgId], runAt: job.run_at });
      } finally {
        count(orgId, -1);
      }
    };
  }

  return {
    pgPool: services.database.pool,
    taskList,
    forbiddenFlags: () => [...running].flatMap(([orgId, total]) => (total >= SHARE ? orgId : [])),
    logger: new Logger(() => (level, message) => {
      // Jobs mostly wait for other servers, so there are more of them than connections on purpose.
      if (message.includes('maxPoolSize')) return;
      if (['error', 'warning'].includes(level)) services.log.warn(message);
    }),
    noHandleSignals: true,
    parsedCronItems: [],
  };
}

/**
 * Runs one pool of workers until it is stopped or loses the database. A pool that lost it may hold
 * jobs it never heard of, and only the end of its heartbeat frees those.
 */
async function runPool(
  services: Services,
  tasks: Task<never>[],
  stopped: Promise<unknown>,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let stopHeartbeat: (() => void) | undefined;
  events.once(
    'pool:create',
    ({ workerPool }) => (stopHeartbeat = startHeartbeat(services, workerPool.id)),
  );
  // Unless it batches them, the library leaves a failure to record a job's outcome unhandled.
  const preset = { worker: { completeJobBatchDelay: 20, failJobBatchDelay: 20 } };
  const runner = await run({
    ...optionsFor(services, tasks),
    events,
    preset,
    concurrency: CONCURRENCY,
    pollInterval: 1_000,
  });
  try {
    await Promise.race([stopped, runner.promise, once(events, 'worker:getJob:error')]);
    await runner.stop();
  } finally {
    // If the pool was ending already, `stop` has not waited for its jobs.
    await runner.promise;
    stopHeartbeat?.();
  }
}

export function runTasks(services: Services, tasks: Task<never>[]): Worker {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');

  async function work(): Promise<void> {
    while (!stopping.signal.aborted)
      await runPool(services, tasks, stopped).catch((err: unknown) => {
        services.log.warn({ err }, 'The worker failed, and starts again');
        return pause(1_000);
      });
  }
  const working = work();
  return {
    stop() {
      stopping.abort();
      return working;
    },
  };
}

export function runDueTasks(services: Services, tasks: Task<never>[]): Promise<void> {
  return runOnce(optionsFor(services, tasks));
}
