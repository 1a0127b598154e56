import { Refusal, type Failure, type FailureCode } from '@sticker-trade/core/errors/failures';
import { SECOND } from '@sticker-trade/core/limits/durations';
import { onlineManager } from '@tanstack/react-query';
import type { Hono } from 'hono';
import { hc } from 'hono/client';
import ky, { HTTPError, type Options } from 'ky';
import { SERVER_ADDRESS } from './server-address';
import { noteServerTime } from './server-clock';
import { currentSession, endSession } from './session';
import { keyFor, noteUnanswered } from './write-keys';

export const API_ADDRESS = `${SERVER_ADDRESS}/api`;

/** No answer came from our server, so a write may or may not have happened. */
export class NetworkFailure extends Error {
  override readonly name = 'NetworkFailure';
}

/** The failure, when the error is a refusal with this code. */
export function refusalOf<Code extends FailureCode>(
  error: unknown,
  code: Code,
): Failure<Code> | undefined {
  return error instanceof Refusal && error.failure.code === code
    ? (error.failure as Failure<Code>)
    : undefined;
}

/**
 * Resolves only with the whole of a text reply, so that the timeout and the retries cover its body.
 * Reading a body that stalls never ends, nor on Android does reading one that was cut.
 */
async function fetchWhole(...request: Parameters<typeof fetch>): Promise<Response> {
  const response = await fetch(...request);
  const { status, headers } = response;
  if (!/json|text/.test(headers.get('Content-Type') ?? '')) return response;
  return new Response((await response.text()) || null, { status, headers });
}

const transport = ky.create({
  fetch: fetchWhole,
  timeout: 15 * SECOND,
  retry: {
    limit: 2,
    // Every write carries an idempotency key, which makes it as safe to repeat as a read.
    methods: ['get', 'post', 'put', 'patch', 'delete'],
    statusCodes: [502, 504],
    shouldRetry: () => (onlineManager.isOnline() ? undefined : false),
  },
});

/** A proxy or a captive portal answers too, but not with our failure body. */
async function failureIn(response: Response): Promise<Failure | undefined> {
  const body = (await response.json().catch(() => null)) as { error?: Failure } | null;
  return body?.error?.code ? body.error : undefined;
}

/**
 * Sends one request as the signed-in person, and resolves only to a successful reply.
 * It throws a `Refusal` when the server said no, and a `NetworkFailure` when it said nothing.
 */
export async function send(url: string, options: Options = {}): Promise<Response> {
  const session = currentSession();
  const headers = new Headers(options.headers as HeadersInit | undefined);
  if (session) headers.set('Authorization', `Bearer ${session.token}`);
  const method = (options.method ?? 'GET').toUpperCase();
  const write =
    method !== 'GET' &&
    !headers.has('Idempotency-Key') &&
    JSON.stringify([session?.token, method, url, options.body ?? options.json]);
  const key = write && keyFor(write);
  if (key) headers.set('Idempotency-Key', key);
  const unanswered = (message: string, cause?: unknown): NetworkFailure => {
    if (write && key) noteUnanswered(write, key);
    return new NetworkFailure(message, { cause });
  };
  const checkSignIn = (): void => {
    if (currentSession() !== session) throw new NetworkFailure('The sign-in has changed');
  };
  const hooks = { beforeRetry: [checkSignIn] };

  const response = await transport(url, { ...options, headers, hooks }).catch((cause: unknown) => {
    if (cause instanceof HTTPError) return cause.response;
    throw options.signal?.aborted ? cause : unanswered('No answer', cause);
  });
  checkSignIn();

  const serverTime = Number(response.headers.get('X-Server-Time'));
  if (serverTime > 0) noteServerTime(serverTime);
  if (response.ok) return response;

  const failure = await failureIn(response);
  if (!failure) throw unanswered(`Status ${response.status}`);
  if (response.status === 401) {
    await endSession({ byChoice: false, suspended: 'suspended' in failure });
  }
  throw new Refusal(failure);
}

/** The typed client of one feature's routes. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- the bound that `hc` declares
export function apiClient<Routes extends Hono<any, any, any>>(): ReturnType<typeof hc<Routes>> {
  return hc<Routes>(API_ADDRESS, { fetch: send as typeof fetch });
}

/** The body of a typed client's reply. */
export async function json<Body>(reply: Promise<{ json: () => Promise<Body> }>): Promise<Body> {
  return (await reply).json().catch((cause: unknown) => {
    throw new NetworkFailure('The reply was cut short', { cause });
  });
}
