import { originOf, type Call } from '../../platform/http/request';

/** The site to which passkeys belong, and the origins that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

export function relyingParty(c: Call): RelyingParty {
  const origin = originOf(c);
  return { id: new URL(origin).hostname, origins: [origin] };
}
