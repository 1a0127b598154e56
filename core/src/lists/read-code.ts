import type { CatalogIndex } from './catalog-index';
import { readFiguritasQr, readMoovtechBackup } from './other-apps';
import { readOwnQr } from './own-qr';
import type { Findings } from './reading';

const QR_CODE = /(?:;?\s?⋋\s?[~^]|\bST1:[\w-]+:)[A-Za-z\d+/=;\s]*/;
/** It goes on over lines that hold nothing else. No position has four digits, as a phone number has. */
const BACKUP = /\bSA26\s*\|[\d|,: -]*(?:[\r\n]\s*(?!.*\d{4})[\d|,:-]+ *$)*/im;
/** The most words of a farewell that are told from the code above them. */
const LONGEST_FAREWELL = 20;

/** Reads a QR code's text or a backup, which may be wrapped, between a greeting and a farewell. */
export function readCode(text: string, index: CatalogIndex): Findings | undefined {
  const backup = BACKUP.exec(text)?.[0];
  if (backup) return readMoovtechBackup(backup.replace(/\s/g, ''), index);

  // Words look like base64, so only unpacking can tell where the code ends.
  const pieces = QR_CODE.exec(text)?.[0].trim().split(/\s+/) ?? [];
  const read = (length: number): Findings | undefined => {
    const code = pieces.slice(0, length).join('');
    return readOwnQr(code, index.catalog) ?? readFiguritasQr(code, index);
  };
  const lengths = [...pieces.keys()].slice(-LONGEST_FAREWELL).map((at) => at + 1);
  for (const length of [1, ...lengths]) {
    const findings = read(length);
    const reason = findings?.unread[0]?.reason;
    if (findings && reason !== 'damaged' && reason !== 'receipt') return findings;
  }
  return read(pieces.length);
}
