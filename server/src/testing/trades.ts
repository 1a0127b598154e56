import type { ProfileChange } from '@sticker-trade/core/accounts/profile';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import { startAlbum, stickerId, type Copies, type TestAlbum } from './albums';
import type { Client } from './client';
import { signUp, type Person } from './people';
import type { TestServer } from './test-server';

export interface Trader extends Person {
  album: TestAlbum;
}

/** By sticker number, from the sender's point of view. */
export interface Terms {
  give?: string[];
  receive?: string[];
  replacesId?: string;
}

export async function signUpTrader(
  server: TestServer,
  { copies, ...profile }: ProfileChange & { pro?: boolean; copies?: Copies } = {},
): Promise<Trader> {
  const person = await signUp(server, profile);
  return { ...person, album: await startAlbum(person, copies) };
}

/** Two neighbours: Ana spares MEX 2 and two of MEX 3, and Beto, who is free, ARG 2 and ARG 3. */
export async function tradingPair(
  server: TestServer,
  { pro = false } = {},
): Promise<{ ana: Trader; beto: Trader }> {
  const ana = await signUpTrader(server, {
    displayName: 'Ana',
    pro,
    copies: { 'MEX 2': 2, 'MEX 3': 3 },
  });
  const beto = await signUpTrader(server, {
    displayName: 'Beto',
    zoneId: ana.zoneId,
    copies: { 'ARG 2': 2, 'ARG 3': 2 },
  });
  return { ana, beto };
}

export function step(
  person: Client,
  offer: { id: string },
  action: string,
  body?: object,
): ReturnType<Client['post']> {
  return person.post(`/offers/${offer.id}/${action}`, body);
}

export async function statusOf(person: Client, offer: { id: string }): Promise<string> {
  return ((await person.ok.get(`/offers/${offer.id}`)) as TradeOffer).status;
}

/** The id of a chat that `to` has not answered. */
export async function requestChat(from: Client, to: { id: string }): Promise<string> {
  return ((await from.ok.post('/chats', { userId: to.id })) as { id: string }).id;
}

/** The id of a chat in which both hold a slot, and `to` has said "Hello". */
export async function openChat(from: Client, to: Client & { id: string }): Promise<string> {
  const chatId = await requestChat(from, to);
  await to.ok.post(`/chats/${chatId}/messages`, { body: 'Hello' });
  return chatId;
}

export function offerBody({ give = [], receive = [], replacesId }: Terms): object {
  const ids = (numbers: string[]): string[] => numbers.map((number) => stickerId(number));
  return { give: ids(give), receive: ids(receive), replacesId };
}

export async function propose(from: Client, to: { id: string }, terms: Terms): Promise<TradeOffer> {
  const chatId = await requestChat(from, to);
  return (await from.ok.post(`/chats/${chatId}/offers`, offerBody(terms))) as TradeOffer;
}

/** An accepted offer. */
export async function agree(
  from: Client,
  to: Client & { id: string },
  terms: Terms,
): Promise<TradeOffer> {
  const { id } = await propose(from, to, terms);
  return (await to.ok.post(`/offers/${id}/accept`)) as TradeOffer;
}

/** A completed trade. */
export async function trade(
  from: Client,
  to: Client & { id: string },
  terms: Terms,
): Promise<TradeOffer> {
  const { id } = await agree(from, to, terms);
  await from.ok.post(`/offers/${id}/complete`);
  return (await to.ok.post(`/offers/${id}/complete`)) as TradeOffer;
}
