import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { spendRate } from '../rates';

const server = useServer({ env: { PUBLIC_URL: 'https://stickers.example' } });

const askFrom = async (forwardedFor) =>
  (
    await server.guest.post(
      '/auth/email/start',
      { email: 'a@example.test' },
      { 'X-Forwarded-For': forwardedFor },
    )
  ).status;

test('behind a proxy, an address gets 600 codes an hour, whatever it claims to forward for', async () => {
  await server.transact(async (scope) => {
    for (let sent = 0; sent < 599; sent++) await spendRate(scope, 'codesPerIp', '203.0.113.7');
  });
  expect(await askFrom('203.0.113.7')).toBe(200);
  expect(await askFrom('203.0.113.7')).toBe(429);
  expect(await askFrom('198.51.100.1, 203.0.113.7')).toBe(429);
  expect(await askFrom('203.0.113.8')).toBe(200);
});
