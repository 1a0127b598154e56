import {
  EMPTY_REPLICA,
  enqueue,
  type QueuedEdit,
  type Replica,
  type Setback,
} from '@sticker-trade/core/inventory/replica';
import type { Storage } from '@/platform/storage';

// Each edit has a key of its own, written once and removed when answered or replaced, so two
// browser tabs can never overwrite each other's taps. The rows are only a copy of the server's:
// whichever tab saved them last, they are complete up to the version saved with them.

export const SAVED_PREFIX = 'inventory/';
const SETBACKS_KEY = 'setbacks';

type SavedRows = Pick<Replica, 'version' | 'offset'> & { rows: [string, number, number][] };

const rowsKey = (albumId: string): string => `${SAVED_PREFIX}${albumId}/rows`;
const editKey = (albumId: string, { id }: QueuedEdit): string =>
  `${SAVED_PREFIX}${albumId}/edit/${id}`;

export async function loadReplicas(storage: Storage): Promise<Map<string, Replica>> {
  const replicas = new Map<string, Replica>();
  const edits = new Map<string, QueuedEdit[]>();
  for (const [key, text] of await storage.entries(SAVED_PREFIX)) {
    const [, albumId = '', kind] = key.split('/');
    if (kind === 'rows') {
      const saved = JSON.parse(text) as SavedRows;
      const rows = new Map(saved.rows.map(([id, copies, stamp]) => [id, { copies, stamp }]));
      replicas.set(albumId, { ...saved, rows, queue: [] });
    } else {
      const queue = edits.get(albumId) ?? [];
      queue.push(JSON.parse(text) as QueuedEdit);
      edits.set(albumId, queue);
    }
  }
  for (const [albumId, queue] of edits) {
    const replica = enqueue(replicas.get(albumId) ?? EMPTY_REPLICA, queue);
    await dropEdits(storage, albumId, queue, replica);
    replicas.set(albumId, replica);
  }
  return replicas;
}

/** All of the edits are saved, or none. */
export async function saveEdits(
  storage: Storage,
  albumId: string,
  edits: readonly QueuedEdit[],
): Promise<void> {
  try {
    await storage.setItems(edits.map((edit) => [editKey(albumId, edit), JSON.stringify(edit)]));
  } catch (error) {
    await dropEdits(storage, albumId, edits, EMPTY_REPLICA);
    throw error;
  }
}

/** Removes those of the edits that the replica no longer queues. */
export function dropEdits(
  storage: Storage,
  albumId: string,
  edits: readonly QueuedEdit[],
  { queue }: Replica,
): Promise<void> {
  const queued = new Set(queue.map(({ id }) => id));
  return storage.removeItems(
    edits.filter(({ id }) => !queued.has(id)).map((edit) => editKey(albumId, edit)),
  );
}

export function saveRows(storage: Storage, albumId: string, replica: Replica): Promise<void> {
  const rows: SavedRows['rows'] = [...replica.rows].map(([id, row]) => [id, row.copies, row.stamp]);
  const saved: SavedRows = { version: replica.version, offset: replica.offset, rows };
  return storage.setItem(rowsKey(albumId), JSON.stringify(saved));
}

export async function loadSetbacks(storage: Storage): Promise<Setback[]> {
  return JSON.parse((await storage.getItem(SETBACKS_KEY)) ?? '[]') as Setback[];
}

export function saveSetbacks(storage: Storage, setbacks: readonly Setback[]): Promise<void> {
  return storage.setItem(SETBACKS_KEY, JSON.stringify(setbacks));
}

export function forgetReplica(storage: Storage, albumId: string): Promise<void> {
  return storage.clear(`${SAVED_PREFIX}${albumId}/`);
}
