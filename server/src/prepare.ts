import { seedPlans } from './features/billing/local-billing';
import { seedCatalogs } from './features/catalogs/catalogs';
import { loadZones } from './features/zones/gazetteer';
import type { Context } from './platform/context';

/** Brings reference data up to date. It runs on every start, also in several processes at once. */
export async function prepare(context: Context): Promise<void> {
  await seedCatalogs(context);
  await loadZones(context);
  await seedPlans(context);
}
