import { eq, or } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { blocks } from './schema';

export async function eraseBlocks({ db }: Scope, userId: string): Promise<void> {
  await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
