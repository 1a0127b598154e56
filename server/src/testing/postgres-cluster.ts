import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import pg from 'pg';
import { freePort } from './free-port';

const DEBIAN = '/usr/lib/postgresql';

/** PostgreSQL refuses to run as root, so root lends it `nobody`. */
const OWNER = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;

/** The folder that holds `initdb` and `postgres`. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((major) => join(DEBIAN, major, 'bin'))
    : [];
  return [...debian, ...(process.env.PATH ?? '').split(delimiter)].find((folder) =>
    ['initdb', 'postgres'].every((program) => existsSync(join(folder, program))),
  );
}

export interface Cluster {
  /** The address of its `postgres` database. */
  url: string;
  stop: () => Promise<void>;
}

/** A throwaway PostgreSQL on loopback. `settings` go to the server, such as `{ fsync: 'off' }`. */
export async function startCluster(settings: Record<string, string> = {}): Promise<Cluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is needed. Run: sudo apt-get install -y postgresql');
  const folder = mkdtempSync(join(tmpdir(), 'sticker-trade-postgres-'));
  if (OWNER) chownSync(folder, OWNER.uid, OWNER.gid);
  const options = { ...OWNER, cwd: folder };
  const setup = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'];
  execFileSync(join(programs, 'initdb'), setup, options);

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const flags = Object.entries(all).map(([name, value]) => `--${name}=${value}`);
  const server = spawn(join(programs, 'postgres'), ['-D', folder, ...flags], {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(server, 'exit');
  await new Promise<void>((resolve, reject) => {
    createInterface(server.stderr).on(
      'line',
      (line) => line.includes('ready to accept') && resolve(),
    );
    void exited.then(() => reject(new Error('PostgreSQL did not start')));
  });
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async stop() {
      server.kill('SIGQUIT');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Runs one statement on its own connection. */
export async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes a database beside the one at `url`, empty or a copy of a template, and gives its address. */
export async function createDatabase(
  url: string,
  name: string,
  template = 'template0',
): Promise<string> {
  await administer(url, `create database "${name}" template "${template}" strategy file_copy`);
  return new URL(name, url).href;
}
