import { PHOTO, type Example } from '../access-matrix';
import { UPGRADE, type RawRequest } from '../raw-request';
import { BARE, type Schema } from './values';
import { variants, type Dice } from './variants';

export interface Operation {
  parameters?: { in: 'path' | 'query'; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema?: Schema }> };
}

interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

interface Materials {
  example: Example;
  photo: Buffer;
  dice: Dice;
  /** Of people in another state than the example's sender. */
  otherTokens: string[];
}

const HEADER_NAMES = [
  ...['Authorization', 'Idempotency-Key', 'Content-Type', 'Content-Encoding', 'User-Agent', 'Host'],
  ...['Accept-Encoding', 'Accept-Language', 'If-None-Match', 'Origin', 'X-Forwarded-For', 'Range'],
];
const HEADER_VALUES = [
  ...['', '\xff\xfe', 'x'.repeat(8000), ';q=,;=*', '__proto__', 'Bearer e30.e30.', '1e999'],
  ...[
    'multipart/form-data',
    'application/json; charset=utf-16',
    'gzip',
    'bytes=9-1',
    '[::1',
    '::%',
  ],
];
const HEADERS: Record<string, string>[] = [
  ...HEADER_NAMES.flatMap((name) => HEADER_VALUES.map((value) => ({ [name]: value }))),
  UPGRADE,
  { ...UPGRADE, 'Sec-WebSocket-Key': '' },
];

export const FORM = 'application/x-www-form-urlencoded';

const DEPTH = 100_000;
const BROKEN_JSON = [
  ...['', '{', '\ufeff{}', '{"__proto__":{"adult":true}}'].map((text) => Buffer.from(text)),
  Buffer.from([0x22, 0xff, 0x22]),
];

function toJson(value: unknown): string {
  return JSON.stringify(value).replace(new RegExp(`"${BARE}([^"]*)"`, 'g'), '$1');
}

function toUrlPart(value: unknown): string {
  const text = typeof value === 'string' ? value.replace(BARE, '') : toJson(value);
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function toForm(fields: unknown): string {
  return Object.entries(fields ?? {})
    .map(([name, value]) => `${name}=${toUrlPart(value)}`)
    .join('&');
}

/**
 * Requests for one operation of the reference. Each is the example, which is known to reach the
 * handler's last step, with one parameter, field or header changed.
 */
export function* requestsFor(
  route: string,
  { parameters = [], requestBody }: Operation,
  { example, photo, dice, otherTokens }: Materials,
): Generator<RawRequest> {
  const [method = '', pattern = ''] = route.split(' ');
  const [type = 'application/json'] = Object.keys(requestBody?.content ?? {});
  const encode = type === FORM ? toForm : toJson;
  function changed(change: Parts): RawRequest {
    const { params = {}, query, headers, body }: Parts = { ...example, ...change };
    const path = pattern.replace(/:(\w+)/g, (_, name: string) => toUrlPart(params[name]));
    const bytes = body === PHOTO ? photo : body;
    return {
      method,
      path: `${path}?${toForm(query)}`,
      headers: { 'Content-Type': type, ...headers },
      body: bytes === undefined || Buffer.isBuffer(bytes) ? bytes : encode(bytes),
    };
  }

  yield changed({});
  for (const token of dice.some(otherTokens)) {
    yield changed({ headers: { Authorization: `Bearer ${token}` } });
  }
  for (const headers of dice.some(HEADERS)) yield changed({ headers });
  for (const { in: place, name, schema } of parameters) {
    const part = place === 'path' ? 'params' : 'query';
    for (const value of variants(schema, example[part]?.[name], dice)) {
      yield changed({ [part]: { ...example[part], [name]: value } });
    }
  }
  if (!requestBody) return;
  const schema = requestBody.content[type]?.schema;
  const nested = Buffer.from(`${'{"a":'.repeat(DEPTH)}0${'}'.repeat(DEPTH)}`);
  const bodies = schema
    ? [nested, ...dice.some(BROKEN_JSON), ...variants(schema, example.body, dice)]
    : [...BROKEN_JSON, photo.subarray(0, 3), photo.subarray(0, -20)];
  for (const body of bodies) yield changed({ body });
}
