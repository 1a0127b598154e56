import { expect, test } from './support/test';

test('the web app is served compressed, at any of its addresses, under a content policy', async ({
  server,
  request,
}) => {
  const page = await request.get(`${server.url}/chats/some-chat`, {
    headers: { 'Accept-Encoding': 'br' },
  });
  expect(page.headers()).toMatchObject({ 'cache-control': 'no-cache', 'content-encoding': 'br' });
  expect(page.headers()['content-security-policy']).toContain("default-src 'self'");

  const [, script] = /src="(\/_expo[^"]+)"/.exec(await page.text());
  expect((await request.get(server.url + script)).headers()['cache-control']).toContain(
    'immutable',
  );
  expect((await request.get(`${server.url}/_expo/static/js/web/gone.js`)).status()).toBe(404);
});
