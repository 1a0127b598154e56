import { count, lte } from 'drizzle-orm';
import { Hono } from 'hono';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';
import { only } from './db/database';
import type { Env } from './http/request';
import type { RequestRecord } from './http/site';
import { outbox } from './schema';

export interface Metrics {
  observe: (request: RequestRecord) => void;
  /** `/metrics`, for a port of its own: it is never part of the public site. */
  site: Hono<Env>;
}

export function createMetrics({ db, clock }: Context): Metrics {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  new Gauge({
    name: 'outbox_jobs_due',
    help: 'Background jobs that are due and not yet taken',
    registers: [register],
    async collect() {
      const due = await db.select({ jobs: count() }).from(outbox).where(lte(outbox.runAt, clock()));
      this.set(only(due).jobs);
    },
  });
  return {
    observe: ({ ms, ...labels }) => requests.observe(labels, ms / 1000),
    site: new Hono<Env>().get('/metrics', async (c) =>
      c.body(await register.metrics(), 200, { 'Content-Type': register.contentType }),
    ),
  };
}
