import { nameKey, placeName, soundKey, tellingWords, zoneIdOf } from './names';
import type { Zone } from './zone';

/** A zone with the keys that find it. The heavier a key, the higher the zone ranks under it. */
export interface ZoneEntry extends Zone {
  keys: [key: string, weight: number][];
}

export interface Place extends Omit<Zone, 'id'> {
  population: number;
  otherNames?: readonly string[];
}

/** What a neighbourhood or an operator's own zone counts as, having no population of its own. */
export const NEIGHBOURHOOD_POPULATION = 50_000;

const HOME_BONUS = 10;
const OTHER_NAME_PENALTY = 2;
const LAST_WORDS_PENALTY = 20;
/** Below this weight a place is found only by how its name begins. */
const WELL_KNOWN = 47;

/** Ten points for each tenfold of population, and ten more in Mexico, where most collectors are. */
function weightOf({ population, label }: Place): number {
  const size = Math.round(10 * Math.log10(Math.max(population, 100)));
  return size + (label.endsWith(', Mexico') ? HOME_BONUS : 0);
}

export function entryOf(place: Place): ZoneEntry {
  const { label, lat, lng, approximate, otherNames = [] } = place;
  const weight = weightOf(place);
  const name = placeName(label).replace(/\s*[([].*/, '') || label;
  const words = tellingWords(name);
  const lastWords = weight < WELL_KNOWN ? [] : words.slice(1).map((_, at) => words.slice(at + 1));
  const inBrackets = placeName(label).match(/(?<=\().+?(?=\))/g) ?? [];
  // A key that comes up twice keeps its last, and highest, weight.
  const keys = new Map<string, number>([
    ...lastWords.map((last) => [soundKey(last), weight - LAST_WORDS_PENALTY] as const),
    ...[...inBrackets, ...otherNames].map(
      (o) => [nameKey(o), weight - OTHER_NAME_PENALTY] as const,
    ),
    [soundKey(words), weight],
  ]);
  keys.delete('');
  return { id: zoneIdOf(label), label, lat, lng, approximate, keys: [...keys] };
}

/** The zone at the centre of a city. It is found through its city, so it needs no keys. */
export function centreOf(city: Zone): Zone {
  const label = `Centro, ${city.label}`;
  return { ...city, id: zoneIdOf(label), label };
}
