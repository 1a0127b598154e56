import type {
  PasskeyAssertion,
  PasskeyAttestation,
} from '@sticker-trade/core/accounts/passkey-credentials';
import { create, get, isSupported } from 'react-native-passkeys';
import { SERVER_ADDRESS } from './server-address';

/** A passkey belongs to a domain name, so a server reached by its IP address can have none. */
export function passkeysWork(): boolean {
  return isSupported() && !/^[\d.]+$|^\[/.test(new URL(SERVER_ADDRESS).hostname);
}

/** Browsers name a dismissed prompt `NotAllowedError`; both phones say `UserCancelled`. */
function nullIfDismissed(error: unknown): null {
  if (/NotAllowedError|User ?Cancelled|canceled/i.test(String(error))) return null;
  throw error;
}

/** Asks the device for a new passkey, with the server's options. Null if the person backs out. */
export function createPasskey(options: object): Promise<PasskeyAttestation | null> {
  return create(options as Parameters<typeof create>[0]).catch(nullIfDismissed);
}

/** Asks the device to sign the server's challenge. Null if the person backs out. */
export function signWithPasskey(options: object): Promise<PasskeyAssertion | null> {
  return get(options as Parameters<typeof get>[0]).catch(nullIfDismissed);
}
