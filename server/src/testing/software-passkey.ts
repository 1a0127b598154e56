import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type {
  PasskeyAssertion,
  PasskeyAttestation,
} from '@sticker-trade/core/accounts/passkey-credentials';

const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

type Cbor = Parameters<typeof isoCBOR.encode>[0];

export interface Authenticator {
  register: (challenge: string) => PasskeyAttestation;
  signIn: (challenge: string) => PasskeyAssertion;
}

const encode = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64url');
const sha256 = (bytes: Uint8Array | string): Buffer => createHash('sha256').update(bytes).digest();
const cborMap = (...entries: [string | number, Cbor][]): Uint8Array =>
  isoCBOR.encode(new Map(entries));

/** One P-256 passkey for the site at this origin, in software. */
export function createAuthenticator(origin: string): Authenticator {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const point = new Uint8Array(publicKey.export({ format: 'der', type: 'spki' }).subarray(-64));
  const key = cborMap([1, 2], [3, -7], [-1, 1], [-2, point.slice(0, 32)], [-3, point.slice(32)]);
  const id = randomBytes(16);
  const credential = { id: encode(id), rawId: encode(id), type: 'public-key' } as const;
  const header = (flags: number): Buffer =>
    Buffer.concat([sha256(new URL(origin).hostname), Buffer.from([flags, 0, 0, 0, 0])]);
  const clientData = (type: string, challenge: string): Buffer =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  return {
    register(challenge) {
      const attested = [Buffer.alloc(16), Buffer.from([0, id.length]), id, key];
      const data = Buffer.concat([header(PRESENT_AND_VERIFIED | HAS_CREDENTIAL), ...attested]);
      const attestationObject = encode(
        cborMap(['fmt', 'none'], ['attStmt', new Map()], ['authData', new Uint8Array(data)]),
      );
      const clientDataJSON = encode(clientData('webauthn.create', challenge));
      return { ...credential, response: { clientDataJSON, attestationObject } };
    },
    signIn(challenge) {
      const [data, client] = [header(PRESENT_AND_VERIFIED), clientData('webauthn.get', challenge)];
      const signature = encode(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey));
      const response = {
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature,
      };
      return { ...credential, response };
    },
  };
}
