import type { SyncReply, SyncRequest } from '@sticker-trade/core/inventory/wire';
import type { InventoryRoutes } from '@sticker-trade/server/features/inventory/routes';
import { apiClient, json } from '@/platform/api';
import { newId } from '@/platform/ids';

export const inventoryApi = apiClient<InventoryRoutes>();

/** With nothing to send, a sync is a plain read, which costs the server no transaction. */
export async function exchange(id: string, request: Required<SyncRequest>): Promise<SyncReply> {
  const { inventory } = inventoryApi.albums[':id'];
  if (request.edits.length > 0) {
    // Edits have ids of their own. A repeated key would bring back an old reading of the clock.
    const headers = { 'Idempotency-Key': newId() };
    return json(inventory.$post({ param: { id }, json: request }, { headers }));
  }
  const query = { since: String(request.since) };
  return { ...(await json(inventory.$get({ param: { id }, query }))), results: [] };
}
