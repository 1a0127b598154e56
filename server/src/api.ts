import { Hono } from 'hono';
import { authenticate } from './features/accounts/authenticate';
import { phoneAppPages } from './features/accounts/phone-apps';
import { accountRoutes } from './features/accounts/routes';
import { optOutPages } from './features/alerts/opt-out-routes';
import { alertRoutes } from './features/alerts/routes';
import { billingRoutes } from './features/billing/routes';
import { blockRoutes } from './features/blocks/routes';
import { openRooms } from './features/chats/rooms';
import { chatRoutes } from './features/chats/routes';
import { streamRoutes } from './features/chats/stream-routes';
import { offerRoutes } from './features/offers/routes';
import { ratingRoutes } from './features/ratings/routes';
import { inventoryRoutes } from './features/inventory/routes';
import { catalogRoutes } from './features/catalogs/routes';
import { legalPages } from './features/legal/page-routes';
import { listRoutes } from './features/lists/routes';
import { plannerRoutes } from './features/planner/routes';
import { matchRoutes } from './features/matches/routes';
import { zoneRoutes } from './features/zones/routes';
import { demoRoutes } from './features/demo/routes';
import { sampleRoutes } from './features/demo/sample-routes';
import { marketplaceRoutes } from './features/marketplace/routes';
import { reportRoutes } from './features/moderation/routes';
import { deletionPages } from './features/my-data/page-routes';
import { myDataRoutes } from './features/my-data/routes';
import { photoRoutes } from './features/photos/routes';
import { createRecognizer } from './features/scans/recognizer/recognizer';
import { scanRoutes } from './features/scans/routes';
import { statsRoutes } from './features/stats/routes';
import type { Context } from './platform/context';
import { withReference } from './platform/http/reference';
import type { Env } from './platform/http/request';
import { healthRoutes } from './platform/http/health';

/** Registers what to run when the server stops. */
export type OnStop = (stop: () => Promise<void> | void) => void;

/** Every feature's routes, served under `/api`, with the adapters that they need. */
export function createApi(context: Context, onStop: OnStop): Hono<Env> {
  const recognizer = createRecognizer();
  onStop(() => recognizer.close());
  const api = new Hono<Env>().use(authenticate);
  api.route('/', healthRoutes);
  api.route('/', accountRoutes);
  api.route('/', myDataRoutes);
  api.route('/', zoneRoutes);
  api.route('/', catalogRoutes);
  api.route('/', matchRoutes);
  api.route('/', inventoryRoutes);
  api.route('/', listRoutes);
  api.route('/', plannerRoutes);
  api.route('/', statsRoutes);
  api.route('/', photoRoutes);
  api.route('/', scanRoutes(recognizer));
  if (context.settings.demo) api.route('/', demoRoutes).route('/', sampleRoutes);
  api.route('/', marketplaceRoutes);
  api.route('/', billingRoutes);
  api.route('/', alertRoutes);
  const rooms = openRooms(context);
  onStop(rooms.stop);
  api.route('/', chatRoutes).route('/', streamRoutes(rooms));
  api.route('/', offerRoutes).route('/', ratingRoutes).route('/', blockRoutes);
  api.route('/', reportRoutes);
  return withReference(api);
}

/** Addresses outside `/api` that the server answers itself, ahead of the web app. */
export function createPages(): Hono<Env> {
  const pages = new Hono<Env>();
  pages.route('/', phoneAppPages);
  pages.route('/', optOutPages);
  pages.route('/', deletionPages);
  pages.route('/', legalPages);
  return pages;
}
