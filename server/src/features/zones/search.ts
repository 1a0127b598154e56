import { sql } from 'drizzle-orm';
import { searchZones, type NameLookup } from '@sticker-trade/core/zones/search';
import type { Zone } from '@sticker-trade/core/zones/zone';
import type { Context } from '../../platform/context';
import { arrayOf, queryRows, type Db } from '../../platform/db/database';
import { zoneNames, zones } from './schema';

const HEAVIEST_PER_PREFIX = 60;
const LAST_CHARACTER = '\u{10FFFF}';

function lookUpIn(db: Db): NameLookup {
  return async ({ keys, prefixes }) => {
    const rows = await queryRows<Zone & { key: string; weight: number }>(
      db,
      sql`select zone.*, name.key, name.weight
        from (
          select * from ${zoneNames} where key = any(${arrayOf('text', keys)})
          union
          select begun.* from unnest(${arrayOf('text', prefixes)}) prefix, lateral (
            select * from ${zoneNames} where key > prefix and key < prefix || ${LAST_CHARACTER}
            order by weight desc, zone_id limit ${HEAVIEST_PER_PREFIX}) begun
        ) name, lateral (select * from ${zones} where id = name.zone_id limit 1) zone`,
    );
    return rows.map(({ key, weight, ...zone }) => ({ key, weight, zone }));
  };
}

/** A city's centre gets its row when it is first offered, so that it can be picked by id. */
export async function findZones({ db }: Context, text: string): Promise<Zone[]> {
  const offered = await searchZones(text, lookUpIn(db));
  const centres = offered.filter(({ id }) => id.startsWith('centro-'));
  if (centres.length === 0) return offered;
  await db.insert(zones).values(centres).onConflictDoNothing();
  const ids = arrayOf(
    'text',
    centres.map(({ id }) => id),
  );
  const stored = await db
    .select()
    .from(zones)
    .where(sql`${zones.id} = any(${ids})`);
  return offered.map((zone) => stored.find(({ id }) => id === zone.id) ?? zone);
}
