import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { changeCopies } from '../../flows/change-copies';
import { newId } from '../../platform/ids';
import { signUp } from '../../testing/people';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';
import { users } from '../accounts/schema';
import { blocks } from '../blocks/schema';
import { albums } from '../inventory/schema';

const server = useServer();

// Stickers at both ends of a catalog, so that stored bit strings differ in length. One is added
// after the starter's last, and one is retired while people hold it.
const POSITIONS = [0, 1, 7, 8, 63, 64, 200, 573, 574];
const RETIRED = 8;
const idOf = (position: number) => `champions-league:${position}`;

const copies = fc.array(fc.integer({ min: 0, max: 3 }), { maxLength: POSITIONS.length });
const neighbour = fc.record({
  copies,
  km: fc.constantFrom(0, 0.5, 1.5, 3.5, 4.5, 7.5),
  idleDays: fc.constantFrom(0, 0, 29, 31),
  adult: fc.constantFrom(true, true, true, false),
  blocked: fc.constantFrom(false, false, false, true),
});

function bruteForce(mine, people, radiusKm, sort) {
  const count = (giver, taker) =>
    POSITIONS.filter((p, i) => p !== RETIRED && giver[i] > 1 && !taker[i]).length;
  return people
    .filter((p) => p.adult && !p.blocked && p.km <= radiusKm)
    .map((p) => ({ ...p, have: count(p.copies, mine), need: count(mine, p.copies) }))
    .map((p) => ({ ...p, away: p.idleDays > 30, band: Math.max(1, Math.ceil(p.km)) }))
    .filter((p) => p.have + p.need > 0)
    .sort(
      (a, b) =>
        a.away - b.away ||
        (sort === 'swap' && Math.min(b.have, b.need) - Math.min(a.have, a.need)) ||
        b.have + b.need - a.have - a.need ||
        a.band - b.band ||
        (a.id < b.id ? -1 : 1),
    )
    .map((p) => [p.id, p.band, p.have, p.need]);
}

function give(scope, userId, counts) {
  const held = POSITIONS.filter((_, i) => counts[i] > 0).map(idOf);
  return changeCopies(scope, userId, held, (_, id) => counts[POSITIONS.map(idOf).indexOf(id)]);
}

test('every page of matches, in both orders, equals a brute-force reference', async () => {
  const { db } = server.context;
  const retire = (retired) =>
    db.execute(sql`update stickers set retired = ${retired} where id = ${idOf(RETIRED)}`);
  await db.execute(sql`insert into stickers (catalog_id, number) values ('champions-league', 'X')`);
  let compared = 0;
  const property = fc.asyncProperty(
    copies,
    fc.array(neighbour, { minLength: 10, maxLength: 18 }),
    fc.integer({ min: 1, max: 5 }),
    async (mine, drawn, radiusKm) => {
      const town = newTown(server);
      const me = await signUp(server, { zoneId: await town() });
      await me.ok.post('/albums', { catalogId: 'champions-league' });
      const people = drawn.map((person) => ({ ...person, id: newId() }));
      const createdAt = server.clock.now();
      await retire(false);
      await server.transact((scope) => give(scope, me.id, mine));
      for (const { id, adult, km, idleDays, blocked, copies: theirs } of people) {
        const lastSeenAt = after(createdAt, -idleDays * DAY);
        const zoneId = await town(km);
        await db
          .insert(users)
          .values({ id, displayName: 'N', zoneId, adult, createdAt, lastSeenAt });
        const album = { id, userId: id, catalogId: 'champions-league', active: true, kept: true };
        await db.insert(albums).values({ ...album, createdAt });
        await server.transact((scope) => give(scope, id, theirs));
        if (blocked) await db.insert(blocks).values({ blockerId: id, blockedId: me.id, createdAt });
      }
      await retire(true);

      for (const sort of ['swap', 'score']) {
        const served = [];
        for (let cursor = ''; cursor !== null;) {
          const page = await me.ok.get(
            `/matches?radiusKm=${radiusKm}&sort=${sort}&limit=${sort === 'swap' ? 1 : 3}&cursor=${cursor}`,
          );
          served.push(...page.matches.map((m) => [m.userId, m.distanceKm, m.theyHave, m.theyNeed]));
          cursor = page.next;
        }
        expect(served).toEqual(bruteForce(mine, people, radiusKm, sort));
        compared += served.length;
      }
    },
  );
  await fc.assert(property, { seed: 2026, numRuns: 8 });
  expect(compared).toBeGreaterThan(30);
});
