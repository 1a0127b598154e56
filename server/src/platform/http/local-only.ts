import type { MiddlewareHandler } from 'hono';
import { refuse } from '@sticker-trade/core/errors/failures';
import { isLanName, isLoopbackName } from './addresses';
import type { Env } from './request';

const FORWARDING = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;

/**
 * A local server prints sign-in codes and gives PRO away, so it answers this machine alone: not a
 * proxy or tunnel in front of it, another site's page, or a name that was pointed at it.
 */
export function localOnly(lan: boolean): MiddlewareHandler<Env> {
  return (c, next) => {
    const { hostname } = new URL(c.req.url);
    const origin = c.req.header('Origin');
    const from = origin !== undefined && URL.canParse(origin) ? new URL(origin).hostname : '';
    const allowed =
      (isLoopbackName(hostname) || (lan && isLanName(hostname))) &&
      (origin === undefined || isLoopbackName(from) || from === hostname) &&
      !Object.keys(c.req.header()).some((name) => FORWARDING.test(name));
    if (allowed) return next();
    return refuse({
      code: 'local-only',
      message: 'This server answers only its own machine. Set PUBLIC_URL to serve others.',
    });
  };
}
