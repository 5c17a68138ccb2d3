import { randomUUID } from 'expo-crypto';

/** Returns the client-generated id that makes a retried write idempotent. */
export function createId() {
  return randomUUID();
}
