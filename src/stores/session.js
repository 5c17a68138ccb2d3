import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

const SIGNED_OUT = {
  status: 'signedOut',
  tokens: null,
  userId: null,
  isSuspended: false,
  suspensionReason: '',
};

const signOutHandlers = new Set();
let tokenStorage;

/** `status` is `idle` until the stored tokens are read, then `signedIn` or `signedOut`. */
export const useSession = create(() => ({ ...SIGNED_OUT, status: 'idle' }));

function setSignedIn(tokens) {
  useSession.setState({
    status: 'signedIn',
    tokens,
    userId: jwtDecode(tokens.accessToken).user_id,
  });
}

export async function restoreSession(storage) {
  tokenStorage = storage;
  try {
    const tokens = await storage.readTokens();
    if (tokens) setSignedIn(tokens);
    else useSession.setState(SIGNED_OUT);
  } catch (error) {
    console.warn('Stored tokens are unreadable; starting signed out.', error);
    useSession.setState(SIGNED_OUT);
  }
}

/** Starts a session, or replaces the tokens of the current one. */
export async function saveTokens(tokens) {
  setSignedIn(tokens);
  await tokenStorage.writeTokens(tokens);
}

export function markSuspended(suspensionReason = '') {
  useSession.setState({ isSuspended: true, suspensionReason });
}

/** Registers a `handler` that clears account data from the device; returns its unsubscriber. */
export function onSignOut(handler) {
  signOutHandlers.add(handler);
  return () => signOutHandlers.delete(handler);
}

/** Ends the session on this device only. `signOut` in api/auth also revokes it on the server. */
export async function clearSession() {
  useSession.setState(SIGNED_OUT);
  const handlers = [tokenStorage.deleteTokens, ...signOutHandlers];
  await Promise.allSettled(handlers.map(async (handler) => handler()));
}
