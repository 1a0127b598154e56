import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from './files';
import { run } from './run';
import { addServiceWorker } from './service-worker';

export const WEB_DIR = 'dist/web';

const TYPEFACE =
  'node_modules/@expo-google-fonts/saira-condensed/700Bold/SairaCondensed_700Bold.ttf';

/** Browsers take Brotli only over HTTPS and from localhost, so a gzip copy stands beside it. */
async function precompress(file: string, quality: number): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

export async function buildWeb({ quick }: { quick: boolean }): Promise<void> {
  await rm(WEB_DIR, { recursive: true, force: true });
  await run(`npx expo export --platform web --output-dir ../${WEB_DIR}`, { cwd: 'app' });
  await addServiceWorker(WEB_DIR);
  // The server's own pages cannot know the hash in the name of the app's copy.
  await copyFile(TYPEFACE, `${WEB_DIR}/headings.ttf`);
  const text = filesUnder(WEB_DIR).filter((file) => /\.(js|css|html|ttf|wasm)$/.test(file));
  await Promise.all(text.map((file) => precompress(file, quick ? 1 : 11)));
}
