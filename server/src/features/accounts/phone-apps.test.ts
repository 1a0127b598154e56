import { expect, test } from 'vitest';
import { readSettings } from '../../platform/settings';
import { useServer } from '../../testing/use-server';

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

test('a fingerprint of the wrong kind is refused at start, by name', () => {
  const sha1 = Array(20).fill('FB').join(':');
  expect(() => readSettings({ ANDROID_CERT_SHA256: sha1 })).toThrow(
    /ANDROID_CERT_SHA256 must be SHA-256/,
  );
});
