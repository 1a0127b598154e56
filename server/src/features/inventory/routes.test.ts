import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHAMPIONS_LEAGUE, LIGA_MX, NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { runTrial, stepsArbitrary } from '@sticker-trade/core/inventory/sync-trial';
import { DAY, HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import { changeCopies } from '../../flows/change-copies';
import { newId } from '../../platform/ids';
import { startAlbum, stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { makePro } from '../../testing/plans';
import { useServer } from '../../testing/use-server';
import { albums } from './schema';

const server = useServer();
const now = () => server.clock.now().getTime();
const [MEX_1, MEX_2] = [stickerId('MEX 1'), stickerId('MEX 2')];
const LIGA_1 = stickerId('1', LIGA_MX);

const edit = (id, copies, stamp = now()) => ({ id: newId(), stickerId: id, copies, stamp });
const sync = (person, album, edits, since?) =>
  person.ok.post(`/albums/${album.id}/inventory`, { edits, since });
const outcomes = async (person, album, ...edits) =>
  (await sync(person, album, edits)).results.map(({ outcome }) => outcome);
const trade = (person, id, copies) =>
  server.transact((scope) => changeCopies(scope, person.id, [id], () => copies));

async function statesOf(person) {
  const { albums: mine } = await person.ok.get('/albums');
  const state = ({ active, readOnly }) => (readOnly ? 'read-only' : active ? 'active' : 'aside');
  return Object.fromEntries(mine.map((album) => [album.catalogId, state(album)]));
}

describe('albums', () => {
  test('a free collector has one active album, and a second meets the plan limit', async () => {
    const person = await signUp(server);
    const album = await startAlbum(person);
    expect((await startAlbum(person)).id).toBe(album.id);
    expect(await person.post('/albums', { catalogId: 'liga-mx' })).toMatchObject({
      status: 402,
      body: { error: { code: 'plan-limit', limit: 'activeAlbums' } },
    });
    expect((await person.post('/albums', { catalogId: 'cricket' })).status).toBe(404);
    expect(await statesOf(person)).toEqual({ 'national-teams': 'active' });
  });

  test('a free collector can put one album aside for another without losing either', async () => {
    const person = await signUp(server);
    const first = await startAlbum(person, { 'MEX 1': 3 });
    server.clock.advance(MINUTE);
    const tappedBefore = edit(MEX_2, 1);
    await person.ok.post(`/albums/${first.id}/put-aside`);
    const second = await startAlbum(person, { 1: 2 }, LIGA_MX);
    server.clock.advance(MINUTE);
    expect(await outcomes(person, first, tappedBefore, edit(MEX_1, 0))).toEqual([
      'applied',
      'read-only',
    ]);
    expect((await person.post(`/albums/${first.id}/keep`)).status).toBe(409);

    const back = await person.ok.post('/albums', { catalogId: 'national-teams', replace: true });
    expect(back).toMatchObject({ id: first.id, owned: 2 });
    expect(await statesOf(person)).toEqual({ 'national-teams': 'active', 'liga-mx': 'aside' });
    expect([await first.copies(), await second.copies()]).toEqual([
      { 'MEX 1': 3, 'MEX 2': 1 },
      { 1: 2 },
    ]);
  });

  test('after a downgrade one album of the collector’s choice stays writable', async () => {
    const person = await signUp(server);
    await makePro(server, person, 1);
    const world = await startAlbum(person);
    const liga = await startAlbum(person, { 2: 4 }, LIGA_MX);
    await startAlbum(person, {}, CHAMPIONS_LEAGUE);
    const whilePro = edit(LIGA_1, 1, now() + HOUR);
    server.clock.advance(2 * DAY);

    expect(Object.values(await statesOf(person)).sort()).toEqual([
      'active',
      'read-only',
      'read-only',
    ]);
    expect(await outcomes(person, liga, whilePro, edit(LIGA_1, 5))).toEqual([
      'applied',
      'read-only',
    ]);
    await trade(person, stickerId('3', LIGA_MX), 1);
    expect(await liga.copies()).toEqual({ 1: 1, 2: 4, 3: 1 });

    await person.ok.post(`/albums/${liga.id}/keep`);
    server.clock.advance(MINUTE);
    expect(await outcomes(person, liga, edit(LIGA_1, 5))).toEqual(['applied']);
    expect(await outcomes(person, world, edit(MEX_1, 1))).toEqual(['read-only']);

    await makePro(server, person);
    expect(Object.values(await statesOf(person))).toEqual(['active', 'active', 'active']);
  });

  test('somebody else’s album does not exist', async () => {
    const [owner, other] = [await signUp(server), await signUp(server)];
    const path = `/albums/${(await startAlbum(owner)).id}`;
    const replies = await Promise.all([
      other.get(`${path}/inventory`),
      other.post(`${path}/inventory`, { edits: [edit(MEX_1, 1)] }),
      other.post(`${path}/put-aside`),
      other.post(`${path}/keep`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('two albums started at once on the free plan leave one active', async () => {
    const person = await signUp(server);
    const start = (catalogId) => person.post('/albums', { catalogId });
    const replies = await Promise.all([start('liga-mx'), start('national-teams')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 402]);
  });
});

describe('edits', () => {
  test('they are taken in order, and a refused one blocks no other', async () => {
    const person = await signUp(server);
    const album = await startAlbum(person);
    const edits = [edit(MEX_1, 3), edit(LIGA_1, 1), edit(MEX_1, 1, now() - 1), edit(MEX_2, 0)];
    expect(await outcomes(person, album, ...edits)).toEqual([
      ...['applied', 'unknown-sticker', 'lost', 'applied'],
    ]);
    expect((await person.ok.get(`/albums/${album.id}/inventory`)).items).toMatchObject([
      { stickerId: MEX_1, status: 'duplicate', dupCount: 2 },
    ]);
  });

  test('a repeated id gets its first answer and has no effect, even from a fast clock', async () => {
    const person = await signUp(server);
    const album = await startAlbum(person);
    const early = edit(MEX_1, 3, now() + 365 * DAY);
    expect(await outcomes(person, album, early, early)).toEqual(['applied', 'applied']);
    server.clock.advance(MINUTE);
    expect(await outcomes(person, album, edit(MEX_1, 1), early)).toEqual(['applied', 'applied']);
    expect(await album.copies()).toEqual({ 'MEX 1': 1 });
  });

  test('a tap made before a trade and delivered after it cannot undo it', async () => {
    const person = await signUp(server);
    const album = await startAlbum(person);
    const tap = edit(MEX_1, 0);
    server.clock.advance(MINUTE);
    expect(await trade(person, MEX_1, 1)).toEqual([{ stickerId: MEX_1, before: 0, after: 1 }]);
    expect(await outcomes(person, album, tap)).toEqual(['lost']);
  });

  test('a pull by version gives what changed, and all to a device that is ahead', async () => {
    const person = await signUp(server);
    const album = await startAlbum(person, { 'MEX 1': 1, 'MEX 2': 1 });
    const pull = (since) => person.ok.get(`/albums/${album.id}/inventory?since=${since}`);
    const { version } = await pull(0);
    await album.set({ 'MEX 2': 0 });
    expect(await pull(version)).toMatchObject({ items: [{ stickerId: MEX_2, copies: 0 }] });
    expect(await pull(version + 1)).toMatchObject({ items: [], reset: false });
    for (const ahead of [
      await pull(99),
      await sync(person, album, [edit(MEX_1, 2, now() + 1)], 3),
    ]) {
      expect([ahead.reset, ahead.items.length]).toEqual([true, 2]);
    }
  });

  test('2,000 fit in one sync, and more, or a count out of range, change nothing', async () => {
    const person = await signUp(server);
    const album = await startAlbum(person);
    const send = (edits) => person.post(`/albums/${album.id}/inventory`, { edits });
    const many = (length) =>
      Array.from({ length }, (_, index) => edit(NATIONAL_TEAMS.stickers[index % 980].id, 100));
    expect((await send(many(2001))).body.error).toMatchObject({ limit: 'syncEdits', max: 2000 });
    for (const copies of [-1, 101, 1.5])
      expect((await send([edit(MEX_1, copies)])).status).toBe(400);
    expect(await album.copies()).toEqual({});
    expect((await send(many(2000))).body.results).toHaveLength(2000);
    expect(Object.keys(await album.copies())).toHaveLength(980);
  });

  test('two devices and the bit strings converge under any loss, repeat or order', async () => {
    const stickerIds = NATIONAL_TEAMS.stickers.slice(0, 3).map(({ id }) => id);
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const person = await signUp(server);
      const album = await startAlbum(person);
      const real = {
        ...{ stickerIds, now, wait: server.clock.advance },
        sync: ({ edits, since }) => sync(person, album, edits, since),
        trade: (id, copies) => trade(person, id, copies),
      };
      const { shown, unsent } = await runTrial(real, steps, newId);
      expect({ shown, unsent }).toEqual({ shown: [shown[2], shown[2], shown[2]], unsent: 0 });

      const [stored] = await server.context.db.select().from(albums).where(eq(albums.id, album.id));
      const bits = (least) => stickerIds.map((id) => Number(shown[2].get(id) >= least)).join('');
      expect(stored.ownedBits.padEnd(3, '0')).toBe(bits(1));
      expect(stored.spareBits.padEnd(3, '0')).toBe(bits(2));
    });
    await fc.assert(property, { seed: 2026, numRuns: 10 });
  });
});
