import { NATIONAL_TEAMS, STARTER_CATALOGS } from '@sticker-trade/core/catalogs/starters';
import type { Album } from '@sticker-trade/core/inventory/albums';

export const ALBUM: Album = {
  id: 'album',
  userId: 'me',
  catalogId: NATIONAL_TEAMS.id,
  active: true,
  readOnly: false,
  kept: true,
  owned: 0,
  createdAt: '2026-06-01T12:00:00.000Z',
};

export const stickerId = (number: string) =>
  NATIONAL_TEAMS.stickers.find((sticker) => sticker.number === number).id;

/** The replies that give a screen the National Teams album, with these copies by sticker number. */
export function albumReplies(copies: Record<string, number> = {}, album: Partial<Album> = {}) {
  const inventory = (items) => ({ items, version: 1, reset: false, serverTime: Date.now() });
  const held = Object.entries(copies).map(([number, count]) => ({
    stickerId: stickerId(number),
    copies: count,
    stamp: 1,
  }));
  return {
    'GET /albums': { albums: [{ ...ALBUM, ...album }] },
    'GET /catalogs': { catalogs: STARTER_CATALOGS.map(({ stickers, sections, ...rest }) => rest) },
    'GET /catalogs/national-teams': NATIONAL_TEAMS,
    'GET /albums/album/inventory': () => inventory(held),
    'POST /albums/album/inventory': ({ body: { edits } }) => ({
      ...inventory(edits),
      results: edits.map((edit) => ({ ...edit, outcome: 'applied' })),
    }),
  };
}
