import { Hono } from 'hono';
import phoneApp from '@sticker-trade/core/accounts/phone-app.json' with { type: 'json' };
import { found } from '@sticker-trade/core/errors/failures';
import type { Env } from '../../platform/http/request';

/** The files by which iOS and Android learn that the phone apps may use this site's passkeys and links. */
export const phoneAppPages = new Hono<Env>()
  .get('/.well-known/apple-app-site-association', (c) => {
    const { APP_ID, APPLE_TEAM_ID } = c.var.context.settings;
    const apps = [`${found(APPLE_TEAM_ID)}.${APP_ID}`];
    const components = phoneApp.linkedPaths.map((path) => ({ '/': `${path}*` }));
    return c.json({
      applinks: { details: [{ appIDs: apps, components }] },
      webcredentials: { apps },
    });
  })
  .get('/.well-known/assetlinks.json', (c) => {
    const { APP_ID, ANDROID_CERT_SHA256 } = c.var.context.settings;
    return c.json([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: found(ANDROID_CERT_SHA256),
        },
      },
    ]);
  });
