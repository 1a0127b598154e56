import { html } from 'hono/html';
import type { Language } from '@sticker-trade/core/accounts/profile';
import type { Markup } from '../../platform/http/page';
import type { Mailer } from '../../platform/mail';
import { PAGE_TEXTS } from './page-texts';

function field(label: string, attributes: Markup, problem?: string): Markup {
  const flagged = problem && html`aria-invalid="true" aria-describedby="problem" autofocus`;
  return html`<label>${label} <input required ${attributes} ${flagged} /></label>
    ${problem && html`<p id="problem" class="error" role="alert">${problem}</p>`}`;
}

export function emailForm(language: Language, email = '', problem?: string): Markup {
  const texts = PAGE_TEXTS[language];
  const input = html`name="email" type="email" autocomplete="email" value="${email}"`;
  return html`<ul>
      ${texts.facts.map((fact) => html`<li>${fact}</li>`)}
    </ul>
    <p><a href="/my-data">${texts.keepCopy}</a></p>
    <form class="card" method="post" action="?lang=${language}">
      <p>${texts.intro}</p>
      ${field(texts.email, input, problem)}
      <button>${texts.sendCode}</button>
    </form>`;
}

export function codeForm(
  language: Language,
  email: string,
  delivery: Mailer['delivery'],
  problem?: string,
): Markup {
  const texts = PAGE_TEXTS[language];
  const input = html`name="code" inputmode="numeric" autocomplete="one-time-code"`;
  return html`<form class="card" method="post" action="?lang=${language}">
      <p>${texts.sent[delivery](email)}</p>
      <input type="hidden" name="email" value="${email}" />
      ${field(texts.code, input, problem)}
      <button class="danger">${texts.confirm}</button>
    </form>
    <p><a href="?lang=${language}">${texts.again}</a></p>`;
}
