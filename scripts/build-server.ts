import { chmod, cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

export const BUILT_GAZETTEER = '.cache/gazetteer.json.gz';

/** Bundles the workspaces. Only the root's dependencies, native or WebAssembly, stay outside. */
export async function buildServer(): Promise<void> {
  await build({
    entryPoints: {
      main: 'server/src/main.ts',
      worker: 'server/src/features/scans/recognizer/worker.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // hono-openapi names the converters of every schema library, and loads only the one in use.
    external: [...Object.keys(manifest.dependencies), 'zod-to-json-schema', 'pg-native'],
    banner: {
      js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
    },
    logLevel: 'warning',
  });
  await chmod('dist/main.js', 0o755);
  await rm('dist/assets', { recursive: true, force: true });
  await cp('server/assets', 'dist/assets', { recursive: true });
  await cp(BUILT_GAZETTEER, 'dist/assets/gazetteer.json.gz');
}
