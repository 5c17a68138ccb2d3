/** Returns the address of the development API on the host that served the bundle. */
export function getDevApiUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
