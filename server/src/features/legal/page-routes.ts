import { Hono } from 'hono';
import { html } from 'hono/html';
import type { Language } from '@sticker-trade/core/accounts/profile';
import { page, pageLanguage, type Markup } from '../../platform/http/page';
import type { Call, Env } from '../../platform/http/request';
import { operatorOf, type Operator } from '../../platform/operator';
import type { Facts, LegalDocument, Section } from './document';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

const CONTACT: Record<Language, string> = { en: 'Contact', es: 'Contacto' };

function section({ id, heading, points }: Section): Markup {
  return html`<h2 id="${id}">${heading}</h2>
    <ul>
      ${points.map((point) => point && html`<li>${point}</li>`)}
    </ul>`;
}

function contact(language: Language, { name, email, address }: Operator): Markup {
  return html`<h2 id="contact">${CONTACT[language]}</h2>
    <div class="card">
      <p><strong>${name}</strong></p>
      ${address && html`<p>${address}</p>`}
      ${email && html`<p><a href="mailto:${email}">${email}</a></p>`}
    </div>`;
}

async function show(
  c: Call,
  texts: Record<Language, (facts: Facts) => LegalDocument>,
): Promise<Response> {
  const { settings } = c.var.context;
  const language = pageLanguage(c);
  const operator = operatorOf(settings);
  const stores = settings.REVENUECAT_SECRET_KEY !== undefined;
  const { title, summary, sections } = texts[language]({ operator: operator.name, stores });
  const content = html`<div class="card"><p>${summary}</p></div>
    ${sections.map(section)} ${contact(language, operator)}`;
  return c.html(await page(language, title, content), 200, { Vary: 'Accept-Language' });
}

/** Plain pages, since the phone stores' listings must link to them. */
export const legalPages = new Hono<Env>()
  .get('/terms', (c) => show(c, TERMS))
  .get('/privacy', (c) => show(c, PRIVACY));
