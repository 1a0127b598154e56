import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { Language } from '@sticker-trade/core/accounts/profile';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { stopMail } from '../../flows/stop-mail';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/db/transact';
import { page, pageLanguage } from '../../platform/http/page';
import type { Env } from '../../platform/http/request';
import { digest } from '../../platform/secrets';
import { users } from '../accounts/schema';
import { TEXTS } from './texts';
import { optOutKey } from './unread-mail';

async function languageOfHolder(
  context: Context,
  { id, key }: { id: string; key: string },
): Promise<Language> {
  // Comparing keyed hashes keeps the time taken from telling how much of a guess is right.
  if (digest(context, 'key', key) !== digest(context, 'key', optOutKey(context, id)))
    refuse({ code: 'not-found' });
  const [user] = await context.db
    .select({ language: users.language })
    .from(users)
    .where(eq(users.id, id));
  return found(user).language;
}

/** Mail scanners open links, so the link only asks. The POST also serves one-click unsubscribing. */
export const optOutPages = new Hono<Env>()
  .get('/mail/stop/:id/:key', async (c) => {
    const language = pageLanguage(c, await languageOfHolder(c.var.context, c.req.param()));
    const { title, question, button } = TEXTS[language].optOut;
    const form = html`<p>${question}</p>
      <form method="post"><button>${button}</button></form>`;
    return c.html(page(language, title, form));
  })
  .post('/mail/stop/:id/:key', async (c) => {
    const language = pageLanguage(c, await languageOfHolder(c.var.context, c.req.param()));
    await transact(c.var.context, (scope) => stopMail(scope, c.req.param('id')));
    const { title, done } = TEXTS[language].optOut;
    return c.html(page(language, title, html`<p>${done}</p>`));
  });
