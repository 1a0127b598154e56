import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newId } from '../platform/ids';
import type { TestServer } from './test-server';

/** Writes a file for a command to read. It goes away with the server's data. */
export function scratchFile(server: TestServer, content: string | Uint8Array): string {
  const file = join(server.context.settings.DATA_DIR, newId());
  writeFileSync(file, content);
  return file;
}
