import { expect, test } from 'vitest';
import { BROWSER_PUSH_ORIGINS, isKnownPushService } from './web-push';

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/abc', true],
  ['https://web.push.apple.com/abc', true],
  ['https://wns2-by3p.notify.windows.com/w/?token=abc', true],
  ['http://fcm.googleapis.com/fcm/send/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://fcm.googleapis.com.example.test/abc', false],
  ['https://fcm.googleapis.com@example.test/abc', false],
  ['https://example.test/web.push.apple.com', false],
  ['https://notpush.apple.com/abc', false],
  ['not an address', false],
])('whether %s is a browser’s push service is %s', (endpoint, known) => {
  expect(isKnownPushService(endpoint, BROWSER_PUSH_ORIGINS)).toBe(known);
});
