import { resolve } from 'node:path';
import envPaths from 'env-paths';
import proxyAddress from 'proxy-addr';
import * as v from 'valibot';
import phoneApp from '@sticker-trade/core/accounts/phone-app.json' with { type: 'json' };
import { isLoopbackName } from './http/addresses';
import { OperatorError } from './operator-error';

const text = v.optional(v.string());

function url(...protocols: string[]): v.GenericSchema<string | undefined> {
  return v.optional(
    v.pipe(
      v.string(),
      v.check(
        (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1)),
        `must be an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
      ),
    ),
  );
}

const port = v.pipe(
  v.string(),
  v.check((value) => /^\d+$/.test(value) && Number(value) < 65_536, 'must be from 0 to 65535'),
  v.transform(Number),
);

const flag = v.pipe(
  v.optional(v.string(), 'false'),
  v.toLowerCase(),
  v.picklist(['true', '1', 'false', '0'], 'must be true or false'),
  v.transform((value) => value === 'true' || value === '1'),
);

function areAddressRanges(ranges: string[]): boolean {
  try {
    proxyAddress.compile(ranges);
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = v.object({
  PORT: v.optional(port, '3000'),
  HOST: text,
  DATA_DIR: v.pipe(
    v.optional(v.string(), envPaths('sticker-trade', { suffix: '' }).data),
    v.transform((path) => resolve(path)),
  ),
  DATABASE_URL: url('postgres', 'postgresql'),
  PUBLIC_URL: url('https', 'http'),
  TRUSTED_PROXIES: v.pipe(
    v.optional(v.string(), 'loopback,uniquelocal'),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    v.check(
      areAddressRanges,
      'must be addresses or ranges like 10.0.0.0/8, with commas between them',
    ),
  ),
  WEB_DIR: text,
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
  ),

  // Mail
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: text,

  // Phone apps
  APP_ID: v.optional(v.string(), phoneApp.id),
  APPLE_TEAM_ID: text,
  ANDROID_CERT_SHA256: v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase())),
      v.everyItem(
        (fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint),
        'must be SHA-256 fingerprints like 14:6D:E9:..., with commas between them',
      ),
    ),
  ),

  // Billing and push
  EVERYONE_PRO: flag,
  PRO_INSTRUCTIONS: text,
  REVENUECAT_SECRET_KEY: text,
  REVENUECAT_WEBHOOK_AUTH: text,
  REVENUECAT_IOS_KEY: text,
  REVENUECAT_ANDROID_KEY: text,
  REVENUECAT_ENTITLEMENT: v.optional(v.string(), 'pro'),
  REVENUECAT_ALLOW_SANDBOX: flag,
  REVENUECAT_URL: v.pipe(
    url('https', 'http'),
    v.transform((value) => value ?? 'https://api.revenuecat.com'),
  ),
  EXPO_ACCESS_TOKEN: text,
  EXPO_PUSH_URL: v.pipe(
    url('https', 'http'),
    v.transform((value) => value ?? 'https://exp.host'),
  ),
  WEB_PUSH_ORIGINS: text,

  // Safety
  OPERATOR_NAME: text,
  OPERATOR_EMAIL: v.optional(v.pipe(v.string(), v.trim(), v.rfcEmail('must be an email address'))),
  OPERATOR_ADDRESS: text,

  // Storage and metrics
  S3_BUCKET: text,
  S3_ENDPOINT: url('https', 'http'),
  S3_REGION: v.optional(v.string(), 'us-east-1'),
  METRICS_PORT: v.optional(port),
  METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
});

export type Environment = Record<string, string | undefined>;

export interface Settings extends v.InferOutput<typeof environmentSchema> {
  /** Public when `PUBLIC_URL` is set. */
  mode: 'local' | 'public';
  /** A local server that also answers the local network. */
  lan: boolean;
  demo: boolean;
}

/** Validates the environment. A setting that is empty counts as absent. */
export function readSettings(
  environment: Environment,
  { lan = false, demo = false } = {},
): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = v.safeParse(environmentSchema, Object.fromEntries(given));
  if (!result.success) {
    const [issue] = result.issues;
    throw new OperatorError(`The setting ${v.getDotPath(issue) ?? ''} ${issue.message}.`);
  }
  const { PUBLIC_URL, REVENUECAT_SECRET_KEY, REVENUECAT_WEBHOOK_AUTH } = result.output;
  if (REVENUECAT_SECRET_KEY && !REVENUECAT_WEBHOOK_AUTH) {
    throw new OperatorError(
      'With REVENUECAT_SECRET_KEY set, REVENUECAT_WEBHOOK_AUTH is needed to hear of refunds.',
    );
  }
  if (PUBLIC_URL === undefined) return { ...result.output, mode: 'local', lan, demo };

  const { origin, pathname } = new URL(PUBLIC_URL);
  if (pathname !== '/') throw new OperatorError(`PUBLIC_URL must have no path: use ${origin}.`);
  return { ...result.output, PUBLIC_URL: origin, mode: 'public', lan, demo };
}

/** The address to listen on. Refuses settings under which serving would be unsafe. */
export function listenHost({ mode, lan, HOST, SMTP_URL }: Settings): string {
  if (mode === 'public' && SMTP_URL === undefined) {
    throw new OperatorError('With PUBLIC_URL set, SMTP_URL is needed to mail sign-in codes.');
  }
  if (mode === 'public' || lan) return HOST ?? '0.0.0.0';
  if (HOST !== undefined && !isLoopbackName(HOST)) {
    throw new OperatorError(
      `HOST=${HOST} would open a local server to others. Set PUBLIC_URL, or pass --lan to try it on a phone.`,
    );
  }
  return HOST ?? '127.0.0.1';
}

/** Where links in mails point. */
export function siteUrl({ PUBLIC_URL, PORT }: Settings): string {
  return PUBLIC_URL ?? `http://localhost:${PORT}`;
}
