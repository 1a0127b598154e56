import { resolve } from 'node:path';
import { reachOwner } from '../platform/db/data-folder';
import { faultCode } from '../platform/log';
import { readSettings } from '../platform/settings';
import { prepare } from '../prepare';
import { Exit, type Cli } from './cli';
import { forwardCommand } from './control';
import { withData } from './open';

/** The command line of this process. */
export function terminal(): Cli {
  // A reader that has seen enough, such as `head`, is no failure.
  process.stdout.on('error', (error) => {
    if (faultCode(error) !== 'EPIPE') throw error;
  });
  const cli: Cli = {
    write: (text) => void process.stdout.write(text),
    writeError: (text) => void process.stderr.write(text),
    path: (file) => resolve(file),
    async withContext(work) {
      const settings = readSettings(process.env);
      const owner = settings.DATABASE_URL ? undefined : await reachOwner(settings.DATA_DIR);
      if (owner) {
        const request = { args: process.argv.slice(2), cwd: process.cwd() };
        throw new Exit(await forwardCommand(owner, request, cli));
      }
      await withData(settings, async (context) => {
        await prepare(context);
        await work(context);
      });
    },
  };
  return cli;
}
