export function createSocket(url) {
  return new WebSocket(url);
}
