import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { faultCode } from '../log';
import { OperatorError } from '../operator-error';

// The process that has a data folder open listens on a socket in it. That socket is the folder's
// lock, since the kernel answers for a busy owner and stops answering for a killed one, and it is
// the way commands reach a running server.

const SOCKET = 'control.sock';

/** A socket's path may have about 100 bytes, so the folder is reached through a short link. */
async function withSocketPath<Result>(
  folder: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  if (process.platform === 'win32') {
    return use(`\\\\.\\pipe\\sticker-trade-${createHash('sha256').update(folder).digest('hex')}`);
  }
  const links = await mkdtemp(join(tmpdir(), 'sticker-trade-'));
  try {
    await symlink(folder, join(links, 'data'));
    return await use(join(links, 'data', SOCKET));
  } finally {
    await rm(links, { recursive: true });
  }
}

/** A connection to the process that has the folder open, if there is one. */
export function reachOwner(folder: string): Promise<Socket | undefined> {
  return withSocketPath(folder, async (path) => {
    const socket = connect(path);
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (['ENOENT', 'ECONNREFUSED'].includes(faultCode(error) ?? '')) return undefined;
      throw error;
    }
  });
}

/** Takes the folder for this process, until the returned socket is closed or the process ends. */
export async function claimFolder(folder: string): Promise<Server> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Two processes that find the same dead socket must not both replace it.
  const release = await lock(folder, { lockfilePath: join(folder, 'claim.lock'), retries: 5 });
  try {
    const owner = await reachOwner(folder);
    if (owner) {
      owner.destroy();
      throw new OperatorError(`Another sticker-trade process is using ${folder}. Stop it first.`);
    }
    await rm(join(folder, SOCKET), { force: true });
    const server = createServer((socket) =>
      socket
        .on('error', () => undefined)
        .resume()
        .end(),
    );
    await withSocketPath(folder, (path) => once(server.listen(path), 'listening'));
    if (process.platform !== 'win32') await chmod(join(folder, SOCKET), 0o600);
    return server;
  } finally {
    await release();
  }
}
