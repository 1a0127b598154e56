import { Hono } from 'hono';
import {
  listingChangeSchema,
  listingPageSchema,
  listingSchema,
  listingSearchSchema,
  newListingSchema,
  saleSchema,
} from '@sticker-trade/core/marketplace/listing';
import { idParamSchema } from '@sticker-trade/core/wire/fields';
import { sellListing } from '../../flows/sell-listing';
import { callerOf, type Env } from '../../platform/http/request';
import { body, param, query, route } from '../../platform/http/route';
import { write } from '../../platform/http/write';
import { readListing, searchListings } from './browse';
import { createListing, editListing, removeListing } from './listings';

const one = { access: 'social', reply: listingSchema } as const;

export const marketplaceRoutes = new Hono<Env>()
  .get(
    '/listings',
    route({ summary: 'Listings in the radius', access: 'social', reply: listingPageSchema }),
    query(listingSearchSchema),
    async (c) => c.json(await searchListings(callerOf(c), c.req.valid('query'))),
  )
  .post(
    '/listings',
    route({ summary: 'List a spare', ...one }),
    body(newListingSchema),
    async (c) => c.json(await write(c, (caller) => createListing(caller, c.req.valid('json')))),
  )
  .get(
    '/listings/:id',
    route({ summary: 'One listing', ...one }),
    param(idParamSchema),
    async (c) => c.json(await readListing(callerOf(c), c.req.valid('param').id)),
  )
  .patch(
    '/listings/:id',
    route({ summary: "Change a listing's photo or price", ...one }),
    param(idParamSchema),
    body(listingChangeSchema),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await write(c, (caller) => editListing(caller, id, c.req.valid('json'))));
    },
  )
  .post(
    '/listings/:id/sold',
    route({ summary: 'Mark a listing sold, to a chat partner or elsewhere', ...one }),
    param(idParamSchema),
    body(saleSchema),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await write(c, (caller) => sellListing(caller, id, c.req.valid('json'))));
    },
  )
  .delete(
    '/listings/:id',
    route({ summary: 'Remove a listing', ...one }),
    param(idParamSchema),
    async (c) => c.json(await write(c, (caller) => removeListing(caller, c.req.valid('param').id))),
  );

export type MarketplaceRoutes = typeof marketplaceRoutes;
