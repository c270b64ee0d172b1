import { Logger, run, runOnce, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Services } from '../../services';
import { within } from '../http/context';
import type { Task } from './tasks';

export interface Worker {
  stop(): Promise<void>;
}

function optionsFor(services: Services, tasks: Task<never>[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = (job) => {
      const { orgId, payload } = job as { orgId: string; payload: never };
      return task.run(within({ services, now: services.clock.now() }, orgId), payload);
    };
  }
  const logger = new Logger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) services.log.warn(message);
  });
  return {
    pgPool: services.database.pool,
    taskList,
    logger,
    noHandleSignals: true,
    parsedCronItems: [],
  };
}

export function runTasks(services: Services, tasks: Task<never>[]): Promise<Worker> {
  return run({ ...optionsFor(services, tasks), concurrency: 8 });
}

export function runDueTasks(services: Services, tasks: Task<never>[]): Promise<void> {
  return runOnce(optionsFor(services, tasks));
}
