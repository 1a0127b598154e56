import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../platform/settings';
import { createClient, type Client } from './client';
import { embeddedTemplate } from './templates';

/** From the source, which starts quickly because it has no gazetteer to load. */
export const FROM_SOURCE = [
  process.execPath,
  '--import',
  'tsx',
  fileURLToPath(new URL('../main.ts', import.meta.url)),
];
export const FROM_BUNDLE = [
  process.execPath,
  fileURLToPath(new URL('../../../dist/main.js', import.meta.url)),
];

export interface Finished {
  status: number | null;
  out: string;
  error: string;
}

interface Started {
  child: ChildProcessWithoutNullStreams;
  printed: { out: string; error: string };
  finished: Promise<Finished>;
}

function start(args: string[], env: Environment, [program = '', ...first]: string[]): Started {
  const child = spawn(program, [...first, ...args], { env: { PATH: process.env.PATH, ...env } });
  const printed = { out: '', error: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (printed.out += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (printed.error += text));
  const finished = once(child, 'close').then(([status]) => ({
    status: status as number | null,
    ...printed,
  }));
  return { child, printed, finished };
}

/** Runs a `sticker-trade` command in a process of its own. */
export function runProcess(
  args: string[],
  env: Environment,
  command = FROM_SOURCE,
): Promise<Finished> {
  const { child, finished } = start(args, env, command);
  child.stdin.end();
  return finished;
}

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  guest: Client;
  printed: { out: string; error: string };
  /** Signs in with the code that the server prints. */
  signIn: (email: string) => Promise<{ token: string; userId: string }>;
  stop: (signal?: NodeJS.Signals) => Promise<Finished>;
}

/** Starts a server in a process of its own, and waits until it is ready. */
export async function spawnServer(
  env: Environment,
  { command = FROM_SOURCE, args = ['serve'] } = {},
): Promise<ServerProcess> {
  const { child, printed, finished } = start(args, { PORT: '0', ...env }, command);

  async function awaitPrinted(pattern: RegExp, from = 0): Promise<string> {
    for (;;) {
      const match = pattern.exec(printed.out.slice(from))?.[1];
      if (match) return match;
      const event = await Promise.race([once(child.stdout, 'data'), finished]);
      if ('status' in event) throw new Error(`The server ended: ${event.error}`);
    }
  }

  const url = `http://127.0.0.1:${await awaitPrinted(/ready at .*?(?:localhost:|port )(\d+)/)}`;
  const guest = createClient(url);
  return {
    url,
    guest,
    printed,
    pid: child.pid,
    async signIn(email) {
      const from = printed.out.length;
      await guest.ok.post('/auth/email/start', { email });
      const code = await awaitPrinted(new RegExp(`${email}: (\\d{6})`), from);
      return (await guest.ok.post('/auth/email/verify', { email, code })) as {
        token: string;
        userId: string;
      };
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}

export function temporaryFolder(): string {
  return mkdtempSync(join(tmpdir(), 'sticker-trade-test-'));
}

/** Fills a data folder with a prepared embedded database. */
export async function preparedFolder(folder = temporaryFolder()): Promise<string> {
  cpSync(join(await embeddedTemplate(), 'database'), join(folder, 'database'), { recursive: true });
  return folder;
}
