import { accepts } from 'hono/accepts';
import { html, raw } from 'hono/html';
import { LANGUAGES, type Language } from '@sticker-trade/core/accounts/profile';
import { PAGE_STYLE } from './page-style';
import type { Call } from './request';

/** Made with Hono's `html` template, which escapes every value put into it. */
export type Markup = ReturnType<typeof html>;

const OTHER_LANGUAGE = {
  en: { code: 'es', name: 'Español' },
  es: { code: 'en', name: 'English' },
};

const FOOTER: Record<Language, Record<string, string>> = {
  en: { '/terms': 'Terms', '/privacy': 'Privacy', '/delete-account': 'Delete your account' },
  es: { '/terms': 'Términos', '/privacy': 'Privacidad', '/delete-account': 'Eliminar tu cuenta' },
};

/** The language that the address asks for with `?lang=`, else the reader's own, else the browser's. */
export function pageLanguage(c: Call, readers?: Language): Language {
  const browser = accepts(c, { header: 'Accept-Language', supports: [], default: 'en', match });
  return known(c.req.query('lang')) ?? readers ?? known(browser) ?? 'en';
}

function known(tag = ''): Language | undefined {
  return LANGUAGES.find((language) => language === tag.toLowerCase().split('-')[0]);
}

function match(wishes: { type: string; q: number }[]): string {
  return wishes.sort((a, b) => b.q - a.q).find(({ type }) => known(type))?.type ?? '';
}

/**
 * The frame of every page that the server makes itself. Plain elements come out in the product's
 * look, and so do the classes `card`, `quiet`, `error` and, on a button, `danger`. Under the site's
 * `no-referrer` a form would post with no origin, which a local server refuses.
 */
export function page(language: Language, title: string, content: Markup): Markup {
  const other = OTHER_LANGUAGE[language];
  const links = Object.entries(FOOTER[language]).map(
    ([path, label]) => html`<a href="${path}?lang=${language}">${label}</a>`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="referrer" content="same-origin" />
      <meta name="color-scheme" content="light dark" />
      <title>${title} · Sticker Trade</title>
      <link rel="icon" href="/icons/192.png" />
      ${raw(`<style>${PAGE_STYLE}</style>`)}
      <header>
        <div>
          <a class="brand" href="/">Sticker Trade</a>
          <a href="?lang=${other.code}" lang="${other.code}">${other.name}</a>
        </div>
        <h1>${title}</h1>
      </header>
      <main>${content}</main>
      <footer>${links}</footer>
    </html>`;
}
