import { rmSync } from 'node:fs';
import { runCommand } from '../cli/program';
import type { Context, Scope } from '../platform/context';
import { openDatabase } from '../platform/db/open-database';
import { transact } from '../platform/db/transact';
import { newId } from '../platform/ids';
import { createLog } from '../platform/log';
import { openContext } from '../platform/open-context';
import { readSettings, type Environment } from '../platform/settings';
import { prepare } from '../prepare';
import { startServer } from '../server';
import { createClient, type Client } from './client';
import { openMailbox, type Mailbox } from './mailbox';
import { administer, createDatabase } from './postgres-cluster';
import { preparedFolder, temporaryFolder } from './process';
import { POSTGRES_TEMPLATE } from './templates';
import { createTestClock, type TestClock } from './test-clock';

export interface TestServer {
  url: string;
  context: Context;
  clock: TestClock;
  mailbox: Mailbox;
  /** A client with no sign-in. */
  guest: Client;
  /** The log's lines, as an operator would see them. */
  logs: string[];
  /** Runs background jobs until none is due. */
  runJobs: () => Promise<void>;
  /** Runs a service or a query in a transaction, to arrange or inspect data. */
  transact: <Result>(work: (scope: Scope) => Promise<Result>) => Promise<Result>;
  /** Runs a command of `sticker-trade` on this server's data. */
  command: (...args: string[]) => Promise<{ status: number; out: string; error: string }>;
  close: () => Promise<void>;
}

export interface TestServerOptions {
  env?: Environment;
  demo?: boolean;
  /** A cluster that holds the template. Without one, the database is embedded. */
  clusterUrl?: string;
  /** Time passes and jobs run by themselves, as a browser needs. */
  live?: boolean;
}

/** The real server on a fresh database, with only the clock replaced. */
export async function startTestServer({
  env,
  demo,
  clusterUrl,
  live = false,
}: TestServerOptions = {}): Promise<TestServer> {
  const DATA_DIR = clusterUrl ? temporaryFolder() : await preparedFolder();
  const name = `test_${newId()}`;
  const DATABASE_URL = clusterUrl && (await createDatabase(clusterUrl, name, POSTGRES_TEMPLATE));
  const mailbox = await openMailbox();
  const local = { PORT: '0', HOST: '127.0.0.1', LOG_LEVEL: 'debug', SMTP_URL: mailbox.url };
  const settings = readSettings({ ...local, DATA_DIR, DATABASE_URL, ...env }, { demo });

  const logs: string[] = [];
  const log = createLog(settings, {
    write(line) {
      const { err } = JSON.parse(line) as { err?: { stack: string } };
      if (err) console.error(err.stack.slice(0, 3000));
      else logs.push(line);
    },
  });
  const clock = createTestClock({ running: live });
  const database = await openDatabase(settings, log);
  const context = await openContext(database, settings, { clock: clock.now, log });
  await prepare(context);
  const server = await startServer(context, { runJobs: live });
  const url = `http://${live ? 'localhost' : '127.0.0.1'}:${server.port}`;

  return {
    url,
    context,
    clock,
    mailbox,
    logs,
    guest: createClient(url),
    runJobs: server.worker.drain,
    transact: (work) => transact(context, work),
    async command(...args) {
      const printed = { out: '', error: '' };
      const status = await runCommand(args, {
        write: (text) => void (printed.out += text),
        writeError: (text) => void (printed.error += text),
        path: (file) => file,
        withContext: (work) => work(context),
      });
      return { status, ...printed };
    },
    async close() {
      await server.close();
      await Promise.all([database.close(), mailbox.close()]);
      if (clusterUrl) await administer(clusterUrl, `drop database "${name}" with (force)`);
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
