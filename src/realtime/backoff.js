const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure, and varies by half so that clients do not retry in step. */
export function getBackoffDelay(failureCount) {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
