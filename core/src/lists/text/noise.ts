import type { CatalogIndex } from '../catalog-index';

const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{1,4})?`;
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const WHEN = `(?:${DATE},? ${TIME}|${TIME},? ${DATE})`;
/** What WhatsApp puts before a copied or exported message. */
const SENDER = new RegExp(String.raw`^(?:\[ ?(?:${WHEN}|${TIME}) ?\]|${WHEN} -)[^:]{0,60}:`, 'i');

const LINK = /(?:https?:\/\/|www\.)\S+/gi;
const MONEY = String.raw`\d{1,6}(?:[.,]\d{2,3})?`;
const MONTH =
  'enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre|' +
  'january|february|march|april|may|june|july|august|september|october|november|december|' +
  'janeiro|fevereiro|março|maio|junho|julho|setembro|outubro|novembro|dezembro';

/** Numbers that are not stickers. */
const NOISE = [
  // The album's own title, and group titles
  String.raw`\b(?:usa|eua|can) m[eé]x (?:can|usa) (?:20)?26\b`,
  String.raw`\b(?:somos|we are|mundial|copa|cup|fifa) 26\b`,
  String.raw`\b20\d\d[/-](?:20)?\d\d\b`,
  String.raw`\b(?:grupo|group) [a-l]\b`,
  // Page labels
  String.raw`\b(?:p[aá]g(?:ina|e)?s?|pgs?|pp)\.? ?\d{1,3}(?: ?[-–/] ?\d{1,3})?`,

  // Tallies
  String.raw`\b${MONEY} ?%|\b\d{1,3}[.,]\d ?%`,
  String.raw`[([] ?\d{1,4} ?(?:/|de|of) ?\d{1,4} ?[)\]]|\b\d{1,4}/\d{1,4}(?= ?:)`,
  String.raw`\b(?=\d)(?<=\btotal(?: de)?(?: [a-z]{1,12})? ?:? ?)\d{1,4}\b`,
  String.raw`\b\d{1,4} (?:en total|in total|no total|estampas|cromos|figuritas|figurinhas|l[aá]minas|stickers|sobres|packets|packs|pacotes)\b`,
  // Prices and rates
  String.raw`(?:r?\$|£|\bs/\.?) ?${MONEY}|\b${MONEY} ?(?:[€$](?! ?\d)|(?:pesos?|mxn|usd|euros?|reais|soles|d[oó]lares|dollars?|cents?|c/u|cada|each)\b)|€ ?${MONEY}`,
  String.raw`\b(?:cambio|troco|swap|trade) \d ?(?:x|por|for) ?\d\b`,
  // Times and dates
  String.raw`\b${TIME}|\b\d{1,2}(?:\.\d\d)? ?(?:[ap]\.? ?m\b|h(?:rs?|s|oras|\d\d)?\b)|(?:^| )(?:a las|às|at) \d{1,2}\b(?![:.h]\d)`,
  String.raw`\b\d{1,2}[/.-]\d{1,2}[/.-]20\d\d\b|\b\d{1,2}(?:st|nd|rd|th)? (?:de |of )?(?:${MONTH})\b|\b(?:${MONTH}) \d{1,2}\b`,
  // Phone numbers
  String.raw`\b(?:tel[eé]fono|telefone|tel|celular|cel|phone|call|whats(?:app)?|wpp|wsp|zap)\b[ .:]{0,3}[+(]?\d[\d ()-]{5,20}`,
  String.raw`\+\d{1,3}[ (-]{0,2}(?:\d )?\d{2,}[ )-]{0,2}\d{3,}[\d -]{0,12}|\d{7,}`,
];
/** A list's own numbering and a short date. In an album of plain numbers, both may be stickers. */
const BESIDE_TEAMS = String.raw`^\d{1,3}[.)] (?=[^\d\s])|\b\d{1,2}/\d{1,2}/2[5-9]\b`;
/** Four digits make a phone number or a year, unless the album's own numbers go that high. */
const FOUR_DIGITS = String.raw`(?:\(\d{2,3}\) ?|\b\d{2,3}[ -])?\b\d{3,5}[ -]\d{4}\b|\b(?:19|20)\d\d\b`;

/** A short piece in quotes is kept whole: it may be a number such as "PG 3". */
const QUOTED_NUMBER = '"[^"]{1,20}"';

const SUPERSCRIPTS = /[²³¹⁰⁴-⁹]+/g;
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F|\u20E3/g;

/** One space between words, ordinary letters and digits, and no sender or timestamp. */
export function tidy(line: string): string {
  return line
    .replace(SUPERSCRIPTS, '($&)')
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(SENDER, '')
    .trim();
}

export function hasLink(line: string): boolean {
  return line.search(LINK) >= 0;
}

/** Blanks the noise in a tidy line. What remains keeps its place. */
export function noiseRemover({ catalog, highest, plain }: CatalogIndex): (line: string) => string {
  const progress = String.raw`(?<![/,] ?)\b\d{1,4} ?(?:/|de|of) ?(?:${catalog.totalStickers}|980|994)\b(?! ?[/,])`;
  const patterns = [
    QUOTED_NUMBER,
    ...NOISE,
    progress,
    ...(plain ? [] : [BESIDE_TEAMS]),
    ...(highest < 1000 ? [FOUR_DIGITS] : []),
  ];
  const noise = new RegExp(patterns.join('|'), 'gi');
  const blank = (text: string): string => ' '.repeat(text.length);
  return (line) =>
    line
      .replace(LINK, blank)
      .replace(/(^| )\*([^*]{1,200})\*(?!\d)/g, (bold, before: string, inside: string) =>
        /^\d+,? $/.test(inside) ? bold : `${before} ${inside} `,
      )
      .replace(noise, (text) => (text.startsWith('"') ? text : blank(text)));
}
