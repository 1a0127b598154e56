import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { stickerId } from '../../testing/albums';
import { signIn, signUp } from '../../testing/people';
import { setScene, TYPED } from '../../testing/scene';
import { undone } from '../../testing/undone';
import { useServer } from '../../testing/use-server';
import { messages } from '../chats/schema';

const server = useServer();

async function exportOf(person) {
  const files = unzipSync(await person.ok.get('/me/export'));
  const names = Object.keys(files);
  const text = names
    .filter((name) => name.endsWith('.json'))
    .map((name) => strFromU8(files[name]))
    .join();
  return { files, names, text, json: (name) => JSON.parse(strFromU8(files[name])) };
}

describe('an export', () => {
  let owner, partner, stranger, ids;
  beforeAll(async () => {
    ({ owner, partner, stranger, ids } = await setScene(server));
    const note = TYPED.reportNote;
    await stranger.ok.post('/reports', { kind: 'collector', id: owner.id, reason: 'scam', note });
    await stranger.ok.post('/blocks', { userId: owner.id });
  });

  test("holds the person's account, albums, chats, trades, listings, ratings and photos", async () => {
    const { files, names, text, json } = await exportOf(owner);
    expect(json('account.json')).toMatchObject({
      email: owner.email,
      displayName: TYPED.ownerName,
      zone: { id: owner.zoneId },
      reputation: { completedTrades: 2 },
      devices: [{ push: 'expo' }],
      passkeys: [{ device: 'Android' }],
      proPeriods: [{ source: 'operator' }],
    });
    const [{ stickers }] = json('albums.json');
    expect(Object.fromEntries(stickers.map(({ number, copies }) => [number, copies]))).toEqual(
      await owner.album.copies(),
    );
    expect(json('chats.json')).toMatchObject([{ id: ids.chat, partnerName: TYPED.partnerName }]);
    expect(json(`chats/${ids.chat}/messages.json`).slice(1, 3)).toMatchObject([
      { mine: true, body: TYPED.ownerMessage, photo: `photos/${ids.chatPhoto}.jpg` },
      { mine: false, body: TYPED.partnerMessage, photo: null },
    ]);
    expect(json(`chats/${ids.chat}/offers.json`).at(-1)).toMatchObject({
      status: 'proposed',
      give: [],
      receive: [{ stickerId: stickerId('MEX 6'), number: 'MEX 6' }],
    });
    expect(json('listings.json')).toMatchObject([{ priceText: TYPED.price, onSale: true }]);
    expect(json('ratings.json')).toMatchObject({
      given: [{ comment: TYPED.ownerComment }],
      received: [{ comment: TYPED.partnerComment }],
    });
    expect(names).toEqual(expect.arrayContaining(text.match(/photos\/\w+\.jpg/g)));
    for (const id of [ids.scanPhoto, ids.listingPhoto, ids.chatPhoto, ids.unusedPhoto]) {
      expect(Buffer.from(files[`photos/${id}.jpg`])).toEqual(await owner.ok.get(`/media/${id}`));
    }
  });

  test("holds no credential, nobody else's private data, and no word of who reported or blocked", async () => {
    const { names, text } = await exportOf(owner);
    const others = [partner.email, partner.zoneId, ids.partnerPhoto, stranger.id, TYPED.reportNote];
    const secrets = [...others, ids.device, ids.passkey, ids.shareToken];
    expect(secrets.filter((secret) => (names.join() + text).includes(secret))).toEqual([]);
    expect((await exportOf(stranger)).json('account.json')).toMatchObject({
      blocks: [{ blockedId: owner.id }],
      reports: [{ note: TYPED.reportNote }],
    });
  });

  test('shows nothing that a block hides', () =>
    undone(server, async () => {
      await partner.ok.post('/blocks', { userId: owner.id });
      const { text } = await exportOf(owner);
      const hidden = [TYPED.partnerName, TYPED.partnerMessage, TYPED.partnerComment];
      expect(hidden.filter((typed) => text.includes(typed))).toEqual([]);
      expect(text).toContain(TYPED.ownerMessage);
    }));

  test('holds every message of a long chat, in order', () =>
    undone(server, async () => {
      const sent = {
        chatId: ids.chat,
        senderId: owner.id,
        type: 'text',
        sentAt: server.clock.now(),
      };
      const seqs = Array.from({ length: 2100 }, (_, n) => 100 + n);
      await server.context.db
        .insert(messages)
        .values(seqs.map((seq) => ({ ...sent, id: `m${seq}`, seq })));
      const all = (await exportOf(owner)).json(`chats/${ids.chat}/messages.json`);
      expect(all.map(({ seq }) => seq).filter((seq) => seq >= 100)).toEqual(seqs);
    }));

  test('needs no plan, profile or age declaration', async () => {
    const { json } = await exportOf(await signIn(server, 'new@example.test'));
    expect(json('account.json')).toMatchObject({ email: 'new@example.test', zone: null });
  });

  test('that fails halfway is cut off, so that it cannot pass for a whole one', async () => {
    const broken = vi.spyOn(server.context.files, 'get').mockRejectedValue(new Error('disk fault'));
    await expect(partner.get('/me/export')).rejects.toThrow('terminated');
    broken.mockRestore();
    expect(server.logs.join()).toContain('"during":"GET /api/me/export"');
  });
});

describe('the deletion page', () => {
  async function submit(fields, lang = 'en') {
    const reply = await fetch(`${server.url}/delete-account?lang=${lang}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    return { status: reply.status, text: await reply.text() };
  }
  const withCode = (email) => submit({ email, code: server.mailbox.codeFor(email) });

  test('deletes with the mailed code, however the address was typed, and with no other', async () => {
    const ana = await signUp(server);
    await submit({ email: ` ${ana.email.toUpperCase()} ` }, 'es');
    expect(server.mailbox.to(ana.email)[0].subject).toContain('eliminar tu cuenta');
    expect((await submit({ email: ana.email, code: '' })).status).toBe(400);
    await ana.ok.get('/me');
    expect((await withCode(ana.email)).text).toContain('Your account is deleted');
    expect((await ana.get('/me')).status).toBe(401);
  });

  test('takes no sign-in code, and its own code signs nobody in', async () => {
    const { email } = await signUp(server);
    await server.guest.ok.post('/auth/email/start', { email });
    expect((await withCode(email)).status).toBe(400);
    await submit({ email });
    const code = server.mailbox.codeFor(email);
    expect((await server.guest.post('/auth/email/verify', { email, code })).status).toBe(400);
  });

  test('allows five guesses and five mails', async () => {
    const { email } = await signUp(server);
    for (let mail = 0; mail < 5; mail++) await submit({ email });
    expect(await submit({ email })).toMatchObject({
      status: 429,
      text: expect.stringContaining('60 min'),
    });
    const code = server.mailbox.codeFor(email) === '000000' ? '111111' : '000000';
    for (let guess = 0; guess < 5; guess++) await submit({ email, code });
    expect((await withCode(email)).status).toBe(400);
  });

  test('tells only the holder of the mailbox whether it has an account', async () => {
    const emails = [(await signUp(server)).email, 'nobody@example.test'];
    const [known, unknown] = await Promise.all(
      emails.map(async (email) => (await submit({ email })).text.replaceAll(email, '')),
    );
    expect(unknown).toBe(known);
    expect((await withCode(emails[1])).text).toContain('No account has that email');
  });

  test('shows what was typed as text', async () => {
    const { status, text } = await submit({ email: '"><script>alert(1)</script>' });
    expect(status).toBe(400);
    expect(text).toContain('&quot;&gt;&lt;script&gt;');
  });
});
