import { ALERT_CHANNEL, alertTag } from '@sticker-trade/core/alerts/alert';
import type { ExpoPushMessage } from 'expo-server-sdk';
import ky from 'ky';
import * as v from 'valibot';
import { failedResponse, PUSH_TIMEOUT_MS, PUSH_TTL_SECONDS } from './push-service';
import type { Push, PushOutcome, PushService } from './push-service';

/** Expo takes at most this many messages in a request, and six such requests a second. */
export const EXPO_BATCH = 100;
export const EXPO_BATCHES_PER_SECOND = 6;

export interface ExpoAccount {
  url: string;
  accessToken?: string | undefined;
}

/** A ticket and a receipt have this one shape. */
const resultSchema = v.object({
  status: v.picklist(['ok', 'error']),
  id: v.optional(v.string()),
  details: v.nullish(v.object({ error: v.optional(v.string()) })),
});
const ticketsSchema = v.object({ data: v.array(resultSchema) });
const receiptsSchema = v.object({ data: v.record(v.string(), resultSchema) });
const errorsSchema = v.object({
  errors: v.tuple([v.object({ code: v.string(), details: v.optional(v.unknown()) })]),
});
const tokensByProjectSchema = v.record(v.string(), v.array(v.string()));

export function isExpoToken(token: string): boolean {
  return /^Expo(nent)?PushToken\[[^\s\]]+\]$/.test(token);
}

/** The SDK's own sender has no timeout or address, and its hidden retries would exceed our three. */
function post(account: ExpoAccount, path: string, json: unknown): Promise<Response> {
  return ky.post(`--/api/v2/push/${path}`, {
    prefixUrl: account.url,
    json,
    headers: { authorization: account.accessToken && `Bearer ${account.accessToken}` },
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    throwHttpErrors: false,
  });
}

function messageOf({ token, alert }: Push): ExpoPushMessage {
  return {
    to: token,
    title: alert.title,
    body: alert.body,
    data: alert.data,
    sound: 'default',
    priority: 'high',
    ttl: PUSH_TTL_SECONDS,
    channelId: ALERT_CHANNEL,
    // No `collapseId`: Google keeps four of them for a phone, and slows them to one in 3 minutes.
    tag: alertTag(alert.data),
  };
}

function outcomeOf(result: v.InferOutput<typeof resultSchema> | undefined): PushOutcome {
  if (result?.status === 'ok') return { status: 'sent', receiptId: result.id };
  const reason = result?.details?.error ?? 'No cause given';
  if (reason === 'DeviceNotRegistered') return { status: 'dead' };
  return { status: reason === 'MessageRateExceeded' ? 'retry' : 'refused', reason };
}

async function sendBatch(account: ExpoAccount, pushes: Push[]): Promise<PushOutcome[]> {
  try {
    const response = await post(account, 'send', pushes.map(messageOf));
    const reply: unknown = await response.json().catch(() => null);
    if (v.is(ticketsSchema, reply)) return pushes.map((_, at) => outcomeOf(reply.data[at]));

    const error = v.is(errorsSchema, reply) ? reply.errors[0] : undefined;
    if (
      error?.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' &&
      v.is(tokensByProjectSchema, error.details)
    ) {
      const [first = []] = Object.values(error.details);
      const split = await sendApart(account, pushes, new Set(first));
      if (split) return split;
    }
    return pushes.map(() => failedResponse(response, error?.code));
  } catch (error) {
    return pushes.map(() => ({ status: 'retry', reason: String(error) }));
  }
}

/** One token of another Expo project fails its whole batch, and must not cost the others their push. */
async function sendApart(
  account: ExpoAccount,
  pushes: Push[],
  project: Set<string>,
): Promise<PushOutcome[] | null> {
  const inside = pushes.filter((push) => project.has(push.token));
  const outside = pushes.filter((push) => !project.has(push.token));
  if (inside.length === 0 || outside.length === 0) return null;
  const [ours, theirs] = [await sendBatch(account, inside), await sendBatch(account, outside)];
  return pushes.flatMap((push) => (project.has(push.token) ? ours : theirs).splice(0, 1));
}

/** Sends up to `EXPO_BATCH` pushes at a time. */
export function expoPush(account: ExpoAccount): PushService {
  return { send: (pushes) => sendBatch(account, pushes) };
}

/** What Apple and Google told Expo about earlier pushes. One that is not ready yet is left out. */
export async function expoReceipts(
  account: ExpoAccount,
  ids: string[],
): Promise<Map<string, PushOutcome>> {
  const response = await post(account, 'getReceipts', { ids });
  if (!response.ok)
    throw new Error(`Expo answered a request for receipts with HTTP ${response.status}`);
  const { data } = v.parse(receiptsSchema, await response.json());
  return new Map(Object.entries(data).map(([id, receipt]) => [id, outcomeOf(receipt)]));
}
