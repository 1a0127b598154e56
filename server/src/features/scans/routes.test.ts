import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { Refusal } from '@sticker-trade/core/errors/failures';
import { DAY, MINUTE } from '@sticker-trade/core/limits/durations';
import { readScanPhoto } from '../../flows/read-scan-photo';
import { scopeOf } from '../../platform/context';
import { transact } from '../../platform/db/transact';
import { startAlbum, stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { pathOf, plainPhoto, pngClaiming } from '../../testing/photos';
import { makePro } from '../../testing/plans';
import { useServer } from '../../testing/use-server';

const server = useServer();

const corners = (...xy) => [0, 2, 4, 6].map((at) => ({ x: xy[at], y: xy[at + 1] }));
const WHOLE = corners(0, 0, 1, 0, 1, 1, 0, 1);

const found = (number, { seen = 1, face = 'back', outline = WHOLE } = {}) => ({
  stickerId: stickerId(number),
  confidence: 0.9,
  copies: Array.from({ length: seen }, () => ({ outline, rotation: 0, face, placement: 'loose' })),
});
const reading = (...results) => ({ results, emptySlots: [] });
const choose = (number, as, more?) => ({ stickerId: stickerId(number), as, ...more });

async function collector({ copies = {}, ...profile } = {}) {
  const person = await signUp(server, profile);
  const album = await startAlbum(person, copies);
  const start = async (more?) => (await person.ok.post('/scan', { albumId: album.id, ...more })).id;

  /** Runs the photo's flow with a recogniser that answers as told. */
  async function read(id, recognize, bytes?) {
    const caller = scopeOf({ ...server.context, userId: person.id });
    const photo = { id, bytes: bytes ?? (await plainPhoto()) };
    return readScanPhoto(caller, (work) => transact(caller, work), { recognize }, photo).catch(
      (error) => error.failure ?? Promise.reject(error),
    );
  }
  return {
    ...person,
    album,
    start,
    read,
    used: async () => (await person.ok.get('/me')).scansUsed,
    confirm: (id, choices, headers?) => person.post(`/scan/${id}/confirm`, { choices }, headers),
    photos: async () => (await person.ok.get(`/albums/${album.id}/photos`)).photos,
    async scan(results, bytes?) {
      const id = await start();
      return read(id, async () => reading(...results), bytes);
    },
  };
}

describe('the quota', () => {
  test('five scans at once on the last free one admit exactly one, and PRO has no limit', async () => {
    const ana = await collector();
    for (let scan = 0; scan < 9; scan++) await ana.start();
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => ana.post('/scan', { albumId: ana.album.id })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 402, 402, 402, 402]);
    expect(replies.find(({ status }) => status === 402).body.error).toEqual({
      code: 'plan-limit',
      limit: 'scansPerMonth',
    });
    await makePro(server, ana);
    await ana.start();
    expect(await ana.used()).toBe(11);
  });

  test('a scan with no photo within 10 minutes is refunded with no job running', async () => {
    const ana = await collector();
    const id = await ana.start();
    server.clock.advance(10 * MINUTE - 1);
    expect(await ana.used()).toBe(1);
    server.clock.advance(1);
    expect(await ana.used()).toBe(0);
    expect((await ana.put(`/scan/${id}/photo`, await plainPhoto())).status).toBe(409);
  });

  test('a photo that arrives in time holds its quota while it is read', async () => {
    const ana = await collector();
    const id = await ana.start();
    server.clock.advance(9 * MINUTE);
    const scan = await ana.read(id, async () => {
      server.clock.advance(2 * MINUTE);
      expect(await ana.used()).toBe(1);
      return reading(found('MEX 2'));
    });
    expect(scan.results).toHaveLength(1);
  });

  test.each([
    ['no match', async () => reading(), { results: [], photo: null }],
    ['a crash', () => Promise.reject(new Error('Worker crashed')), { code: 'scan-failed' }],
    ['a full queue', () => Promise.reject(new Refusal({ code: 'busy' })), { code: 'busy' }],
  ])('%s is refunded once, and that scan takes no other photo', async (_, recognize, outcome) => {
    const ana = await collector();
    await ana.scan([found('MEX 2')]);
    const id = await ana.start();
    expect(await ana.read(id, recognize)).toMatchObject(outcome);
    expect((await ana.put(`/scan/${id}/photo`, await plainPhoto('red'))).status).toBe(409);
    expect((await ana.confirm(id, [choose('MEX 3', 'owned')])).status).toBe(409);
    expect(await ana.used()).toBe(1);
  });

  test.each([
    ['truncated', async () => (await plainPhoto()).subarray(0, -12), 422],
    ['text', async () => Buffer.from('MEX 1'), 415],
    ['HEIC', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 415],
    ['a pixel bomb', () => pngClaiming(30_000, 30_000), 413],
    ['over 15 MB', async () => Buffer.alloc(15 * 1024 * 1024 + 1), 413],
  ])('a file that is %s is refused and costs no scan', async (_, bytes, status) => {
    const ana = await collector();
    expect((await ana.put(`/scan/${await ana.start()}/photo`, await bytes())).status).toBe(status);
    expect(await ana.used()).toBe(0);
  });

  test('the quota resets with the UTC month, and a refund goes to the month charged', async () => {
    const ana = await collector();
    const now = server.clock.now();
    const monthEnd = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1);
    server.clock.advance(monthEnd - MINUTE - now.getTime());
    await ana.scan([found('MEX 2')]);
    const late = await ana.start();
    server.clock.advance(MINUTE);
    expect(await ana.used()).toBe(0);
    await ana.scan([found('MEX 2')]);
    await ana.read(late, async () => reading());
    expect(await ana.used()).toBe(1);
  });

  test('the same photo sent again after a lost reply gets its results and costs nothing', async () => {
    const ana = await collector();
    const scan = await ana.read(await ana.start({ photoKey: 'k' }), async () =>
      reading(found('00')),
    );
    expect(await ana.start({ photoKey: 'k' })).toBe(scan.id);
    expect(await ana.ok.put(`/scan/${scan.id}/photo`, await plainPhoto())).toEqual(scan);
    expect(await ana.ok.get(`/albums/${ana.album.id}/scan`)).toEqual({ scan });
    expect(await ana.used()).toBe(1);
  });

  test("the phone's results keep the quota and stand alone when the server's reader fails", async () => {
    const ana = await collector();
    const [failed, completed] = [await ana.start(), await ana.start()];
    await ana.ok.put(`/scan/${failed}/reading`, reading(found('MEX 2')));
    await ana.ok.put(`/scan/${completed}/reading`, reading(found('MEX 2')));

    const busy = () => Promise.reject(new Refusal({ code: 'busy' }));
    expect((await ana.read(failed, busy)).results).toEqual([found('MEX 2')]);
    const both = await ana.read(completed, async () => reading(found('MEX 3')));
    expect(both.results).toEqual([found('MEX 3'), found('MEX 2')]);
    server.clock.advance(11 * MINUTE);
    expect(await ana.used()).toBe(2);
    await ana.confirm(failed, [choose('MEX 2', 'owned')]);
    expect(await ana.album.copies()).toEqual({ 'MEX 2': 1 });
  });
});

