import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { FAILURES, Refusal, type Failure } from '@sticker-trade/core/errors/failures';
import { faultCode, logFault } from '../log';
import type { Call } from './request';

/** PostgreSQL's disk_full, and the system's own two. */
const DISK_FULL = /^(53100|ENOSPC|EDQUOT)$/;
/** A lost or refused database connection, a deadlock or a shutdown: a retry may well succeed. */
const PASSING = /^(08...|40...|57P0.|53300|ECONN\w+|EPIPE|ETIMEDOUT)$/;

function failureOf(error: Error, c: Call): Failure {
  if (error instanceof Refusal) return error.failure;
  // An upload that a weak signal cut off is no fault of the server's.
  const cutOff = c.env.incoming.destroyed && !c.env.incoming.complete;
  if (cutOff || (error instanceof HTTPException && error.status === 400)) {
    return { code: 'invalid', issues: [{ path: '', message: error.message }] };
  }
  logFault(c.var.context.log, error, `${c.req.method} ${routePath(c)}`);
  const code = faultCode(error) ?? '';
  if (DISK_FULL.test(code)) return { code: 'storage-full' };
  return { code: PASSING.test(code) ? 'unavailable' : 'internal' };
}

/** Turns anything thrown into `{error: {code, ...}}`. A reply never holds a fault's details. */
export function failureReply(error: Error, c: Call): Response {
  const failure = failureOf(error, c);
  // The stream of a body that nobody will read stalls its connection, and fails the next request.
  c.env.incoming.removeAllListeners('data');
  if ('retryAfterSeconds' in failure) c.header('Retry-After', String(failure.retryAfterSeconds));
  return c.json({ error: failure }, FAILURES[failure.code].status);
}
