import type { CatalogIndex } from '../catalog-index';

const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{1,4})?`;
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const WHEN = `(?:${DATE}(?: ?,)? ${TIME}|${TIME}(?: ?,)? ${DATE})`;
/** What WhatsApp puts before a copied or exported message, and Telegram above one. */
const SENDER = new RegExp(
  String.raw`^(?:\[ ?(?:${WHEN}|${TIME}) ?\]|${WHEN} -)[^:]{0,60}:|^[^:]{1,60}, \[${WHEN}\]$`,
  'i',
);

const LINK = /(?:https?:\/\/|www\.|\b[a-z]{2,30}\.(?:app|com|me)\/)\S*/gi;
const MONEY = String.raw`\d{1,6}(?:[.,]\d{2,3})?`;
const MONTH =
  'enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre|' +
  'january|february|march|april|may|june|july|august|september|october|november|december|' +
  'janeiro|fevereiro|março|maio|junho|julho|setembro|outubro|novembro|dezembro';
const WEEKDAY =
  'lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo|' +
  '(?:mon|tues|wednes|thurs|fri|satur|sun)day|feira|d[ií]a';
const HOUR = String.raw`\d{1,2}(?:\.\d\d)? ?(?:[ap]\.? ?m\b|h(?:rs?|s|oras|\d\d)?\b|o['’]?clock|(?:de la|da) (?:mañana|manhã|tarde|noche|noite))`;
/** In "MEX 3, 4 cada una a $5", the price is still to come. */
const EACH = String.raw`(?:c/u|cada|each)(?! (?:u[nm][ao]? )?(?:a |en |por )?(?:r?\$|£|\d))`;

/** Numbers that are not stickers. */
const NOISE = [
  // The album's own title, and group titles
  String.raw`\b(?:usa|eua|can) m[eé]x (?:can|usa) (?:20)?26\b`,
  String.raw`\b(?:somos|we are|mundial|copa|cup|fifa) 26\b`,
  String.raw`\b20\d\d[/-](?:20)?\d\d\b(?:[/-]\d\d\b)?|\b(?:champions|league|liga|mx|temporada|season) 2\d[/-]2\d\b`,
  String.raw`\b(?:grupo|group) (?:[a-l]\b|\d{1,2}\b(?! ?[,\d]))`,
  // In "Rep. Checa", the first word is not short for "repetidas"
  String.raw`\brep(?:[uú]blica?)?\.? ?(?:d(?:em[a-zá]*)?\b\.? ?)?(?:del? |d[oa] |of (?:the )?)?(?=congo|t?checa|[ck]orei?a)`,
  // Page labels
  String.raw`\b(?:p[aá]g(?:ina|e)?s?|pgs?|pp|p\.|hoja|folha|parte?)[.:]? ?\d{1,3}(?:(?: ?[-–—/] ?| (?:y|e|al?|and|to) )\d{1,3})?`,

  // Tallies
  String.raw`\b${MONEY} ?%|\b\d{1,3}[.,]\d ?%`,
  String.raw`[([] ?\d{1,4} ?(?:/|de|of) ?\d{1,4} ?[)\]]|\b\d{1,4}/\d{1,4}(?= ?:)`,
  String.raw`\b(?=\d)(?<=\btotal(?: de)?(?: [a-z]{1,12})? ?:? ?)\d{1,4}\b`,
  String.raw`\b(?=\d)(?<!\d(?:,| y| e| and) ?)\d{1,4} (?:(?:en |in |no )?total(?! ?:? ?\d)|estampas|cromos|figuritas|figurinhas|l[aá]minas|stickers|left)\b`,
  String.raw`\b\d{1,4} (?:unique|different|[uú]nic[ao]s|distint[ao]s|diferentes|sobres|packets|packs|pacot(?:es|inhos))\b`,
  String.raw`\b\d{1,3} ?(?:minutos|minutes|mins?|d[ií]as|days|años|anos|years|cuadras|km)\b`,
  // Prices and rates
  String.raw`\b\d{1,2}p\b|\b(?:precio|preço|price|hora|pago|(?:vendo|l[ao]s (?:compro|pago|dejo)) (?:a|en))s?:? ${MONEY}(?: o ${MONEY})?(?![:\d])|^[1-3]x1 (?=[a-z])`,
  String.raw`(?:^|(?<=each or ))\d{1,2} ?(?:x|por|for) ?(?=r?\$|£|€|\d+ (?:pesos|reais))|\b1 real\b(?! [abd-z])`,
  String.raw`(?:r?\$|£|\bs/\.?) ?${MONEY}|\b${MONEY} ?(?:[€$](?! ?\d)|(?:pesos?|mxn|usd|euros?|reais|soles|d[oó]lares|dollars?|cents?|centavos|varos|pence|quid|${EACH})\b)|€ ?${MONEY}`,
  String.raw`\b(?:cambio|doy|troco|dou|swap|trade|give) \d ?(?:x|por|for) ?(?:\d|cada|each)\b`,
  // Times and dates
  String.raw`\b(?:de|das|from) \d{1,2} ?(?:a|às|to|-) ?(?:${TIME}|${HOUR})`,
  String.raw`\b(?:${WEEKDAY}|actualizad[ao]|atualizad[ao]|updated)(?: al| el| em| on)?:? (?:${DATE}|\d{1,2}\b(?![:.]\d| ?[ap]\.? ?m\b| de ))|\(al ${DATE}\)`,
  String.raw`\b${TIME}|\b${HOUR}|(?:^| )(?:a las|às|at) \d{1,2}\b(?![:.h]\d)`,
  String.raw`\b\d{1,2}[/.-]\d{1,2}[/.-]20\d\d\b|(?<!/)\b[1-3]\d/0\d/2[5-9]\b|\b\d{1,2}(?:st|nd|rd|th)? (?:de |of )?(?:${MONTH})\b|\b(?:${MONTH}) \d{1,2}\b`,
  // Addresses
  String.raw`\b(?:av|avenida|calle|calzada|blvd|rua)\.? (?:[^\d\s,:]{1,20} ){0,3}#?\d{1,5}\b`,
  // Phone numbers
  String.raw`\b(?:tel[eé]fono|telefone|tel|celular|cel|phone|call|whats(?:app)?|wpp|wsp|zap)\b[ .:]{0,3}[+(]?\d[\d ()-]{5,20}`,
  String.raw`\+(?<!\d ?\+)\d(?:[ ()-]{0,2}\d){9,13}`,
  String.raw`\+\d{1,3}[ (-]{0,2}(?:\d )?\d{2,}[ )-]{0,2}\d{3,}[\d -]{0,12}|\d{7,}|\b0\d{4} \d{3} ?\d{3}\b`,
];
/** A list's own numbering, a short date or time, and a rate. Among plain numbers, these may be stickers. */
const BESIDE_TEAMS = String.raw`^(?!00)\d{1,3}(?:\.-|[.)]) ?(?=[^\d\s])|\b\d{1,2}[/-]\d{1,2}[/-]2[5-9]\b|^(?:[1-3]\d/0\d|\d{1,2}\.(?:00|30|45)|[1-3]x1)$`;
/** A full team's tally, and a group's. */
const TEAM_TALLIES = String.raw`(?<!/)\b20/20\b|\b(?=\d)(?<=\b(?:grupo|group) [a-l][ :·–—-]{1,3})\d\d?(?:/\d\d)?$`;
/** Four digits make a phone number or a year, unless the album's own numbers go that high. */
const FOUR_DIGITS = String.raw`(?:\(\d{2,3}\) ?|\b\d{2,3}[ -])?\b(?:9[ .](?=\d{4}))?\d{3,5}[ -]\d{4}\b|\b(?:19|20)\d\d\b`;

/** A short piece in quotes is kept whole: it may be a number such as "PG 3". */
const QUOTED_NUMBER = '"[^"]{1,20}"';

/** WhatsApp's mark for what has been crossed off. The team inside still leads the numbers after it. */
const STRUCK_OUT = /(?<!\d)~(?! )[^~]{1,200}~(?!\d)/g;

const SUPERSCRIPTS = /[²³¹⁰⁴-⁹]+/g;
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F|\u20E3/g;

/** One space between words, ordinary letters and digits, and no sender or timestamp. */
export function tidy(line: string): string {
  return line
    .replace(SUPERSCRIPTS, '($&)')
    .replaceAll('🔟', '10')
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

/** Nine to thirteen digits in groups, of which the first is no sticker. */
function isPhoneNumber(line: string, highest: number): boolean {
  return /^(?:\d[ .-]?){9,13}$/.test(line) && parseInt(line) > highest;
}

/** Blanks the noise in a tidy line. What remains keeps its place. */
export function noiseRemover({ catalog, highest, plain }: CatalogIndex): (line: string) => string {
  const progress = String.raw`(?<![/,] ?)\b\d{1,4} ?(?:/|de|of) ?(?:${catalog.totalStickers}|980|994)\b(?! ?[/,])`;
  const patterns = [
    QUOTED_NUMBER,
    ...NOISE,
    progress,
    ...(plain ? [] : [BESIDE_TEAMS, TEAM_TALLIES]),
    ...(highest < 1000 ? [FOUR_DIGITS] : []),
  ];
  const noise = new RegExp(patterns.join('|'), 'gi');
  const blank = (text: string): string => ' '.repeat(text.length);
  return (line) =>
    (isPhoneNumber(line, highest) ? '' : line)
      .replace(LINK, blank)
      .replace(STRUCK_OUT, (struck) => struck.replace(/\d/g, ' '))
      .replace(/(^| )\*(?! )([^*]{1,200})\*(?!\d)/g, (bold, before: string, inside: string) =>
        /^\d+,? $/.test(inside) ? bold : `${before} ${inside} `,
      )
      .replace(noise, (text) => (text.startsWith('"') ? text : blank(text)));
}
