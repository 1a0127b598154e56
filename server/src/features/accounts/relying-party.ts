import { originOf, type Call } from '../../platform/http/request';

/** The site to which passkeys belong, and the origins that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

/** An iOS app signs as the site. An Android app signs as the hash of its own certificate. */
function androidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

export function relyingParty(c: Call): RelyingParty {
  const origin = originOf(c);
  const { ANDROID_CERT_SHA256 = [] } = c.var.context.settings;
  return {
    id: new URL(origin).hostname,
    origins: [origin, ...ANDROID_CERT_SHA256.map(androidOrigin)],
  };
}
