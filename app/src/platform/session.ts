import type { Session } from '@sticker-trade/core/accounts/sign-in';
import { create } from 'zustand';
import { forgetQueries, restoreQueries } from './query-client';
import { eraseSession, readSession, writeSession } from './session-vault';

interface SessionState {
  session: Session | null;
  /** True after a sign-out that the person asked for, as opposed to a sign-in that ran out. */
  leftByChoice: boolean;
  /** True after the server ended the sign-in because the account is suspended. */
  suspended: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  leftByChoice: false,
  suspended: false,
}));

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

export function currentSession(): Session | null {
  return useSessionStore.getState().session;
}

/** A hook for something that each sign-in has its own of, so that no account meets another's. */
export function perSignIn<Value>(make: (session: Session | null) => Value): () => Value {
  const signedOut = {};
  const values = new WeakMap<object, Value>();
  return function useValue() {
    const session = useSession();
    const value = values.get(session ?? signedOut) ?? make(session);
    values.set(session ?? signedOut, value);
    return value;
  };
}

async function enter(session: Session): Promise<void> {
  await restoreQueries(session.userId);
  useSessionStore.setState({ session, leftByChoice: false, suspended: false });
}

/** Takes up the saved sign-in, and its saved data, without asking the server. */
export async function resumeSession(): Promise<void> {
  const saved = await readSession();
  if (saved) await enter(JSON.parse(saved) as Session);
}

export async function startSession(session: Session): Promise<void> {
  await writeSession(JSON.stringify(session));
  await enter(session);
}

/** Drops the token and the copies of server data. Queued work stays under its account. */
export async function endSession({
  byChoice,
  suspended = false,
}: {
  byChoice: boolean;
  suspended?: boolean;
}): Promise<void> {
  const session = currentSession();
  if (!session) return;
  useSessionStore.setState({ session: null, leftByChoice: byChoice, suspended });
  await Promise.all([eraseSession(), forgetQueries(session.userId)]);
}
