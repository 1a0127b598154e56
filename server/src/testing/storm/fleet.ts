import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Environment } from '../../platform/settings';
import { createClient, type Reply } from '../client';
import { spawnServer, type ServerProcess } from '../process';

export interface Request {
  token: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  body?: object;
  key?: string;
}

/** A pool takes a moment to notice that its connections are gone. */
const AFTERSHOCK_MS = 1000;
const MAX_TRIES = 600;

/** Two server processes on one database, and the faults that befall them. */
export class Fleet {
  readonly problems: string[] = [];
  readonly faults = { kills: 0, drops: 0, retries: 0 };
  private shakenUntil = 0;

  private constructor(
    private readonly env: Environment,
    readonly servers: ServerProcess[],
  ) {}

  static async start(env: Environment): Promise<Fleet> {
    return new Fleet(env, await Promise.all([spawnServer(env), spawnServer(env)]));
  }

  /** Retries with the same key, on alternate servers, until there is an answer that is no fault. */
  async send({ token, method, path, body, key }: Request, first = 0): Promise<Reply> {
    for (let attempt = 0; attempt < MAX_TRIES; attempt++) {
      const client = createClient(this.servers[(first + attempt) % 2]?.url ?? '', token);
      const sentAt = performance.now();
      const reply = await client[method](path, body, key ? { 'Idempotency-Key': key } : {}).catch(
        () => undefined,
      );
      if (reply && reply.status < 500) return reply;
      if (reply && sentAt > this.shakenUntil)
        this.problems.push(`${reply.status} with no fault injected: ${method} ${path}`);
      this.faults.retries += 1;
      if (attempt > 0) await sleep(50);
    }
    throw new Error(`No answer to ${method} ${path}`);
  }

  async killOne(): Promise<void> {
    const which = this.faults.kills++ % 2;
    await this.servers[which]?.stop('SIGKILL');
    this.servers[which] = await spawnServer(this.env);
  }

  async dropConnections(admin: pg.Client): Promise<void> {
    this.faults.drops += 1;
    this.shakenUntil = Infinity;
    await admin.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    this.shakenUntil = performance.now() + AFTERSHOCK_MS;
  }

  async stop(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
  }
}
