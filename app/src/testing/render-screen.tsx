import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language, Me } from '@sticker-trade/core/accounts/profile';
import { FAILURES, Refusal } from '@sticker-trade/core/errors/failures';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { meQuery } from '@/features/accounts/use-me';
import { Providers } from '@/features/shell/providers';
import { usePreferences } from '@/platform/preferences';
import { queryClient } from '@/platform/query-client';
import { useSessionStore } from '@/platform/session';
import { hideToast } from '@/ui/toast';
import { route } from './fake-router';

export const ME: Me = {
  id: 'me',
  email: 'ana@example.com',
  displayName: 'Ana',
  zoneId: 'centro',
  zoneLabel: 'Centro, Guadalajara, Jalisco, Mexico',
  zoneLat: 20.67,
  zoneLng: -103.35,
  adult: true,
  plan: 'free',
  proUntil: null,
  ratingAvg: 0,
  ratingCount: 0,
  completedTrades: 0,
  partnerCount: 0,
  verified: false,
  alertsEnabled: true,
  mailEnabled: true,
  radiusKm: 5,
  theme: 'system',
  language: 'en',
  scansUsed: 0,
  createdAt: '2026-06-01T12:00:00.000Z',
};

export interface SeenRequest {
  /** Such as `POST /chats`. */
  route: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

/** By route: a body, a `Refusal`, another error (no answer), or a function that gives one of them. */
type Replies = Record<string, object | ((request: SeenRequest) => unknown)>;

/** Answers the app's requests, with a 404 for any other route, and returns the list of those seen. */
export function fakeServer(replies: Replies): SeenRequest[] {
  const requests: SeenRequest[] = [];
  globalThis.fetch = async (request: Request) => {
    const url = new URL(request.url);
    const text = await request.text();
    const seen = {
      route: `${request.method} ${url.pathname.replace('/api', '')}`,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: request.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
    requests.push(seen);
    const given = replies[seen.route] ?? new Refusal({ code: 'not-found' });
    const reply = typeof given === 'function' ? await given(seen) : given;
    if (reply instanceof Refusal) {
      const { status } = FAILURES[reply.failure.code];
      return new Response(JSON.stringify({ error: reply.failure }), { status });
    }
    if (reply instanceof Error) throw reply;
    return new Response(JSON.stringify(reply));
  };
  return requests;
}

interface Situation {
  replies?: Replies;
  /** Changes to the signed-in person, or null for nobody. */
  me?: Partial<Me> | null;
  params?: Record<string, string>;
  language?: Language;
  online?: boolean;
}

export function renderScreen(
  element: ReactElement,
  { replies, me = {}, params = {}, language = 'en', online = true }: Situation = {},
) {
  const person = me && { ...ME, ...me };
  const requests = fakeServer({ ...(person && { 'GET /me': person }), ...replies });
  route.params = params;
  onlineManager.setOnline(online);
  usePreferences.setState({ language, theme: 'system' });
  useSessionStore.setState({ session: person && { token: 'token', userId: person.id } });
  if (person) queryClient.setQueryData(meQuery.queryKey, person);
  render(element, { wrapper: Providers });
  return { requests };
}

// No timer may outlive a test.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => void act(notify));

afterEach(async () => {
  cleanup();
  hideToast();
  queryClient.clear();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
