import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** JSON lines on standard error. A local server keeps quiet, so that its sign-in codes stand out. */
export function createLog(settings: Settings, output: DestinationStream = process.stderr): Log {
  const level = settings.LOG_LEVEL ?? (settings.mode === 'public' ? 'info' : 'warn');
  return pino({ level, base: null }, output);
}

function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause !== undefined ? rootCause(error.cause) : error;
}

/** The SQLSTATE or system code behind an error, such as `23505` or `ENOSPC`. */
export function faultCode(error: unknown): string | undefined {
  const { code } = Object(rootCause(error)) as { code?: unknown };
  return typeof code === 'string' ? code : undefined;
}

/**
 * Logs an unexpected error by its kind alone. Messages and stacks can quote a query's parameters,
 * which are people's text, so they appear only at the debug level.
 */
export function logFault(log: Log, error: unknown, during: string): void {
  const { name, constraint } = Object(rootCause(error)) as { name?: string; constraint?: string };
  log.error({ during, fault: name, code: faultCode(error), constraint }, 'fault');
  log.debug({ during, err: error }, 'fault detail');
}
