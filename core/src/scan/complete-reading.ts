import type { Reading } from './reading';

export const NOTHING_READ: Reading = { results: [], emptySlots: [] };

/**
 * The phone's reading, completed by the server's. The server's word stands on any sticker or empty
 * slot that it saw, since only its reader measures confidence and looks at the page's layout.
 */
export function completeReading(device: Reading, server: Reading): Reading {
  const found = server.results.map(({ stickerId }) => stickerId);
  const settled = new Set([...found, ...server.emptySlots]);
  return {
    results: [...server.results, ...device.results.filter((one) => !settled.has(one.stickerId))],
    emptySlots: [...server.emptySlots, ...device.emptySlots.filter((id) => !settled.has(id))],
  };
}
