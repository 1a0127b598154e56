import { createHash, generateKeyPairSync, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { expect, test } from 'vitest';
import { readSettings } from '../../platform/settings';
import { signUp } from '../../testing/people';
import { useServer } from '../../testing/use-server';
import { passkeys } from './schema';

const FINGERPRINT = Array(32).fill('FB').join(':');

const server = useServer({
  env: {
    APP_ID: 'mx.example.stickers',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: ` ${FINGERPRINT.toLowerCase()} `,
  },
});

async function wellKnown(name) {
  const response = await fetch(`${server.url}/.well-known/${name}`);
  expect(response.headers.get('Content-Type')).toContain('application/json');
  return response.json();
}

test('iOS is told that the app may use passkeys and open share links', async () => {
  const { applinks, webcredentials } = await wellKnown('apple-app-site-association');
  expect(webcredentials.apps).toEqual(['ABCDE12345.mx.example.stickers']);
  expect(applinks.details[0].components).toContainEqual({ '/': '/s/*' });
});

test('Android is told the same, by package and certificate', async () => {
  const [{ relation, target }] = await wellKnown('assetlinks.json');
  expect(relation).toContain('delegate_permission/common.get_login_creds');
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'mx.example.stickers',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('a passkey signs in from the Android app that has our certificate, and from no other', async () => {
  const { id: userId } = await signUp(server);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x, y } = publicKey.export({ format: 'jwk' });
  const point = [x, y].map((part) => new Uint8Array(Buffer.from(part, 'base64url')));
  const cose = isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, point[0]],
      [-3, point[1]],
    ]),
  );
  const encode = (bytes) => Buffer.from(bytes).toString('base64url');
  const sha256 = (bytes) => createHash('sha256').update(bytes).digest();
  const id = encode('a phone');
  await server.context.db.insert(passkeys).values({
    id,
    userId,
    credentialId: id,
    counter: 0,
    publicKey: encode(cose),
    device: 'Android',
    createdAt: server.clock.now(),
  });

  async function signInFrom(origin) {
    const { challenge, rpId } = await server.guest.ok.post('/auth/passkey/options');
    const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
    // The flags say "present and verified", and the counter stays 0.
    const authenticatorData = Buffer.concat([sha256(rpId), Buffer.from([5, 0, 0, 0, 0])]);
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, sha256(clientData)]),
      privateKey,
    );
    const response = {
      clientDataJSON: encode(clientData),
      authenticatorData: encode(authenticatorData),
      signature: encode(signature),
    };
    return (
      await server.guest.post('/auth/passkey/verify', {
        id,
        rawId: id,
        type: 'public-key',
        response,
      })
    ).body;
  }

  expect(await signInFrom(`android:apk-key-hash:${'-_v7'.repeat(10)}-_s`)).toMatchObject({
    userId,
  });
  expect(await signInFrom(`android:apk-key-hash:${'A'.repeat(43)}`)).toEqual({
    error: { code: 'passkey-refused' },
  });
});

test('a fingerprint of the wrong kind is refused at start, by name', () => {
  const sha1 = Array(20).fill('FB').join(':');
  expect(() => readSettings({ ANDROID_CERT_SHA256: sha1 })).toThrow(
    /ANDROID_CERT_SHA256 must be SHA-256/,
  );
});
