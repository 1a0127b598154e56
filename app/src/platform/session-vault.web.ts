/**
 * Each window stays with the account it opened with (`sessionStorage`), and a new window starts
 * as the latest one to sign in (`localStorage`). Two windows can therefore be two people.
 */
const KEY = 'session';

const erasures = new BroadcastChannel('session-erased');

export function readSession(): Promise<string | null> {
  const session = sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
  if (session) sessionStorage.setItem(KEY, session);
  return Promise.resolve(session === '' ? null : session);
}

export function writeSession(session: string): Promise<void> {
  sessionStorage.setItem(KEY, session);
  localStorage.setItem(KEY, session);
  return Promise.resolve();
}

export function eraseSession(): Promise<void> {
  erasures.postMessage(sessionStorage.getItem(KEY));
  if (localStorage.getItem(KEY) === sessionStorage.getItem(KEY)) localStorage.removeItem(KEY);
  // Empty, not absent: a signed-out window must not turn into another window's person on reload.
  sessionStorage.setItem(KEY, '');
  return Promise.resolve();
}

/** Tells when another window ends this one's sign-in, of which the server may not have heard. */
export function watchSessionErased(onErased: () => void): () => void {
  const listener = ({ data }: MessageEvent<unknown>): void => {
    if (data === sessionStorage.getItem(KEY)) onErased();
  };
  erasures.addEventListener('message', listener);
  return () => erasures.removeEventListener('message', listener);
}
