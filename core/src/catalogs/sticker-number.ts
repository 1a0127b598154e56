/**
 * The form in which sticker numbers compare: without case, spaces, hyphens or leading zeros.
 * `MEX 1` and `mex-01` give `MEX1`, and `00` stays `00`.
 */
export function numberKey(number: string): string {
  const compact = number.toUpperCase().replace(/[\s\p{Pd}]/gu, '');
  return compact === '00' ? compact : compact.replace(/(^|\D)0+(?=\d)/g, '$1');
}
