import { sql } from 'drizzle-orm';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import type { InventoryItem } from '@sticker-trade/core/inventory/wire';
import type { Client } from './client';
import type { TestServer } from './test-server';

/** The server caps it at its own time, so an edit with this stamp always applies. */
const LATEST = Number.MAX_SAFE_INTEGER;

/** Copies by sticker number: `{ 'MEX 1': 2 }` is the album's copy and one spare. */
export type Copies = Record<string, number>;

export interface TestAlbum {
  id: string;
  set: (copies: Copies) => Promise<void>;
  /** Missing stickers are left out. */
  copies: () => Promise<Copies>;
}

export function stickerId(number: string, catalog: Catalog = NATIONAL_TEAMS): string {
  const sticker = catalog.stickers.find((candidate) => candidate.number === number);
  if (!sticker) throw new Error(`${catalog.name} has no sticker ${number}`);
  return sticker.id;
}

/** Starts the person's album, or finds it, and sets some copies, all through the API. */
export async function startAlbum(
  person: Client,
  copies: Copies = {},
  catalog: Catalog = NATIONAL_TEAMS,
): Promise<TestAlbum> {
  const { id } = (await person.ok.post('/albums', { catalogId: catalog.id })) as { id: string };
  const path = `/albums/${id}/inventory`;
  const numbers = new Map(catalog.stickers.map((sticker) => [sticker.id, sticker.number]));
  const album: TestAlbum = {
    id,
    async set(wanted) {
      const edits = Object.entries(wanted).map(([number, count]) => ({
        stickerId: stickerId(number, catalog),
        copies: count,
        stamp: LATEST,
      }));
      if (edits.length > 0) await person.ok.post(path, { edits });
    },
    async copies() {
      const { items } = (await person.ok.get(path)) as { items: InventoryItem[] };
      return Object.fromEntries(
        items.map((item) => [numbers.get(item.stickerId) ?? item.stickerId, item.copies]),
      );
    },
  };
  await album.set(copies);
  return album;
}

/** Many adults at once, whose bit strings say that they have a spare of `00` and nothing else. */
export async function addCrowd(server: TestServer, zoneId: string, size: number): Promise<void> {
  const now = server.clock.now().toISOString();
  await server.context.db.execute(sql`with crowd as (
      insert into users (id, display_name, zone_id, adult, created_at, last_seen_at)
      select gen_random_uuid(), 'Test collector', ${zoneId}, true, ${now}, ${now}
      from generate_series(1, ${size}::int) returning id)
    insert into user_albums (id, user_id, catalog_id, active, kept, owned_bits, spare_bits, created_at)
    select id, id, ${NATIONAL_TEAMS.id}, true, true, B'1', B'1', ${now} from crowd`);
}
