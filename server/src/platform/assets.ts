import { createRequire } from 'node:module';

/**
 * The path of a file in `server/assets`. The nearest package.json maps `#assets`, so the same call
 * finds the file from the source and from the bundle.
 */
export function assetPath(file: string): string {
  return createRequire(import.meta.url).resolve(`#assets/${file}`);
}
