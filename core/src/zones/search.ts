/**
 * Zone search. What is typed is read in every way as "place, then where it is": the rest must name
 * the place's city, state or country, or a city close to it. Misspelt names always rank last.
 */
import { isInArea } from './areas';
import { distanceKm } from './distance';
import { centreOf } from './entry';
import { isKindOfPlace, nameKey, nearKeys, placeName, prefixKeys } from './names';
import { soundKey, tellingWords, wordsOf } from './names';
import type { Zone } from './zone';

export interface Named {
  zone: Zone;
  key: string;
  weight: number;
}

/** Gives every zone under one of `keys`, and the heaviest zones under each of `prefixes`. */
export type NameLookup = (wanted: { keys: string[]; prefixes: string[] }) => Promise<Named[]>;

interface Hit {
  zone: Zone;
  score: number;
}

/** Words `from` up to `to`, taken as the name of a place. */
interface Span {
  from: number;
  to: number;
  words: string[];
  key: string;
  prefixes: string[];
  near: Set<string>;
}

const MAX_RESULTS = 8;
const MAX_WORDS = 10;
const SAME_CITY_KM = 30;
const SAME_PLACE_KM = 2;
/** Nearly any shorter key is one letter away from some village. */
const SHORTEST_MISSPELLING = 5;
const SHORTEST_TWICE_MISSPELT = 8;
const ENOUGH_RESULTS = 3;
const POINTS = {
  whole: 25,
  wholeWords: 15,
  otherName: -20,
  centre: 5,
  wantedKind: 15,
  area: 5,
  misspelt: -1000,
};
/** Below even a name and an area that are both misspelt: those account for every word typed. */
const FALLBACK = 3 * POINTS.misspelt;
const CENTRE = /^(zona )?(centro( historico)?|downtown)$/;

function spansOf(text: string): { words: string[]; spans: Span[]; commas: number[] } {
  const parts = text.split(/[,;]/).map(tellingWords);
  const words = parts.flat().slice(0, MAX_WORDS);
  const commas = parts.map((_, at) => parts.slice(0, at + 1).flat().length);
  const spans = words.flatMap((_, from) => {
    const end = Math.min(words.length, commas.find((comma) => comma > from) ?? words.length);
    return words.slice(from, end).map((_word, extra): Span => {
      const to = from + extra + 1;
      const name = words.slice(from, to);
      const prefixes = to === end ? prefixKeys(name) : [];
      return { from, to, words: name, key: soundKey(name), prefixes, near: new Set() };
    });
  });
  return { words, spans, commas };
}

/** One slip is allowed, and two in a long name that begins right. */
function isNear(span: Span, key: string): boolean {
  if (span.near.has(key)) return true;
  const comparable =
    key.startsWith(startOf(span) ?? '\n') && Math.abs(key.length - span.key.length) <= 2;
  return comparable && nearKeys(key).some((near) => span.near.has(near));
}

function startOf({ key, near }: Span): string | undefined {
  return near.size > 0 && key.length >= SHORTEST_TWICE_MISSPELT ? key.slice(0, 3) : undefined;
}

function pointsFor(span: Span, { zone, key }: Named): number | undefined {
  const begins = span.prefixes.some((prefix) => key.startsWith(prefix));
  if (key !== span.key && !begins) return isNear(span, key) ? POINTS.misspelt : undefined;
  const name = placeName(zone.label);
  const own = tellingWords(name);
  if (key !== span.key) {
    if (span.words.every((word, at) => word === own[at])) return POINTS.wholeWords;
    return own.join('').includes(span.words.join('')) ? 0 : POINTS.otherName;
  }
  const onlySoundsAlike = nameKey(name) === key && own.join('') !== span.words.join('');
  return onlySoundsAlike ? 0 : POINTS.whole;
}

/** Two sources may know one place under different labels. */
function isSamePlace(a: Zone, b: Zone): boolean {
  const sameName = nameKey(placeName(a.label)) === nameKey(placeName(b.label));
  return a.id === b.id || (sameName && distanceKm(a, b) <= SAME_PLACE_KM);
}

