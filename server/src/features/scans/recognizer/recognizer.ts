import { availableParallelism, totalmem } from 'node:os';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import type { Reading } from '@sticker-trade/core/scan/reading';
import { createPool, type PoolOptions } from './pool';
import { workerEntry } from './worker-process';

export interface StickerRecognizer {
  /**
   * Reads the stickers in an encoded image. Refuses with `busy` when the queue is full, and
   * rejects when the worker crashes or hangs.
   */
  recognize(image: Uint8Array, catalog: Catalog): Promise<Reading>;
  /** Rejects what is still waiting, and resolves once every worker has exited. */
  close(): Promise<void>;
}

const WORKER_BYTES = 1.5 * 1024 ** 3;
const MAX_WORKERS = 8;
const WAITING_PER_WORKER = 8;

/** Leaves one core and half the memory to the server and its database. */
export function poolSize(cores: number, memoryBytes: number): number {
  const byMemory = Math.floor(memoryBytes / 2 / WORKER_BYTES);
  return Math.max(1, Math.min(cores - 1, byMemory, MAX_WORKERS));
}

/** Starts nothing: workers come with the first scans and stop when idle. */
export function createRecognizer(options: Partial<PoolOptions> = {}): StickerRecognizer {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  const workers = options.workers ?? poolSize(availableParallelism(), memory);
  const pool = createPool({
    entry: workerEntry(),
    workers,
    maxWaiting: workers * WAITING_PER_WORKER,
    timeoutMs: MINUTE,
    idleMs: 2 * MINUTE,
    ...options,
  });
  return {
    recognize: async (image, catalog) => (await pool.run({ image, catalog })).reading,
    close: pool.close,
  };
}
