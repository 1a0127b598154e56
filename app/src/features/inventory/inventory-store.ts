import type { Session } from '@sticker-trade/core/accounts/sign-in';
import {
  changesTo,
  type Collection,
  type CopiesChange,
} from '@sticker-trade/core/inventory/copies';
import {
  collectionOf,
  editsFor,
  EMPTY_REPLICA,
  enqueue,
  mergeReply,
  syncRequestOf,
  type Replica,
  type RoundTrip,
  type Setback,
} from '@sticker-trade/core/inventory/replica';
import type { SyncReply } from '@sticker-trade/core/inventory/wire';
import { createStore } from 'zustand';
import { NetworkFailure, refusalOf } from '@/platform/api';
import { newId } from '@/platform/ids';
import { currentSession } from '@/platform/session';
import { accountStorage, type Storage } from '@/platform/storage';
import { takeTurns } from '@/platform/turns';
import type { SavedQueue } from '@/platform/use-sending';
import { exchange } from './inventory-api';
import {
  dropEdits,
  forgetReplica,
  loadReplicas,
  loadSetbacks,
  SAVED_PREFIX,
  saveEdits,
  saveRows,
  saveSetbacks,
} from './saved-replicas';

export interface InventoryState {
  /** An album is here once this device has read it from the server. */
  albums: ReadonlyMap<string, { replica: Replica; collection: Collection }>;
  /** Edits that did not take, until the person has seen them, in any tab or after a restart. */
  setbacks: readonly Setback[];
  /** Rises whenever a sync changes what is shown. */
  arrivals: number;
}

/** The copies to set, or a function that gives them from the collection as it is by then. */
export type Wanted = Collection | ((collection: Collection) => Collection);

export const NO_COPIES: Collection = new Map();

/** One account's albums on this device. A change is saved before it is shown, and shown before it is sent. */
export class InventoryStore implements SavedQueue {
  readonly state = createStore<InventoryState>(() => ({
    albums: new Map(),
    setbacks: [],
    arrivals: 0,
  }));
  readonly prefix = SAVED_PREFIX;

  private readonly session: Session | null;
  private readonly storage: Storage;
  /** Storage is asynchronous, so changes take turns: a second tap always sees the first. */
  private readonly inTurn = takeTurns();
  private readonly syncing = takeTurns();
  private readonly waitingSyncs = new Map<string, Promise<void>>();

  constructor(session: Session | null) {
    this.session = session;
    this.storage = accountStorage(session?.userId ?? '');
    this.reload().catch(console.warn);
  }

  collection(albumId: string): Collection {
    return this.state.getState().albums.get(albumId)?.collection ?? NO_COPIES;
  }

  hasWork(): boolean {
    return unsyncedIn(this.state.getState()) > 0;
  }

  reload(): Promise<void> {
    return this.inTurn(async () => {
      for (const [albumId, replica] of await loadReplicas(this.storage))
        this.show(albumId, replica);
      this.state.setState({ setbacks: await loadSetbacks(this.storage) });
    });
  }

  dismissSetbacks(outcome: Setback['outcome']): Promise<void> {
    return this.inTurn(() =>
      this.keepSetbacks(this.state.getState().setbacks.filter((each) => each.outcome !== outcome)),
    );
  }

  change(albumId: string, wanted: Wanted): Promise<CopiesChange[]> {
    return this.inTurn(async () => {
      const before = this.replica(albumId);
      const collection = this.collection(albumId);
      const changes = changesTo(
        collection,
        typeof wanted === 'function' ? wanted(collection) : wanted,
      );
      const edits = editsFor(before, changes, Date.now(), newId);
      await saveEdits(this.storage, albumId, edits);
      const after = enqueue(before, edits);
      this.show(albumId, after);
      await dropEdits(this.storage, albumId, before.queue, after);
      return changes;
    });
  }

  /** Sends the album's queue and takes what changed. Calls made while one waits its turn share it. */
  sync(albumId: string): Promise<void> {
    const waiting = this.waitingSyncs.get(albumId);
    if (waiting) return waiting;
    const sync = this.syncing(() => {
      this.waitingSyncs.delete(albumId);
      return this.syncNow(albumId);
    });
    this.waitingSyncs.set(albumId, sync);
    return sync;
  }

  /** Resolves once the server has answered every edit made so far, in any tab. */
  async flush(): Promise<void> {
    await this.reload();
    const waiting = [...this.state.getState().albums].filter(
      ([, { replica }]) => replica.queue.length > 0,
    );
    // All are started, so that one album's failure never holds back another's edits.
    await Promise.all(waiting.map(([albumId]) => this.sync(albumId)));
  }

  private async syncNow(albumId: string): Promise<void> {
    const request = await this.inTurn(() => Promise.resolve(syncRequestOf(this.replica(albumId))));
    if (currentSession() !== this.session) throw new NetworkFailure('The sign-in has ended');
    const sentAt = Date.now();
    try {
      const reply = await exchange(albumId, request);
      const trip = { sentAt, receivedAt: Date.now() };
      await this.inTurn(() => this.merge(albumId, reply, trip));
    } catch (error) {
      // An album that the server no longer has would otherwise block every flush for ever.
      if (refusalOf(error, 'not-found')) await this.inTurn(() => this.forget(albumId));
      throw error;
    }
  }

  private async merge(albumId: string, reply: SyncReply, trip: RoundTrip): Promise<void> {
    const before = this.replica(albumId);
    const shown = this.collection(albumId);
    const { replica, setbacks } = mergeReply(before, reply, trip);
    await saveRows(this.storage, albumId, replica);
    if (setbacks.length > 0)
      await this.keepSetbacks([...this.state.getState().setbacks, ...setbacks]);
    await dropEdits(this.storage, albumId, before.queue, replica);
    this.show(albumId, replica);
    if (changesTo(shown, this.collection(albumId)).length + setbacks.length === 0) return;
    this.state.setState(({ arrivals }) => ({ arrivals: arrivals + 1 }));
  }

  private keepSetbacks(setbacks: readonly Setback[]): Promise<void> {
    this.state.setState({ setbacks });
    return saveSetbacks(this.storage, setbacks);
  }

  private async forget(albumId: string): Promise<void> {
    await forgetReplica(this.storage, albumId);
    this.state.setState(({ albums }) => ({
      albums: new Map([...albums].filter(([id]) => id !== albumId)),
    }));
  }

  private replica(albumId: string): Replica {
    return this.state.getState().albums.get(albumId)?.replica ?? EMPTY_REPLICA;
  }

  private show(albumId: string, replica: Replica): void {
    const next = collectionOf(replica);
    const shown = this.collection(albumId);
    const same = next.size === shown.size && [...next].every(([id, n]) => shown.get(id) === n);
    this.state.setState(({ albums }) => ({
      albums: new Map(albums).set(albumId, { replica, collection: same ? shown : next }),
    }));
  }
}

export function unsyncedIn({ albums }: InventoryState): number {
  return [...albums.values()].reduce((sum, { replica }) => sum + replica.queue.length, 0);
}
