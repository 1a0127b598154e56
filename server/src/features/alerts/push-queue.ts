import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { PUSH_CHANNELS, type PushChannel } from '@sticker-trade/core/alerts/push-device';
import { after, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import type { Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { defineJob, enqueue, handle, type Handler } from '../../platform/jobs/outbox';
import { signIns } from '../accounts/schema';
import { isBlocked } from '../blocks/fragments';
import { webPushAccount } from './devices';
import {
  EXPO_BATCH,
  EXPO_BATCHES_PER_SECOND,
  expoPush,
  expoReceipts,
  type ExpoAccount,
} from './expo-push';
import type { PushOutcome } from './push-service';
import { isUnread, readAlerts } from './read-alerts';
import { alerts, pushDevices } from './schema';
import { browserPush } from './web-push';

const MAX_RETRIES = 3;
/** Long enough for a chat that is on screen to report the message read, which cancels its push. */
const CHAT_PUSH_DELAY_MS = 3 * SECOND;
const FIRST_RETRY_MS = 10 * SECOND;
/** Expo's advice on when to ask for receipts. */
const RECEIPTS_AFTER_MS = 15 * MINUTE;
/** Under load a receipt can take half an hour, so a missing one is asked for once more. */
const LATE_RECEIPTS_AFTER_MS = 45 * MINUTE;

interface Delivery {
  deviceId: string;
  alertId: number;
  receiptId?: string;
}

interface Batch {
  channel: PushChannel;
  retries: number;
  deliveries: Delivery[];
}

interface ReceiptBatch extends Batch {
  askedBefore?: true;
}

const SEND = defineJob<Batch>('send-pushes');
const CHECK_RECEIPTS = defineJob<ReceiptBatch>('check-push-receipts');

function expoAccount({ settings }: Scope): ExpoAccount {
  return { url: settings.EXPO_PUSH_URL, accessToken: settings.EXPO_ACCESS_TOKEN };
}

/** Queues a push to every device of the people whom these alerts should buzz. */
export async function queuePushes(scope: Scope, alertIds: number[]): Promise<void> {
  const targets = await scope.db
    .select({
      channel: pushDevices.channel,
      deviceId: pushDevices.id,
      alertId: alerts.id,
      type: alerts.type,
    })
    .from(alerts)
    .innerJoin(signIns, eq(signIns.userId, alerts.userId))
    .innerJoin(pushDevices, eq(pushDevices.signInId, signIns.id))
    .where(and(sql`${alerts.id} = any(${arrayOf('bigint', alertIds)})`, eq(alerts.buzz, true)));
  const delayMs = targets.some(({ type }) => type !== 'nearby') ? CHAT_PUSH_DELAY_MS : 0;
  for (const channel of PUSH_CHANNELS) {
    const waiting = targets
      .filter((target) => target.channel === channel)
      .map(({ deviceId, alertId }) => ({ deviceId, alertId }));
    for (let batch = 0; waiting.length > 0; batch += 1) {
      const runAt = after(
        scope.now,
        delayMs + Math.floor(batch / EXPO_BATCHES_PER_SECOND) * SECOND,
      );
      await enqueue(
        scope,
        SEND,
        { channel, retries: 0, deliveries: waiting.splice(0, EXPO_BATCH) },
        { runAt },
      );
    }
  }
}

/** Acts on what a provider said: forgets dead devices, retries what may pass, and logs the rest. */
async function settle(
  scope: Scope,
  batch: Batch,
  outcomes: (PushOutcome | undefined)[],
): Promise<void> {
  const { channel, retries } = batch;
  const [dead, again, unconfirmed]: [string[], Delivery[], Delivery[]] = [[], [], []];
  const reasons = new Set<string>();
  let waitMs = FIRST_RETRY_MS * 3 ** retries;
  for (const [at, { deviceId, alertId }] of batch.deliveries.entries()) {
    const outcome = outcomes[at];
    if (outcome?.status === 'dead') dead.push(deviceId);
    if (outcome?.status === 'sent' && outcome.receiptId) {
      unconfirmed.push({ deviceId, alertId, receiptId: outcome.receiptId });
    }
    if (outcome && 'reason' in outcome) reasons.add(outcome.reason);
    if (outcome?.status === 'retry' && retries < MAX_RETRIES) {
      again.push({ deviceId, alertId });
      waitMs = Math.max(waitMs, outcome.afterMs ?? 0);
    }
  }
  if (reasons.size > 0) {
    scope.log.warn(
      { channel, retries, reasons: [...reasons], retrying: again.length },
      'push failed',
    );
  }
  if (dead.length > 0) await scope.db.delete(pushDevices).where(inArray(pushDevices.id, dead));
  if (again.length > 0) {
    const runAt = after(scope.now, waitMs);
    await enqueue(scope, SEND, { channel, retries: retries + 1, deliveries: again }, { runAt });
  }
  if (unconfirmed.length > 0) {
    const runAt = after(scope.now, RECEIPTS_AFTER_MS);
    await enqueue(scope, CHECK_RECEIPTS, { channel, retries, deliveries: unconfirmed }, { runAt });
  }
}

/** Looks everything up again, so that a sign-out, a read or a block meanwhile stops the push. */
async function sendBatch(scope: Scope, batch: Batch): Promise<void> {
  const alertIds = batch.deliveries.map(({ alertId }) => alertId);
  const unread = await readAlerts(
    scope,
    and(inArray(alerts.id, alertIds), isUnread, not(isBlocked(alerts.userId, alerts.fromUserId))),
    alertIds.length,
  );
  const devices = await scope.db
    .select({ device: pushDevices, alertId: alerts.id })
    .from(pushDevices)
    .innerJoin(signIns, eq(signIns.id, pushDevices.signInId))
    .innerJoin(alerts, and(eq(alerts.userId, signIns.userId), inArray(alerts.id, alertIds)))
    .where(
      inArray(
        pushDevices.id,
        batch.deliveries.map(({ deviceId }) => deviceId),
      ),
    );
  const pushes = devices.flatMap(({ device: { id: deviceId, token, keys }, alertId }) => {
    const alert = unread.find(({ id }) => id === alertId);
    return alert ? [{ deviceId, alertId, token, keys, alert }] : [];
  });
  if (pushes.length === 0) return;
  const service =
    batch.channel === 'expo'
      ? expoPush(expoAccount(scope))
      : browserPush(await webPushAccount(scope));
  await settle(scope, { ...batch, deliveries: pushes }, await service.send(pushes));
}

async function checkReceipts(scope: Scope, { askedBefore, ...batch }: ReceiptBatch): Promise<void> {
  const ids = batch.deliveries.map(({ receiptId = '' }) => receiptId);
  const receipts = await expoReceipts(expoAccount(scope), ids);
  await settle(
    scope,
    batch,
    ids.map((id) => receipts.get(id)),
  );
  const deliveries = batch.deliveries.filter(({ receiptId = '' }) => !receipts.has(receiptId));
  if (deliveries.length === 0 || askedBefore) return;
  const runAt = after(scope.now, LATE_RECEIPTS_AFTER_MS);
  await enqueue(scope, CHECK_RECEIPTS, { ...batch, deliveries, askedBefore: true }, { runAt });
}

export const pushHandlers: Handler[] = [
  handle(SEND, sendBatch, { retries: 0 }),
  handle(CHECK_RECEIPTS, checkReceipts, { retries: MAX_RETRIES }),
];
