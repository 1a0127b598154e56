import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import type { Clock } from './clock';
import type { Context } from './context';
import type { Database } from './db/database';
import { createDiskStore } from './files/disk-store';
import type { Log } from './log';
import { createMailer } from './mail';
import { storedSecret } from './secrets';
import type { Settings } from './settings';

export async function openContext(
  { db, bus }: Database,
  settings: Settings,
  { clock, log }: { clock: Clock; log: Log },
): Promise<Context> {
  const secret = await storedSecret(db, 'signing-key', () => randomBytes(32).toString('hex'));
  return {
    db,
    bus,
    clock,
    log,
    settings,
    files: settings.S3_BUCKET
      ? (await import('./files/s3-store')).createS3Store(settings.S3_BUCKET, settings)
      : createDiskStore(join(settings.DATA_DIR, 'photos')),
    mailer: createMailer(settings),
    secret: Buffer.from(secret, 'hex'),
  };
}
