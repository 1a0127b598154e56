import Bowser from 'bowser';
import type { Call } from '../../platform/http/request';

/** The phone apps' requests name only their platform's HTTP library. */
const NATIVE = [
  [/okhttp/i, 'Android'],
  [/CFNetwork/, 'iOS'],
] as const;

/** Enough to tell one's own devices apart, such as "Chrome, Android". Empty when unknown. */
export function deviceName(c: Call): string {
  const agent = c.req.header('User-Agent')?.slice(0, 300);
  if (!agent) return '';
  const native = NATIVE.find(([pattern]) => pattern.test(agent));
  if (native) return native[1];
  const { browser, os } = Bowser.parse(agent);
  return [browser.name, os.name].filter(Boolean).join(', ');
}
