import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { Language } from '@sticker-trade/core/accounts/profile';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { stopMail } from '../../flows/stop-mail';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/db/transact';
import type { Env } from '../../platform/http/request';
import { digest } from '../../platform/secrets';
import { users } from '../accounts/schema';
import { TEXTS } from './texts';
import { optOutKey } from './unread-mail';

type Markup = ReturnType<typeof html>;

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

/** Under the site's `no-referrer` a form posts with no origin, which a local server refuses. */
function page(language: Language, message: string, form?: Markup): Markup {
  return html`<!doctype html>
    <html lang="${language}">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="referrer" content="same-origin" />
      <meta name="color-scheme" content="light dark" />
      <title>Sticker Trade</title>
      <main
        style="font: 1.125rem/1.5 system-ui; max-width: 28rem; margin: 3rem auto; padding: 1rem"
      >
        <h1>Sticker Trade</h1>
        <p>${message}</p>
        ${form}
      </main>
    </html>`;
}

/** Mail scanners open links, so the link only asks. The POST also serves one-click unsubscribing. */
export const optOutPages = new Hono<Env>()
  .get('/mail/stop/:id/:key', async (c) => {
    const language = await languageOfHolder(c.var.context, c.req.param());
    const { question, button } = TEXTS[language].optOut;
    const form = html`<form method="post">
      <button style="font: inherit; padding: 0.75rem 1rem">${button}</button>
    </form>`;
    return c.html(page(language, question, form));
  })
  .post('/mail/stop/:id/:key', async (c) => {
    const language = await languageOfHolder(c.var.context, c.req.param());
    await transact(c.var.context, (scope) => stopMail(scope, c.req.param('id')));
    return c.html(page(language, TEXTS[language].optOut.done));
  });
