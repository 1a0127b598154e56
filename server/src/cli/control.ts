import type { Server, Socket } from 'node:net';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/operator-error';
import type { Cli } from './cli';

// Only one process can open the embedded database, so while the server runs, a command is sent to
// it through the data folder's socket. Each side speaks lines of JSON.

interface Request {
  args: string[];
  cwd: string;
}

type Reply = { out: string } | { error: string } | { status: number };

export type RunCommand = (args: string[], cli: Cli) => Promise<number>;

function send(socket: Socket, message: Request | Reply): void {
  socket.write(`${JSON.stringify(message)}\n`);
}

/** Has the folder's owner run the command, relays its output, and gives its exit status. */
export async function forwardCommand(socket: Socket, request: Request, cli: Cli): Promise<number> {
  send(socket, request);
  for await (const line of createInterface(socket)) {
    const reply = JSON.parse(line) as Reply;
    if ('status' in reply) return reply.status;
    if ('out' in reply) cli.write(reply.out);
    else cli.writeError(reply.error);
  }
  throw new OperatorError('The process that has the data is busy or has stopped. Try again.');
}

export function acceptCommands(control: Server, context: Context, run: RunCommand): void {
  async function serve(socket: Socket): Promise<void> {
    for await (const line of createInterface(socket)) {
      const { args, cwd } = JSON.parse(line) as Request;
      const status = await run(args, {
        write: (out) => send(socket, { out }),
        writeError: (error) => send(socket, { error }),
        path: (file) => resolve(cwd, file),
        withContext: (work) => work(context),
      });
      send(socket, { status });
      socket.end();
    }
  }
  control.removeAllListeners('connection').on('connection', (socket: Socket) => {
    socket.on('error', () => socket.destroy());
    serve(socket).catch(() => socket.destroy());
  });
}
