import type { HttpBindings } from '@hono/node-server';
import type { Context as HonoContext } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { refuse } from '@sticker-trade/core/errors/failures';
import { scopeOf, type Caller, type Context } from '../context';

/** Whom a valid token names. */
export interface Identity {
  userId: string;
  signInId: string;
  adult: boolean;
  hasProfile: boolean;
}

export interface Env {
  Bindings: HttpBindings;
  Variables: {
    context: Context;
    identity: Identity | undefined;
    /** The token is of someone whose sign-ins a suspension ended. */
    suspended: true | undefined;
  };
}

export type Call = HonoContext<Env>;

export function identityOf(c: Call): Identity {
  return c.var.identity ?? refuse({ code: 'unauthenticated', suspended: c.var.suspended });
}

/** The signed-in person, for reads and for slow work that must not hold a transaction. */
export function callerOf(c: Call): Caller {
  const { userId, signInId } = identityOf(c);
  return scopeOf({ ...c.var.context, userId, signInId });
}

/** Some proxies forward the client's port too, which changes with every connection. */
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/**
 * Whom a limit by address counts: an IPv4 address, or an IPv6 /64, within which a device picks any
 * address it likes. Forwarding headers count only as far as they came through our proxies.
 */
export function clientAddress(c: Call): string {
  const forwarded = proxyAddress(c.env.incoming, c.var.context.settings.TRUSTED_PROXIES);
  const [, v6, v4] = WITH_PORT.exec(forwarded) ?? [];
  const bare = v6 ?? v4 ?? forwarded;
  if (!ipaddr.isValid(bare)) return 'unknown';
  return ipaddr.process(bare).toByteArray().slice(0, 8).join('.');
}

/** The address at which the client sees this server. */
export function originOf(c: Call): string {
  return c.var.context.settings.PUBLIC_URL ?? new URL(c.req.url).origin;
}
