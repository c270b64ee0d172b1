/** Work that arrives for a key while earlier work for it is under way, done together afterwards. */

interface Waiting<Job, Result> {
  job: Job;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Gives a result or an error for each job, in the jobs' order. */
type Work<Job, Result> = (key: string, jobs: Job[]) => Promise<(Result | Error)[]>;

/** No job waits for others to arrive, so a quiet server does each one at once. */
export function inBatches<Job, Result>(
  largest: number,
  work: Work<Job, Result>,
): (key: string, job: Job) => Promise<Result> {
  const queues = new Map<string, Waiting<Job, Result>[]>();

  async function run(key: string, batch: Waiting<Job, Result>[]): Promise<void> {
    try {
      const jobs = batch.map(({ job }) => job);
      for (const [index, outcome] of (await work(key, jobs)).entries()) {
        if (outcome instanceof Error) batch[index]?.reject(outcome);
        else batch[index]?.resolve(outcome);
      }
    } catch (error) {
      // One job's fault must not fail those that happened to wait beside it.
      if (batch.length === 1) batch[0]?.reject(error);
      else await Promise.all(batch.map((waiting) => run(key, [waiting])));
    }
  }

  async function drain(key: string, queue: Waiting<Job, Result>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) await run(key, queue.splice(0, largest));
    queues.delete(key);
  }

  return (key, job) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (queue) queue.push({ job, resolve, reject });
      else void drain(key, [{ job, resolve, reject }]);
    });
}
