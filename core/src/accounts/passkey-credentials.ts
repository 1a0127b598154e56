import * as v from 'valibot';

// The parts of a WebAuthn credential's JSON form that the server verifies.

const base64url = v.pipe(v.string(), v.regex(/^[\w-]+=*$/, 'Expected base64url'));

const credential = { id: base64url, rawId: base64url, type: v.literal('public-key') };

export const passkeyAttestationSchema = v.object({
  ...credential,
  response: v.object({ clientDataJSON: base64url, attestationObject: base64url }),
});
export type PasskeyAttestation = v.InferOutput<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = v.object({
  ...credential,
  response: v.object({
    clientDataJSON: base64url,
    authenticatorData: base64url,
    signature: base64url,
  }),
});
export type PasskeyAssertion = v.InferOutput<typeof passkeyAssertionSchema>;

/** WebAuthn's own options, passed to the authenticator as they are. */
export const passkeyOptionsSchema = v.looseObject({ challenge: v.string() });
