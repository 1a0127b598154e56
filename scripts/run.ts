import { spawn } from 'node:child_process';
import { once } from 'node:events';

const ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line and gives what it printed. A failure's message ends with that output. */
export async function run(command: string, { cwd = '.', env = {} } = {}): Promise<string> {
  const child = spawn(command, {
    cwd,
    env: { ...process.env, ...ENV, ...env },
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => chunks.push(chunk));
  }
  const [status] = (await once(child, 'close')) as [number | null];
  const output = Buffer.concat(chunks).toString();
  if (status !== 0) throw new Error(`${command} failed:\n${output}`);
  return output;
}

export function secondsSince(started: number): string {
  return `${Math.round((performance.now() - started) / 1000)} s`;
}
