import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import { queryRows } from '../platform/db/database';
import { plainPhoto } from '../testing/photos';
import { agree, offerBody, signUpTrader } from '../testing/trades';
import { useServer } from '../testing/use-server';

const server = useServer();
const ROUNDS = Array.from({ length: 6 }, (_, round) => round);

async function nearlyTraded() {
  const ana = await signUpTrader(server, { copies: { 'MEX 2': 3 } });
  const beto = await signUpTrader(server, { zoneId: ana.zoneId, copies: { 'MEX 5': 3 } });
  const offer = await agree(ana, beto, { give: ['MEX 2'], receive: ['MEX 5'] });
  await ana.ok.post(`/offers/${offer.id}/complete`);
  return { ana, beto, offer };
}

/** Tables in which the person still has something that deletion removes or ends. */
async function leftOf({ id }) {
  const rows = await queryRows(
    server.context.db,
    sql`select 'albums' as place from user_albums where user_id = ${id}
      union select 'media' from media where owner_id = ${id}
      union select 'reputations' from reputations where user_id = ${id}
      union select 'answers' from idempotency_keys where user_id = ${id}
      union select 'alerts' from alerts where ${id} in (user_id, from_user_id)
      union select 'slots' from chat_members where ${id} in (user_id, partner_id) and slot is not null
      union select 'offers' from offers
        where ${id} in (from_user_id, to_user_id) and status in ('proposed', 'accepted', 'reserved')`,
  );
  return rows.map(({ place }) => place);
}

test.each(ROUNDS)(
  'writes that race a deletion come wholly before it or not at all (%i)',
  async (round) => {
    const { ana, beto, offer } = await nearlyTraded();
    const caro = await signUpTrader(server, { zoneId: ana.zoneId });
    const photo = await plainPhoto();
    server.clock.advance(MINUTE);
    const calls = [
      () => beto.post(`/offers/${offer.id}/complete`),
      () =>
        ana.post('/albums', { catalogId: 'liga-mx', replace: true }, { 'Idempotency-Key': 'a' }),
      () => beto.post(`/chats/${offer.chatId}/offers`, offerBody({ give: ['MEX 5'] })),
      () => caro.post('/chats', { userId: ana.id }),
      () => ana.post('/media?purpose=listing', photo, { 'Idempotency-Key': 'b' }),
    ];
    // A deletion takes its lock sooner than a trade does, so some rounds give the others a start.
    const leave = async () => {
      for (let step = 0; step < round; step++) await ana.get('/health');
      return ana.ok.delete('/me');
    };
    const [, , ...replies] = await Promise.all([
      server.runJobs(),
      leave(),
      ...calls.map((call) => call()),
    ]);

    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await leftOf(ana)).toEqual([]);
    const { status } = await beto.ok.get(`/offers/${offer.id}`);
    const { completedTrades } = await beto.ok.get('/me');
    expect([status, completedTrades, await beto.album.copies()]).toEqual(
      replies[0].status === 200
        ? ['completed', 1, { 'MEX 2': 1, 'MEX 5': 2 }]
        : ['cancelled', 0, { 'MEX 5': 3 }],
    );
  },
);

test('when both members leave at once, their chat goes too', async () => {
  const { ana, beto, offer } = await nearlyTraded();
  await Promise.all([ana.ok.delete('/me'), beto.ok.delete('/me')]);
  expect(
    await queryRows(server.context.db, sql`select id from chats where id = ${offer.chatId}`),
  ).toEqual([]);
});
