import type { Catalog, Section, Sticker } from './catalog';
import { plainSlot, SLOTS_PER_PAGE, type Slot } from './layout';
import { TEAMS } from './teams';

type Draft = Slot & Pick<Sticker, 'number' | 'team' | 'foil'>;
type Part = Section & { stickers: Draft[] };

const TEAM_SIZE = 20;
const BADGE = 1;
const TEAM_PHOTO = 13;
const BESIDE_GROUP_BOX = 18;

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function assemble(id: string, name: string, provisional: boolean, parts: Part[]): Catalog {
  const stickers = parts
    .flatMap((part) => part.stickers.map((draft) => ({ ...draft, sectionCode: part.code })))
    .map((draft, position) => ({
      id: `${id}:${position}`,
      catalogId: id,
      playerName: '',
      position,
      ...draft,
    }));
  const sections = parts.map((part) => ({ code: part.code, name: part.name }));
  return { id, name, totalStickers: stickers.length, provisional, sections, stickers };
}

/** A heading takes the first two cells, the photo takes two, and a group box comes before 18. */
function teamSlot(leftPage: number, number: number): Slot {
  const cellsBefore = number + 1 + Number(number > TEAM_PHOTO) + Number(number >= BESIDE_GROUP_BOX);
  return { ...plainSlot(leftPage, cellsBefore), span: number === TEAM_PHOTO ? 2 : 1 };
}

function foilPage(code: string, name: string, page: number, numbers: string[]): Part {
  const stickers = numbers.map((number, cell) => ({
    number,
    team: '',
    foil: true,
    ...plainSlot(page, cell),
  }));
  return { code, name, stickers };
}

function nationalTeams(): Catalog {
  const fwc = (first: number, last: number): string[] => range(first, last).map((n) => `FWC ${n}`);
  const teams = TEAMS.map(({ code, names }, index) => ({
    code,
    name: names.en,
    stickers: range(1, TEAM_SIZE).map((number) => ({
      number: `${code} ${number}`,
      team: names.en,
      foil: number === BADGE,
      ...teamSlot(2 + 2 * index, number),
    })),
  }));
  return assemble('national-teams', 'National Teams', false, [
    foilPage('FWC', 'World Cup 2026', 1, ['00', ...fwc(1, 8)]),
    ...teams,
    foilPage('HIS', 'Past champions', 2 + 2 * TEAMS.length, fwc(9, 19)),
  ]);
}

/** With no checklist to name it, a section is called by its numbers. */
function numbered(first: number, last: number, page: number): Part {
  return {
    code: `${first}-${last}`,
    name: `${first}–${last}`,
    stickers: range(first, last).map((number, cell) => ({
      number: String(number),
      team: '',
      foil: false,
      ...plainSlot(page, cell),
    })),
  };
}

function ligaMx(): Catalog {
  const clubs = range(0, 17).map((club) => numbered(4 + 18 * club, 21 + 18 * club, 2 + 2 * club));
  const opening = foilPage('1-3', '1–3', 1, ['1', '2', '3']);
  return assemble('liga-mx', 'Liga MX', true, [opening, ...clubs]);
}

function championsLeague(): Catalog {
  const total = 574;
  const size = 2 * SLOTS_PER_PAGE;
  const spreads = range(0, Math.floor(total / size)).map((spread) =>
    numbered(1 + size * spread, Math.min(total, size * (spread + 1)), 1 + 2 * spread),
  );
  return assemble('champions-league', 'Champions League', true, spreads);
}

export const NATIONAL_TEAMS: Catalog = nationalTeams();
export const LIGA_MX: Catalog = ligaMx();
export const CHAMPIONS_LEAGUE: Catalog = championsLeague();

/** What a new database is seeded with. They name no player: names come from the operator's import. */
export const STARTER_CATALOGS: readonly Catalog[] = [NATIONAL_TEAMS, LIGA_MX, CHAMPIONS_LEAGUE];
