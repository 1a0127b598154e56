import { refuse } from '@sticker-trade/core/errors/failures';
import { startWorker, type Answer, type Job, type WorkerProcess } from './worker-process';

export interface PoolOptions {
  /** The script that each worker runs. */
  entry: string;
  workers: number;
  /** How many jobs may wait for a worker before the next is refused. */
  maxWaiting: number;
  /** How long one job may run before its worker is taken for hung. */
  timeoutMs: number;
  idleMs: number;
}

export interface Pool {
  run: (job: Job) => Promise<Answer>;
  close: () => Promise<void>;
}

interface Waiting {
  job: Job;
  resolve: (answer: Answer) => void;
  reject: (error: unknown) => void;
}

/** Runs jobs in order of arrival. Every job settles, and a failure costs only its own job. */
export function createPool(options: PoolOptions): Pool {
  const alive = new Set<WorkerProcess>();
  const idle = new Map<WorkerProcess, NodeJS.Timeout>();
  const queue: Waiting[] = [];
  let running = 0;
  let closed = false;

  function wake(worker: WorkerProcess): WorkerProcess {
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    return worker;
  }

  /** The last one used comes first, so that a quiet hour lets the others stop. */
  function takeWorker(): WorkerProcess {
    const warm = [...idle.keys()].at(-1);
    if (warm) return wake(warm);
    const worker = startWorker(options.entry);
    alive.add(worker);
    void worker.ended.then(() => alive.delete(wake(worker)));
    return worker;
  }

  async function execute(job: Job): Promise<Answer> {
    const worker = takeWorker();
    const deadline = setTimeout(() => void worker.stop('it took too long'), options.timeoutMs);
    try {
      const answer = await worker.run(job);
      idle.set(
        worker,
        setTimeout(() => void wake(worker).stop('it was idle'), options.idleMs),
      );
      return answer;
    } catch (error) {
      await worker.stop('its job failed');
      throw error;
    } finally {
      clearTimeout(deadline);
    }
  }

  function advance(): void {
    const next = running < options.workers ? queue.shift() : undefined;
    if (!next) return;
    running += 1;
    execute(next.job)
      .finally(() => {
        running -= 1;
        advance();
      })
      .then(next.resolve, next.reject);
  }

  return {
    run: (job) =>
      new Promise((resolve, reject) => {
        if (closed) refuse({ code: 'unavailable' });
        if (running + queue.length >= options.workers + options.maxWaiting) {
          refuse({ code: 'busy' });
        }
        queue.push({ job, resolve, reject });
        advance();
      }),
    async close() {
      closed = true;
      for (const waiting of queue.splice(0)) waiting.reject(new Error('The server is stopping'));
      await Promise.all([...alive].map((worker) => worker.stop('the server is stopping')));
    },
  };
}
