import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const ROUTES = new URL('../app/src/app/', import.meta.url);

/** Matches the app's own addresses, so that the API and the server's pages are never shadowed. */
async function appAddresses(): Promise<RegExp> {
  const files = [...(await readdir(ROUTES)), ...(await readdir(new URL('(tabs)/', ROUTES)))];
  const names = files.flatMap((file) => /^[a-z][a-z-]*/.exec(file) ?? []);
  return new RegExp(`^/(${[...new Set(names)].join('|')})?([/?]|$)`);
}

/**
 * Adds `sw.js` to an exported web app, which then starts with no connection. A new version waits
 * until the person accepts it or closes the app, so a running page keeps the scripts it came with.
 */
export async function addServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*.{html,js,css,ttf,wasm,webmanifest}', 'icons/{192,mark}.png'],
    // The default skips `node_modules`, under which the export keeps the typeface.
    globIgnores: ['sw.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [await appAddresses()],
    importScripts: ['api-bypass.js', 'notifications.js'],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0)
    throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}
