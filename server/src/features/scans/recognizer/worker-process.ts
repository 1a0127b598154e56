import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Reading } from '@sticker-trade/core/scan/reading';

export interface Job {
  image: Uint8Array;
  catalog: Catalog;
}

export interface Answer {
  reading: Reading;
  /** What the job cost: its CPU time, and the most memory that the worker has held so far. */
  cpuMs: number;
  peakBytes: number;
}

export type WorkerMessage = Answer | { error: string };

export interface WorkerProcess {
  /** One job at a time. Rejects if the job fails or the process ends first. */
  run(job: Job): Promise<Answer>;
  stop(reason: string): Promise<void>;
  /** Resolves when the process is gone, for whatever reason. */
  ended: Promise<void>;
}

const require = createRequire(import.meta.url);

/** The nearest package's `imports` map names the source in a checkout and the bundle in a build. */
export function workerEntry(): string {
  return require.resolve('#recognizer-worker');
}

/** A process rather than a thread, so that a crash in native code cannot take the server down. */
export function startWorker(entry: string): WorkerProcess {
  const child = fork(entry, {
    execArgv: entry.endsWith('.ts') ? ['--import', pathToFileURL(require.resolve('tsx')).href] : [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  let current: { resolve(answer: Answer): void; reject(error: Error): void } | undefined;
  let stopReason: string | undefined;

  child.on('message', (message: WorkerMessage) => {
    if ('error' in message) current?.reject(new Error(message.error));
    else current?.resolve(message);
  });
  child.on('error', (error) => {
    stopReason ??= error.message;
    child.kill('SIGKILL');
  });
  const ended = new Promise<void>((resolve) => {
    child.once('close', (code, signal) => {
      current?.reject(new Error(`The scan worker ended: ${stopReason ?? signal ?? code}`));
      resolve();
    });
  });

  return {
    ended,
    run: (job) =>
      new Promise((resolve, reject) => {
        current = { resolve, reject };
        child.send(job);
      }),
    stop(reason) {
      stopReason ??= reason;
      child.kill('SIGKILL');
      return ended;
    },
  };
}
