import { isIP } from 'node:net';

function bare(hostname: string): string {
  return hostname.replace(/^\[|\]$/g, '').toLowerCase();
}

export function isLoopbackName(hostname: string): boolean {
  const name = bare(hostname);
  if (isIP(name) !== 0) return name === '::1' || name.startsWith('127.');
  return name === 'localhost' || name.endsWith('.localhost');
}

/** A name that nobody's public DNS can point at this machine. */
export function isLanName(hostname: string): boolean {
  return isIP(bare(hostname)) !== 0 || hostname.endsWith('.local');
}
