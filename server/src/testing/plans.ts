import { after, DAY } from '@sticker-trade/core/limits/durations';
import { entitlements } from '../features/billing/schema';
import type { TestServer } from './test-server';

/** Gives PRO, as the operator can. Advance the clock past it to let it lapse. */
export async function makePro(
  server: TestServer,
  { id }: { id: string },
  days = 30,
): Promise<void> {
  const period = {
    startedAt: server.clock.now(),
    expiresAt: after(server.clock.now(), days * DAY),
  };
  await server.context.db
    .insert(entitlements)
    .values({ userId: id, source: 'operator', ...period })
    .onConflictDoUpdate({ target: [entitlements.userId, entitlements.source], set: period });
}
