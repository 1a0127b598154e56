import { refuse } from '@sticker-trade/core/errors/failures';
import { after } from '@sticker-trade/core/limits/durations';
import type { Reading } from '@sticker-trade/core/scan/reading';
import { SCAN_WAIT_MS, type Scan } from '@sticker-trade/core/scan/scan';
import type { Caller } from '../../platform/context';
import { spendRate } from '../../platform/rates';
import {
  catalogOfScan,
  lockScan,
  requireStickers,
  toScan,
  updateScan,
  type StoredScan,
} from './scans';

/** Keeps what the phone's reader found. From then on the scan stands, whatever the server reads. */
export async function reportReading(caller: Caller, id: string, reading: Reading): Promise<Scan> {
  const scan = await lockScan(caller, id);
  if (!scan.open) refuse({ code: 'scan-closed' });
  const named = [...reading.results.map(({ stickerId }) => stickerId), ...reading.emptySlots];
  requireStickers(await catalogOfScan(caller, scan), named);
  if (scan.status === 'read' || reading.results.length === 0) return toScan(scan);
  await updateScan(caller, id, { status: 'read', reading });
  return toScan({ ...scan, reading });
}

/** Ties the scan to one photo, and holds its quota while that is read. The same photo may come again. */
export async function acceptPhoto(
  caller: Caller,
  id: string,
  photoDigest: string,
): Promise<StoredScan> {
  const scan = await lockScan(caller, id);
  const again = scan.photoDigest === photoDigest;
  if (again && scan.answered) return scan;
  if (!scan.open || (scan.photoDigest !== null && !again)) refuse({ code: 'scan-closed' });
  if (again) await spendRate(caller, 'uploads', caller.userId);
  await updateScan(caller, id, { photoDigest, expiresAt: after(caller.now, SCAN_WAIT_MS) });
  return scan;
}

/** Gives the quota back, unless the scan has given results. */
export async function refundScan(caller: Caller, id: string): Promise<void> {
  const { status } = await lockScan(caller, id);
  if (status === 'waiting') await updateScan(caller, id, { status: 'refunded' });
}
