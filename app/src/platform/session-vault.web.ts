/**
 * Each window stays with the account it opened with (`sessionStorage`), and a new window starts
 * as the latest one to sign in (`localStorage`). Two windows can therefore be two people.
 */
const KEY = 'session';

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
  if (localStorage.getItem(KEY) === sessionStorage.getItem(KEY)) localStorage.removeItem(KEY);
  // Empty, not absent: a signed-out window must not turn into another window's person on reload.
  sessionStorage.setItem(KEY, '');
  return Promise.resolve();
}
