import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { entryOf, NEIGHBOURHOOD_POPULATION, type ZoneEntry } from '@sticker-trade/core/zones/entry';
import { assetPath } from '../../platform/assets';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { zoneNames, zones, zoneSources } from './schema';
import { batchesOf, storeFirstZones, storeZones } from './store';

export interface Gazetteer {
  /** The names of states and counties by GeoNames code, such as `MX.14` and `MX.14.039`. */
  areas: Record<string, string>;
  entries: ZoneEntry[];
}

const NEIGHBOURHOODS = 'neighbourhoods.csv';
/** The build puts it among the assets. Run from the source, only the neighbourhoods are there. */
const GAZETTEER = 'gazetteer.json.gz';

async function readAsset(file: string): Promise<Buffer | undefined> {
  const path = join(dirname(assetPath(NEIGHBOURHOODS)), file);
  return existsSync(path) ? readFile(path) : undefined;
}

function unpack(bytes: Buffer): Gazetteer {
  return JSON.parse(gunzipSync(bytes).toString()) as Gazetteer;
}

export async function readAreas(): Promise<Gazetteer['areas']> {
  const bytes = await readAsset(GAZETTEER);
  return bytes ? unpack(bytes).areas : {};
}

function neighbourhoods(bytes: Buffer): ZoneEntry[] {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  const { data } = Papa.parse<Pick<ZoneEntry, 'label' | 'lat' | 'lng'>>(bytes.toString(), options);
  return data.map((row) =>
    entryOf({ ...row, approximate: true, population: NEIGHBOURHOOD_POPULATION }),
  );
}

/** Loads a bundled file whole or not at all, and only if this version of it is not loaded yet. */
async function loadOnce(db: Db, file: string, read: (bytes: Buffer) => ZoneEntry[]): Promise<void> {
  const bytes = await readAsset(file);
  if (!bytes) return;
  const digest = createHash('sha256').update(bytes).digest('hex');
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sticker-trade zones'))`);
    const [loaded] = await tx.select().from(zoneSources).where(eq(zoneSources.file, file));
    if (loaded?.digest === digest) return;
    const entries = read(bytes);
    const [anyZone] = await tx.select().from(zones).limit(1);
    if (anyZone) for (const batch of batchesOf(entries)) await storeZones(tx, batch);
    else await storeFirstZones(tx, entries);
    await tx
      .insert(zoneSources)
      .values({ file, digest })
      .onConflictDoUpdate({ target: zoneSources.file, set: { digest } });
    await tx.execute(sql`analyze ${zones}, ${zoneNames}`);
  });
}

export async function loadZones({ db }: Context): Promise<void> {
  await loadOnce(db, GAZETTEER, (bytes) => unpack(bytes).entries);
  await loadOnce(db, NEIGHBOURHOODS, neighbourhoods);
}