describe('confirming', () => {
  test('nothing changes until Confirm, which applies once and rejects what is left out', async () => {
    const ana = await collector({ copies: { 'MEX 3': 2, 'MEX 5': 4 } });
    const { id } = await ana.scan(
      ['MEX 2', 'MEX 3', 'MEX 4', 'MEX 5'].map((n) => found(n, { seen: 2 })),
    );
    expect(await ana.album.copies()).toEqual({ 'MEX 3': 2, 'MEX 5': 4 });

    const choices = [
      choose('MEX 2', 'owned'),
      choose('MEX 3', 'duplicate'),
      choose('MEX 5', 'owned'),
    ];
    const key = { 'Idempotency-Key': 'confirm' };
    const [first, again] = await Promise.all([1, 2].map(() => ana.confirm(id, choices, key)));
    expect([again.status, again.body]).toEqual([200, first.body]);
    expect((await ana.confirm(id, choices)).status).toBe(409);
    expect(await ana.album.copies()).toEqual({ 'MEX 2': 1, 'MEX 3': 4, 'MEX 5': 4 });
    expect(await ana.ok.get(`/albums/${ana.album.id}/scan`)).toEqual({ scan: null });
  });

  test('a count can be edited, a result corrected and a missed sticker added', async () => {
    const ana = await collector({ pro: true });
    const { id } = await ana.scan([found('MEX 2'), found('MEX 6', { seen: 3 })]);
    expect((await ana.confirm(id, [{ stickerId: 'liga-mx:1', as: 'owned' }])).status).toBe(400);
    await ana.confirm(id, [
      choose('MEX 2', 'duplicate', { copies: 7 }),
      choose('MEX 8', 'duplicate', { readAs: [stickerId('MEX 6')] }),
      choose('ARG 1', 'owned'),
    ]);
    expect(await ana.album.copies()).toEqual({ 'MEX 2': 7, 'MEX 8': 3, 'ARG 1': 1 });
    expect((await ana.photos()).map((photo) => photo.stickerId).sort()).toEqual(
      [stickerId('MEX 2'), stickerId('MEX 8')].sort(),
    );
  });

  test("a free user's sticker keeps its upright crop, and a back never replaces a front", async () => {
    const ana = await collector();
    const blue = { create: { width: 100, height: 100, channels: 3, background: 'blue' } };
    const blueOnRight = await sharp(blue).extend({ left: 300, background: 'red' }).png().toBuffer();
    const headToTheRight = corners(1, 0, 1, 1, 0.5, 1, 0.5, 0);
    async function keep(face, bytes?) {
      const { id } = await ana.scan([found('MEX 2', { face, outline: headToTheRight })], bytes);
      await ana.confirm(id, [choose('MEX 2', 'owned')]);
    }
    await keep('back');
    await keep('front', blueOnRight);
    await keep('back');

    expect((await ana.get(`/albums/${ana.album.id}/photos`)).status).toBe(402);
    await makePro(server, ana);
    const [{ url }] = await ana.photos();
    const crop = sharp(await ana.ok.get(pathOf(url)));
    expect(await crop.metadata()).toMatchObject({ width: 100, height: 200 });
    const pixels = await crop.raw().toBuffer();
    expect([pixels[2] > 200, pixels.at(-3) > 200]).toEqual([true, true]);
  });

  test('the newest crop is listed first', async () => {
    const ana = await collector({ pro: true });
    for (const number of ['BRA 5', 'MEX 2', 'CAN 3']) {
      await ana.confirm((await ana.scan([found(number)])).id, [choose(number, 'owned')]);
      server.clock.advance(MINUTE);
    }
    const listed = (await ana.photos()).map((photo) => photo.stickerId);
    expect(listed).toEqual(['CAN 3', 'MEX 2', 'BRA 5'].map((number) => stickerId(number)));
  });

  test("a scan, its photo and its album are nobody else's", async () => {
    const [ana, ben] = [await collector(), await collector({ pro: true })];
    const { id, photo } = await ana.scan([found('MEX 2')]);
    expect(await server.context.files.get(`scans/${ana.id}/${photo.id}.jpg`)).toBeDefined();
    const replies = [
      await ben.get(pathOf(photo.url)),
      await ben.post('/scan', { albumId: ana.album.id }),
      await ben.put(`/scan/${id}/photo`, await plainPhoto()),
      await ben.put(`/scan/${id}/reading`, reading()),
      await ben.confirm(id, []),
      await ben.get(`/albums/${ana.album.id}/scan`),
      await ben.get(`/albums/${ana.album.id}/photos`),
    ];
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(404));
  });

  test("after a week the whole photo is cleared away, and the sticker's crop stays", async () => {
    const ana = await collector({ pro: true });
    const { id, photo } = await ana.scan([found('MEX 2')]);
    await ana.confirm(id, [choose('MEX 2', 'owned')]);
    server.clock.advance(9 * DAY);
    await server.runJobs();
    expect((await ana.get(pathOf(photo.url))).status).toBe(404);
    expect((await ana.get(pathOf((await ana.photos())[0].url))).status).toBe(200);
  });
});
