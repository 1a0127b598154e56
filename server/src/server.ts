import { createApi, createPages } from './api';
import { recordEveryonePro } from './features/billing/everyone-pro';
import { createHandlers } from './jobs';
import type { Context } from './platform/context';
import { listen, type Listener } from './platform/http/listen';
import { createSite } from './platform/http/site';
import { createWorker, type Worker } from './platform/jobs/worker';
import { createMetrics } from './platform/metrics';
import { listenHost } from './platform/settings';

export interface Server extends Listener {
  worker: Worker;
}

/** Serves on the settings' port. Tests turn `runJobs` off and drain the worker themselves. */
export async function startServer(context: Context, { runJobs = true } = {}): Promise<Server> {
  const stops: (() => Promise<void> | void)[] = [];
  const api = createApi(context, (stop) => stops.push(stop));
  const worker = await createWorker(context, createHandlers());
  const { PORT, METRICS_PORT, METRICS_HOST } = context.settings;
  const metrics = METRICS_PORT === undefined ? undefined : createMetrics(context);
  const site = createSite(context, { api, pages: createPages(), observe: metrics?.observe });
  const listener = await listen(site, listenHost(context.settings), PORT);
  if (metrics) stops.push((await listen(metrics.site, METRICS_HOST, Number(METRICS_PORT))).close);
  // After the port is ours, so that a second server started by mistake changes nothing.
  await recordEveryonePro(context);
  if (runJobs) stops.push(worker.start());

  async function close(): Promise<void> {
    await listener.close();
    for (const stop of stops) await stop();
  }
  return { port: listener.port, worker, close };
}
