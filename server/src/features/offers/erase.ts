import { sql } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { offerChanges, offers } from './schema';

export async function removeOffersIn({ db }: Scope, chatIds: readonly string[]): Promise<void> {
  const ids = arrayOf('text', chatIds);
  await db.delete(offerChanges).where(sql`${offerChanges.chatId} = any(${ids})`);
  await db.delete(offers).where(sql`${offers.chatId} = any(${ids})`);
}
