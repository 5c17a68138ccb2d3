const handlersByType = new Map();

/** Calls `handler(payload)` for each socket event of `type`; returns the unsubscriber. */
export function subscribeToEvent(type, handler) {
  if (!handlersByType.has(type)) handlersByType.set(type, new Set());
  handlersByType.get(type).add(handler);
  return () => {
    handlersByType.get(type).delete(handler);
  };
}

/** Subscribes each `{type: handler}` entry of `handlers`; returns one unsubscriber for all. */
export function subscribeToEvents(handlers) {
  const unsubscribers = Object.entries(handlers).map(([type, handler]) =>
    subscribeToEvent(type, handler),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function emitEvent(type, payload) {
  handlersByType.get(type)?.forEach((handler) => handler(payload));
}
