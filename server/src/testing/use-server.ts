import { afterAll, beforeAll, inject } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/**
 * One server for a test file or a `describe`, on whichever engine the run is for. Its fields are
 * there once the tests run. Options may come from a function, to use something started before it.
 */
export function useServer(options: TestServerOptions | (() => TestServerOptions) = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    const given = typeof options === 'function' ? options() : options;
    Object.assign(server, await startTestServer({ clusterUrl: inject('clusterUrl'), ...given }));
  });
  afterAll(() => server.close());
  return server;
}
