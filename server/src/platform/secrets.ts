import { createHmac } from 'node:crypto';
import type { Context } from './context';
import { only, type Db } from './db/database';
import { secrets } from './schema';

/** A secret that is made once and kept in the database, so that processes and backups share it. */
export async function storedSecret(db: Db, name: string, make: () => string): Promise<string> {
  const rows = await db
    .insert(secrets)
    .values({ name, value: make() })
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning();
  return only(rows).value;
}

/** A keyed hash of the parts. The first part names its purpose. */
export function digest({ secret }: Context, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
