import { syncTask } from './directory/sync';
import { sweepTask } from './filling/uploads';
import { keepIndexing } from './indexing/backlog';
import { invitationTask } from './people/invitations';
import { runDueTasks, runTasks, type Worker } from './platform/jobs/runner';
import { closingTask } from './privacy/closing';
import { retentionTask } from './privacy/retention';
import type { Services } from './services';
import { alertTask } from './workflow/alert';
import { rescheduleTask } from './workflow/reschedule';
import { callTask, timerTask } from './workflow/tasks';

const tasks = [
  invitationTask,
  sweepTask,
  timerTask,
  callTask,
  alertTask,
  syncTask,
  rescheduleTask,
  retentionTask,
  closingTask,
];

/** Runs jobs as they fall due, until it is stopped. */
export function startWorker(services: Services): Worker {
  const parts = [runTasks(services, tasks), keepIndexing(services)];
  return { stop: async () => void (await Promise.all(parts.map((part) => part.stop()))) };
}

/** Runs the jobs that are due, and those that they cause, and then returns. */
export function drainJobs(services: Services): Promise<void> {
  return runDueTasks(services, tasks);
}
