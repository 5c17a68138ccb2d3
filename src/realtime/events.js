const handlersByType = new Map();

/** Calls `handler(payload)` for each socket event of `type`; returns the unsubscriber. */
export function subscribeToEvent(type, handler) {
  if (!handlersByType.has(type)) handlersByType.set(type, new Set());
  handlersByType.get(type).add(handler);
  return () => {
    handlersByType.get(type).delete(handler);
  };
}

export function emitEvent(type, payload) {
  handlersByType.get(type)?.forEach((handler) => handler(payload));
}