function best(hits: Hit[]): Hit[] {
  const kept: Hit[] = [];
  for (const hit of hits.sort((a, b) => b.score - a.score || (a.zone.id < b.zone.id ? -1 : 1))) {
    if (kept.length === MAX_RESULTS) break;
    if (!kept.some(({ zone }) => isSamePlace(zone, hit.zone))) kept.push(hit);
  }
  return kept;
}

const isMisspelt = ({ score }: Hit): boolean => score < POINTS.misspelt / 2;

function centresOf(cities: Hit[]): Hit[] {
  return cities
    .filter(
      ({ zone }) =>
        !zone.approximate && !CENTRE.test(tellingWords(placeName(zone.label)).join(' ')),
    )
    .map(({ zone, score }) => ({ zone: centreOf(zone), score: score + POINTS.centre }));
}

function rank(text: string, query: ReturnType<typeof spansOf>, names: Named[]): Hit[] {
  const { words, spans, commas } = query;
  const wantsNeighbourhood = isKindOfPlace(wordsOf(text)[0] ?? '');
  const named = (span: Span): Hit[] =>
    names.flatMap((name) => {
      const points = pointsFor(span, name);
      const kind = wantsNeighbourhood && name.zone.approximate ? POINTS.wantedKind : 0;
      return points === undefined ? [] : [{ zone: name.zone, score: name.weight + points + kind }];
    });

  // Each entry holds the best readings of the words from that index on, so the last comes first.
  const readings: Hit[][] = [];
  const read = (span: Span): Hit[] => {
    const area = words.slice(span.to);
    if (area.length === 0) return named(span);
    if (CENTRE.test(area.join(' '))) return centresOf(named(span));
    const cities = readings[span.to] ?? [];
    const isCentre = CENTRE.test(span.words.join(' '));
    // A neighbouring city's centre is not the one asked for.
    const city = isCentre ? undefined : cities[0];
    const within = named(span).flatMap((hit) => {
      if (isInArea(hit.zone.label, area)) return [{ ...hit, score: hit.score + POINTS.area }];
      if (!city || distanceKm(city.zone, hit.zone) > SAME_CITY_KM) return [];
      return [{ ...hit, score: hit.score + (isMisspelt(city) ? POINTS.misspelt : 0) }];
    });
    if (!isCentre) return within;
    const demoted = within.map((hit) => ({ ...hit, score: hit.score - POINTS.whole }));
    return [...centresOf(cities), ...demoted];
  };
  for (let from = words.length - 1; from >= 0; from--) {
    readings[from] = best(spans.filter((span) => span.from === from).flatMap(read));
  }

  const hits = readings[0] ?? [];
  if (hits.some((hit) => !isMisspelt(hit))) return hits;
  // An unknown place offers its city; a known place in an unknown area is offered as it is.
  const whole = spans.filter((span) => span.to === commas[0]);
  const offers = [
    ...commas.slice(0, -1).map((comma) => readings[comma] ?? []),
    ...whole.map((span) => named({ ...span, prefixes: [], near: new Set() })),
  ];
  const offered = offers.find((offer) => offer.some((hit) => !isMisspelt(hit))) ?? offers[0] ?? [];
  return best([...hits, ...offered.map((hit) => ({ ...hit, score: hit.score + FALLBACK }))]);
}

/** The likeliest zones, best first. It looks names up twice at most. */
export async function searchZones(text: string, lookUp: NameLookup): Promise<Zone[]> {
  const query = spansOf(text);
  const { spans, words, commas } = query;
  if (spans.length === 0) return [];
  const names = await lookUp({
    keys: spans.map((span) => span.key),
    prefixes: spans.flatMap((span) => span.prefixes),
  });
  let hits = rank(text, query, names);
  if (hits.filter(({ score }) => score > 0).length < ENOUGH_RESULTS) {
    const edges = new Set([0, words.length, ...commas]);
    for (const span of spans) {
      const plausible = span.key.length >= SHORTEST_MISSPELLING && span.key.length <= 30;
      if (plausible && (edges.has(span.from) || edges.has(span.to))) {
        span.near = new Set(nearKeys(span.key));
      }
    }
    const near = await lookUp({
      keys: spans.flatMap((span) => [...span.near]),
      prefixes: spans.flatMap((span) => startOf(span) ?? []),
    });
    hits = rank(text, query, [...names, ...near]);
  }
  return hits.map(({ zone }) => zone);
}
