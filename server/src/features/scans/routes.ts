import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { FAILURES } from '@sticker-trade/core/errors/failures';
import {
  confirmationSchema,
  confirmedScanSchema,
  deviceReadingSchema,
  newScanSchema,
  scanSchema,
  startedScanSchema,
  stickerPhotosSchema,
  unconfirmedScanSchema,
  type ConfirmedScan,
  type Scan,
} from '@sticker-trade/core/scan/scan';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { confirmScan } from '../../flows/confirm-scan';
import { readScanPhoto } from '../../flows/read-scan-photo';
import { transact } from '../../platform/db/transact';
import { callerOf, type Env } from '../../platform/http/request';
import { body, param, route } from '../../platform/http/route';
import { write, writeAfter } from '../../platform/http/write';
import { refundScan, reportReading } from './readings';
import type { StickerRecognizer } from './recognizer/recognizer';
import { startScan, unconfirmedScan } from './scans';
import { listStickerPhotos } from './sticker-photos';

const access = 'signed-in';

/** An oversized body is refused before the handler runs, and must cost no scan either. */
const refundOversized: MiddlewareHandler<Env, '/scan/:id/photo'> = async (c, next) => {
  await next();
  if (c.res.status !== FAILURES['too-large'].status) return;
  await transact(callerOf(c), (caller) => refundScan(caller, c.req.param('id')));
};

export function scanRoutes(recognizer: StickerRecognizer) {
  return new Hono<Env>()
    .post(
      '/scan',
      route({ summary: 'Start a scan, taking the quota', access, reply: startedScanSchema }),
      body(newScanSchema),
      async (c) => c.json(await write(c, (caller) => startScan(caller, c.req.valid('json')))),
    )
    .put(
      '/scan/:id/reading',
      route({ summary: "Report what the phone's own reader found", access, reply: scanSchema }),
      param(idParamSchema),
      body(deviceReadingSchema),
      async (c) => {
        const { id } = c.req.valid('param');
        return c.json(await write(c, (caller) => reportReading(caller, id, c.req.valid('json'))));
      },
    )
    .put(
      '/scan/:id/photo',
      refundOversized,
      route({ summary: "Read a scan's photo", access, reply: scanSchema, image: true }),
      param(idParamSchema),
      async (c) => {
        const photo = {
          id: c.req.valid('param').id,
          bytes: Buffer.from(await c.req.arrayBuffer()),
        };
        return c.json(
          await writeAfter<Scan>(c, (caller, commit) =>
            readScanPhoto(caller, commit, recognizer, photo),
          ),
        );
      },
    )
    .post(
      '/scan/:id/confirm',
      route({ summary: 'Keep the chosen results, once', access, reply: confirmedScanSchema }),
      param(idParamSchema),
      body(confirmationSchema),
      async (c) =>
        c.json(
          await writeAfter<ConfirmedScan>(c, (caller, commit) =>
            confirmScan(caller, commit, c.req.valid('param').id, c.req.valid('json').choices),
          ),
        ),
    )
    .get(
      '/albums/:id/scan',
      route({ summary: 'The scan that awaits Confirm', access, reply: unconfirmedScanSchema }),
      param(idParamSchema),
      async (c) => c.json({ scan: await unconfirmedScan(callerOf(c), c.req.valid('param').id) }),
    )
    .get(
      '/albums/:id/photos',
      route({ summary: "The Virtual Album's photos", access, reply: stickerPhotosSchema }),
      param(idParamSchema),
      compress(),
      async (c) => c.json(await listStickerPhotos(callerOf(c), c.req.valid('param').id)),
    );
}

export type ScanRoutes = ReturnType<typeof scanRoutes>;
