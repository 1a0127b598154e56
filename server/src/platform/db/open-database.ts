import { join } from 'node:path';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export function embeddedFolder({ DATA_DIR }: Settings): string {
  return join(DATA_DIR, 'database');
}

/** With the embedded database, the caller must have claimed the data folder. */
export function openDatabase(settings: Settings, log: Log): Promise<Database> {
  return settings.DATABASE_URL === undefined
    ? openEmbedded(embeddedFolder(settings))
    : openPostgres(settings.DATABASE_URL, log);
}
