import { alertPath, alertTag } from '@sticker-trade/core/alerts/alert';
import ky from 'ky';
import webPush from 'web-push';
import { faultCode } from '../../platform/log';
import { failedResponse, PUSH_TIMEOUT_MS, PUSH_TTL_SECONDS } from './push-service';
import type { Push, PushOutcome, PushService } from './push-service';

/** The push services of Chrome, Chromium, Firefox, Safari and Edge. */
export const BROWSER_PUSH_ORIGINS = [
  'https://fcm.googleapis.com',
  'https://jmt17.google.com',
  'https://updates.push.services.mozilla.com',
  'https://*.push.apple.com',
  'https://*.notify.windows.com',
];

/** The endpoint is the client's word, so the server posts only to origins that it knows. */
export function isKnownPushService(endpoint: string, origins: string[]): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { origin, username, password } = new URL(endpoint);
  const anySubdomain = origin.replace(/\/\/[^.]+\./, '//*.');
  return !username && !password && (origins.includes(origin) || origins.includes(anySubdomain));
}

export interface WebPushAccount {
  origins: string[];
  vapid: { subject: string; publicKey: string; privateKey: string };
}

async function sendOne(
  account: WebPushAccount,
  { token, keys, alert }: Push,
): Promise<PushOutcome> {
  if (!keys || !isKnownPushService(token, account.origins)) return { status: 'dead' };
  const { title, body, data } = alert;
  try {
    const request = webPush.generateRequestDetails(
      { endpoint: token, keys },
      JSON.stringify({ title, body, path: alertPath(data), tag: alertTag(data) }),
      { vapidDetails: account.vapid, TTL: PUSH_TTL_SECONDS, urgency: 'high' },
    );
    const response = await ky.post(token, {
      headers: request.headers,
      body: new Uint8Array(request.body),
      redirect: 'manual',
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      throwHttpErrors: false,
    });
    await response.body?.cancel();
    if (response.ok) return { status: 'sent' };
    return [404, 410].includes(response.status) ? { status: 'dead' } : failedResponse(response);
  } catch (error) {
    // The message of a timeout quotes the endpoint, which is the device's secret.
    return { status: 'retry', reason: faultCode(error) ?? (error as Error).name };
  }
}

export function browserPush(account: WebPushAccount): PushService {
  return { send: (pushes) => Promise.all(pushes.map((push) => sendOne(account, push))) };
}
