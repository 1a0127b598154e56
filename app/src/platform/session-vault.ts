import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'session';

export function readSession(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function writeSession(session: string): Promise<void> {
  return setItemAsync(KEY, session);
}

export function eraseSession(): Promise<void> {
  return deleteItemAsync(KEY);
}

/** A phone has no other window to sign out in. */
export const watchSessionErased: (onErased: () => void) => () => void = () => () => undefined;
