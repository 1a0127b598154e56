import { isDeepStrictEqual } from 'node:util';
import type pg from 'pg';
import type { Audit } from './audit';
import type { Fleet } from './fleet';
import { completions } from './history-checks';
import type { Member, Operation, World } from './operations';

export interface Acknowledged extends Operation {
  reply: { id?: string; status?: string };
}

/** Each query gives the rows that disagree with a recount. */
const RECOUNTS = {
  'bit strings': `select a.id from user_albums a join stickers s using (catalog_id)
    left join inventory_items i on i.album_id = a.id and i.sticker_id = s.id
    where (substring(a.owned_bits from s.position + 1 for 1) = B'1') <> (coalesce(i.copies, 0) > 0)
       or (substring(a.spare_bits from s.position + 1 for 1) = B'1') <> (coalesce(i.copies, 0) > 1)`,
  reputations: `select u.id from users u left join reputations r on r.user_id = u.id,
    lateral (select count(*) trades, count(distinct chat_id) partners from offers
      where status = 'completed' and u.id in (from_user_id, to_user_id)) t,
    lateral (select count(*) ratings, coalesce(sum(stars), 0) stars from ratings where ratee_id = u.id) g
    where (coalesce(completed_trades, 0), coalesce(partner_count, 0), coalesce(rating_count, 0), coalesce(stars_total, 0))
      <> (t.trades, t.partners, g.ratings, g.stars)`,
  'chat sequences': `select c.id from chats c, lateral (
      select count(*) steps, count(distinct seq) numbers, coalesce(max(seq), 0) top
      from (select seq from messages where chat_id = c.id union all select seq from offer_changes where chat_id = c.id) s) n
    where (n.steps, n.numbers, n.top) <> (c.seq, c.seq, c.seq)`,
};

export async function* checkRecounts(admin: pg.Client): AsyncGenerator<string> {
  for (const [name, query] of Object.entries(RECOUNTS)) {
    const { rowCount } = await admin.query(query);
    if (rowCount !== 0) yield `${rowCount} ${name} differ from a recount`;
  }
}

/** Every request is retried until it is answered, so what is stored must be just what was acknowledged. */
export async function* checkWrites(
  admin: pg.Client,
  audit: Audit,
  done: Acknowledged[],
): AsyncGenerator<string> {
  const column = async (query: string): Promise<unknown[]> =>
    (await admin.query<{ value: unknown }>(query)).rows.map(({ value }) => value);
  const of = (...kinds: string[]): Acknowledged[] =>
    done.filter(({ kind }) => kinds.includes(kind));
  const trades = new Set(completions(audit).map(({ tx }) => tx));
  const same = {
    messages: [
      await column(`select body as value from messages where type = 'text'`),
      of('message').map(({ key }) => key),
    ],
    offers: [
      await column('select id as value from offers'),
      of('offer').map(({ reply }) => reply.id),
    ],
    ratings: [
      await column('select id as value from ratings'),
      of('rating').map(({ reply }) => reply.id),
    ],
    chats: [
      await column('select id as value from chats'),
      [...new Set(of('chat').map(({ reply }) => reply.id))],
    ],
    blocks: [
      [...new Set(audit.blocks.map(({ after }) => `${after.blocker_id} ${after.blocked_id}`))],
      [...new Set(of('block').map(({ member, partner }) => `${member.userId} ${partner?.userId}`))],
    ],
    edits: [
      audit.inventory_items
        .filter(({ tx }) => !trades.has(tx))
        .map(({ after }) => `${after.album_id} ${after.sticker_id} ${after.copies}`),
      of('edit').flatMap(({ member, body }) =>
        (body as { edits: { stickerId: string; copies: number }[] }).edits.map(
          ({ stickerId, copies }) => `${member.albumId} ${stickerId} ${copies}`,
        ),
      ),
    ],
  };
  for (const [name, [stored = [], acknowledged = []]] of Object.entries(same)) {
    if (isDeepStrictEqual(stored.toSorted(), acknowledged.toSorted())) continue;
    yield `The ${stored.length} stored ${name} are not the ${acknowledged.length} acknowledged`;
  }
  const reached = new Set(audit.offers.map(({ after }) => `${after.id} ${after.status}`));
  for (const { reply } of of('accept', 'decline', 'cancel', 'reserve', 'release', 'complete')) {
    if (!reached.has(`${reply.id} ${reply.status}`))
      yield `Offer ${reply.id} was never ${reply.status}`;
  }
}

async function historyOf(
  fleet: Fleet,
  { token }: Member,
  chatId: string,
  server: number,
): Promise<{ seq: number }[]> {
  const history: { seq: number }[] = [];
  for (;;) {
    const path = `/chats/${chatId}/messages?after=${history.at(-1)?.seq ?? 0}`;
    const { messages } = (await fleet.send({ token, method: 'get', path }, server)).body as {
      messages: typeof history;
    };
    if (messages.length === 0) return history;
    history.push(...messages);
  }
}

/** Each member reads the whole chat, from a different server. */
export async function* checkHistories(
  admin: pg.Client,
  fleet: Fleet,
  world: World,
): AsyncGenerator<string> {
  await admin.query('delete from blocks');
  for (const [chatId, members] of world.chats) {
    const [mine, theirs] = await Promise.all(
      members.map((member, server) => historyOf(fleet, member, chatId, server)),
    );
    const { rowCount } = await admin.query('select from messages where chat_id = $1', [chatId]);
    if (mine?.length !== rowCount || !isDeepStrictEqual(mine, theirs))
      yield `The members of chat ${chatId} read different histories`;
  }
}
