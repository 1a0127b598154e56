import { stat } from 'node:fs/promises';
import { OperatorError } from './operator-error';

/** Refuses, before reading any of it, a file that is absent, a folder or over the limit. */
export async function checkFile(file: string, maxBytes: number): Promise<void> {
  const info = await stat(file).catch(() => undefined);
  if (!info) throw new OperatorError(`There is no file ${file}.`);
  if (info.isDirectory()) throw new OperatorError(`${file} is a folder, not a file.`);
  if (info.size > maxBytes) {
    const limit = maxBytes < 2 ** 20 ? `${maxBytes / 2 ** 10} KB` : `${maxBytes / 2 ** 20} MB`;
    throw new OperatorError(`${file} is over the limit of ${limit}.`);
  }
}

export function refuseEncoding(): never {
  throw new OperatorError(
    'The file is not UTF-8 text, so its accents would be garbled. Save it as "CSV UTF-8".',
  );
}

/** UTF-16 with no accents is valid UTF-8, but for its zeros. */
export function textOf(bytes: Uint8Array): string {
  if (bytes.includes(0)) refuseEncoding();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseEncoding();
  }
}

/** Every fault on a line of its own, under the one line that sums them up. */
export function refuseFaults(summary: string, faults: readonly string[]): never {
  throw new OperatorError([`${summary} Nothing was imported.`, ...faults].join('\n  '));
}
