import { after, DAY } from '@sticker-trade/core/limits/durations';
import { setProUntil } from '../features/billing/periods';
import type { TestServer } from './test-server';

/** Gives PRO, as the operator can. Advance the clock past it, or give 0 days, to let it lapse. */
export function makePro(server: TestServer, { id }: { id: string }, days = 30): Promise<void> {
  return server.transact((scope) =>
    setProUntil(scope, { userId: id, source: 'operator', until: after(scope.now, days * DAY) }),
  );
}
