import { createHash } from 'node:crypto';
import { Refusal, refuse } from '@sticker-trade/core/errors/failures';
import { completeReading, NOTHING_READ } from '@sticker-trade/core/scan/complete-reading';
import type { Reading } from '@sticker-trade/core/scan/reading';
import type { Scan } from '@sticker-trade/core/scan/scan';
import { encodePhoto } from '../features/photos/encode-photo';
import { draftOf, recordPhotos, withFiles, type Draft } from '../features/photos/store';
import { acceptPhoto, refundScan } from '../features/scans/readings';
import type { StickerRecognizer } from '../features/scans/recognizer/recognizer';
import { catalogOfScan, lockScan, toScan, updateScan } from '../features/scans/scans';
import type { Caller, Commit } from '../platform/context';
import { transact } from '../platform/db/transact';
import { logFault } from '../platform/log';

/** Reads a scan's photo, outside any transaction. Whatever fails, a scan with no results is refunded. */
export async function readScanPhoto(
  caller: Caller,
  commit: Commit<Scan>,
  recognizer: StickerRecognizer,
  { id, bytes }: { id: string; bytes: Buffer },
): Promise<Scan> {
  const digest = createHash('sha256').update(bytes).digest('hex');
  const scan = await transact(caller, (locked) => acceptPhoto(locked, id, digest));
  if (scan.answered) return toScan(scan);
  try {
    const draft = draftOf(caller, { purpose: 'scan' }, await encodePhoto(bytes));
    // The upload may be sharper than the stored copy, and small print needs every pixel.
    const reading = await recognizer
      .recognize(bytes, await catalogOfScan(caller, scan))
      .catch((error: unknown) => {
        if (!(error instanceof Refusal)) logFault(caller.log, error, 'recognising a photo');
        if (scan.status === 'read') return NOTHING_READ;
        throw error instanceof Refusal ? error : new Refusal({ code: 'scan-failed' });
      });
    return await withFiles(caller, [draft], () =>
      commit((locked) => answer(locked, id, reading, draft)),
    );
  } catch (error) {
    await transact(caller, (locked) => refundScan(locked, id));
    throw error;
  }
}

async function answer(caller: Caller, id: string, server: Reading, draft: Draft): Promise<Scan> {
  const scan = await lockScan(caller, id);
  if (scan.answered) return toScan(scan);
  if (!scan.open) refuse({ code: 'scan-closed' });
  const reading = completeReading(scan.reading, server);
  const photo = reading.results.length > 0 ? draft.row : null;
  if (photo) await recordPhotos(caller, [draft]);
  const status = photo ? 'read' : 'refunded';
  await updateScan(caller, id, { status, reading, answered: true, mediaId: photo?.id });
  return toScan({ id, reading, photo });
}
