import type { Server as ControlSocket } from 'node:net';
import { systemClock } from '../platform/clock';
import type { Context } from '../platform/context';
import { claimFolder } from '../platform/db/data-folder';
import { openDatabase } from '../platform/db/open-database';
import { createLog } from '../platform/log';
import { openContext } from '../platform/open-context';
import type { Settings } from '../platform/settings';

/**
 * Opens the data for this process while the work runs. With the embedded database that claims the
 * data folder, and the work is given the socket on which other commands arrive.
 */
export async function withData(
  settings: Settings,
  work: (context: Context, control: ControlSocket | undefined) => Promise<void>,
): Promise<void> {
  const log = createLog(settings);
  const control = settings.DATABASE_URL ? undefined : await claimFolder(settings.DATA_DIR);
  try {
    const database = await openDatabase(settings, log);
    try {
      await work(await openContext(database, settings, { clock: systemClock, log }), control);
    } finally {
      await database.close();
    }
  } finally {
    control?.close();
  }
}
