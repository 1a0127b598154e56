import { statfsSync } from 'node:fs';
import type { MiddlewareHandler } from 'hono';
import { refuse } from '@sticker-trade/core/errors/failures';
import type { Env } from './request';

/** Room for a few of PostgreSQL's 16 MB log files. */
const RESERVE_BYTES = 64 * 1024 * 1024;

/**
 * PostgreSQL stops dead when its log cannot grow. Refusing writes a little earlier keeps the
 * embedded database up for reading, and lets it carry on by itself once there is room.
 */
export function keepDiskReserve(folder: string): MiddlewareHandler<Env> {
  return (c, next) => {
    if (c.req.method === 'GET') return next();
    const { bavail, bsize } = statfsSync(folder);
    if (bavail * bsize >= RESERVE_BYTES) return next();
    c.var.context.log.error({ folder }, 'The disk is full: writes are refused until there is room');
    return refuse({ code: 'storage-full' });
  };
}
