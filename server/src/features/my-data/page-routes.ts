import { Hono } from 'hono';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import * as v from 'valibot';
import { codeSchema, emailSchema } from '@sticker-trade/core/accounts/sign-in';
import { Refusal } from '@sticker-trade/core/errors/failures';
import { deleteAccountByCode, mailDeletionCode } from '../../flows/delete-account';
import { transact } from '../../platform/db/transact';
import { page, pageLanguage, type Markup } from '../../platform/http/page';
import { clientAddress, type Call, type Env } from '../../platform/http/request';
import { limitBody } from '../../platform/http/route';
import { codeForm, emailForm } from './page-forms';
import { PAGE_TEXTS } from './page-texts';

async function show(
  c: Call,
  content: Markup,
  status: ContentfulStatusCode = 200,
): Promise<Response> {
  const language = pageLanguage(c);
  const markup = await page(language, PAGE_TEXTS[language].title, content);
  return c.html(markup, status, { 'Cache-Control': 'no-store' });
}

async function askForCode(c: Call, email: string): Promise<Response> {
  const language = pageLanguage(c);
  const texts = PAGE_TEXTS[language];
  try {
    await mailDeletionCode(c.var.context, { email, language }, clientAddress(c));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { failure } = error;
    if (failure.code !== 'rate-limit')
      return show(c, emailForm(language, email, texts.mailFailed), 503);
    c.header('Retry-After', String(failure.retryAfterSeconds));
    const wait = texts.tooMany(Math.ceil(failure.retryAfterSeconds / 60));
    return show(c, emailForm(language, email, wait), 429);
  }
  return show(c, codeForm(language, email, c.var.context.mailer.delivery));
}

async function takeCode(c: Call, email: string, typed: string): Promise<Response> {
  const { context } = c.var;
  const language = pageLanguage(c);
  const texts = PAGE_TEXTS[language];
  const code = v.safeParse(codeSchema, typed.replace(/[\s-]/g, ''));
  const outcome = code.success
    ? await transact(context, (scope) =>
        deleteAccountByCode(scope, { email, code: code.output, language }),
      )
    : 'wrong-code';
  return outcome === 'wrong-code'
    ? show(c, codeForm(language, email, context.mailer.delivery, texts.wrongCode), 400)
    : show(c, html`<div class="card"><p role="status">${texts[outcome]}</p></div>`);
}

/** Plain forms, which need neither the app nor scripts. The mailed code is the only credential. */
export const deletionPages = new Hono<Env>()
  .get('/delete-account', (c) => show(c, emailForm(pageLanguage(c))))
  .post('/delete-account', limitBody('jsonBytes'), async (c) => {
    const form = new URLSearchParams(await c.req.text());
    const [typedEmail, typedCode] = [form.get('email') ?? '', form.get('code')];
    const email = v.safeParse(emailSchema, typedEmail);
    if (!email.success) {
      const language = pageLanguage(c);
      return show(c, emailForm(language, typedEmail, PAGE_TEXTS[language].badEmail), 400);
    }
    return typedCode === null ? askForCode(c, email.output) : takeCode(c, email.output, typedCode);
  });
