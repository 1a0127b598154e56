import { createApi, createPages } from './api';
import { createHandlers } from './jobs';
import type { Context } from './platform/context';
import { listen, type Listener } from './platform/http/listen';
import { createSite } from './platform/http/site';
import { createWorker, type Worker } from './platform/jobs/worker';
import { listenHost } from './platform/settings';

export interface Server extends Listener {
  worker: Worker;
}

/** Serves on the settings' port. Tests turn `runJobs` off and drain the worker themselves. */
export async function startServer(context: Context, { runJobs = true } = {}): Promise<Server> {
  const stops: (() => Promise<void> | void)[] = [];
  const api = createApi(context, (stop) => stops.push(stop));
  const worker = await createWorker(context, createHandlers(context));
  const site = createSite(context, api, createPages());
  const listener = await listen(site, listenHost(context.settings), context.settings.PORT);
  if (runJobs) stops.push(worker.start());

  async function close(): Promise<void> {
    await listener.close();
    for (const stop of stops) await stop();
  }
  return { port: listener.port, worker, close };
}
