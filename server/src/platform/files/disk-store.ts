import { mkdir, opendir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { newId } from '../ids';
import { faultCode } from '../log';
import type { FileStore } from './file-store';

const DRAFT = '.part';

export function createDiskStore(root: string): FileStore {
  return {
    async put(path, bytes) {
      const file = join(root, path);
      const draft = `${file}.${newId()}${DRAFT}`;
      await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(draft, bytes, { flush: true });
        await rename(draft, file);
      } finally {
        await rm(draft, { force: true });
      }
    },
    get: (path) =>
      readFile(join(root, path)).catch((error: unknown) => {
        if (faultCode(error) === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (path) => rm(join(root, path), { force: true }),
    async *list() {
      await mkdir(root, { recursive: true, mode: 0o700 });
      for await (const entry of await opendir(root, { recursive: true })) {
        if (!entry.isFile() || entry.name.endsWith(DRAFT)) continue;
        yield relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/');
      }
    },
  };
}
