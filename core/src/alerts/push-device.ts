import * as v from 'valibot';

export const PUSH_CHANNELS = ['expo', 'web'] as const;
export type PushChannel = (typeof PUSH_CHANNELS)[number];

/** Base64url text of exactly that many bytes. */
function keySchema(bytes: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}={0,2}$`)));
}

const webPushKeysSchema = v.object({ p256dh: keySchema(65), auth: keySchema(16) });
export type WebPushKeys = v.InferOutput<typeof webPushKeysSchema>;

/** In ASCII, so that the longest still fits in an index. */
const tokenSchema = v.pipe(v.string(), v.regex(/^[!-~]+$/, 'Not a push token'), v.maxLength(2000));

/** Where a phone or a browser is reached. A browser's token is its subscription's endpoint. */
export const pushDeviceSchema = v.variant('channel', [
  v.object({ channel: v.literal('expo'), token: tokenSchema }),
  v.object({ channel: v.literal('web'), token: tokenSchema, keys: webPushKeysSchema }),
]);
export type PushDevice = v.InferOutput<typeof pushDeviceSchema>;

export const pushKeySchema = v.object({ publicKey: v.string() });
