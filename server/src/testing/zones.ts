import { zones } from '../features/zones/schema';
import { newId } from '../platform/ids';
import type { TestServer } from './test-server';

const KM_PER_DEGREE = 111.195;
let towns = 0;

/** Gives the id of a zone that many kilometres from the town's centre. */
export type Town = (km?: number) => Promise<string>;

/** A place far from every other, so that tests which share a server do not meet each other. */
export function newTown(server: TestServer): Town {
  const centre = { lat: -60 + 2 * Math.floor(towns / 50), lng: -170 + 4 * (towns % 50) };
  towns += 1;
  return async (km = 0) => {
    const zone = {
      id: newId(),
      label: `Test zone, km ${km}`,
      lat: centre.lat + km / KM_PER_DEGREE,
      lng: centre.lng,
    };
    await server.context.db.insert(zones).values(zone);
    return zone.id;
  };
}
