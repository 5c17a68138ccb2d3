import { focusManager, onlineManager } from '@tanstack/react-query';

import { getApiAdapters, publicClient } from './client';

// The server refuses with these statuses when the session has ended already.
const ENDED_STATUSES = [401, 403];

let lastTask = Promise.resolve();

/** Runs `task(tokenStorage)` after earlier ones, since each reads and then rewrites the list. */
function enqueueTask(task) {
  lastTask = lastTask
    .then(() => task(getApiAdapters().tokenStorage))
    .catch((error) => console.warn('The pending revocations are inaccessible.', error));
  return lastTask;
}

function updateRevocations(update) {
  return enqueueTask(async (storage) =>
    storage.writeRevocations(update(await storage.readRevocations())),
  );
}

/** Stores `refreshToken` until the server has ended its session. */
export function addRevocation(refreshToken) {
  return updateRevocations((refreshTokens) => [...refreshTokens, refreshToken]);
}

async function sendRevocation(refreshToken) {
  try {
    // Only an access token can sign out, and the last one may have expired.
    const config = { isRevocation: true };
    const { data } = await publicClient.post('/auth/refresh', { refreshToken }, config);
    const headers = { Authorization: `Bearer ${data.accessToken}` };
    await publicClient.post('/auth/sign-out', undefined, { ...config, headers });
  } catch (error) {
    if (!ENDED_STATUSES.includes(error.status)) return;
  }
  await updateRevocations((refreshTokens) =>
    refreshTokens.filter((other) => other !== refreshToken),
  );
}

/** Ends each stored session on the server, which also deletes its device token. */
export async function sendRevocations() {
  if (!onlineManager.isOnline()) return;
  const refreshTokens = await enqueueTask((storage) => storage.readRevocations());
  await Promise.all((refreshTokens ?? []).map(sendRevocation));
}

/** Sends the revocations now, on reconnect and on foreground; returns the unsubscriber. */
export function watchRevocations() {
  sendRevocations();
  const unsubscribers = [
    onlineManager.subscribe(sendRevocations),
    focusManager.subscribe((isFocused) => isFocused && sendRevocations()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
