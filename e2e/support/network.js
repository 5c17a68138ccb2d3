/**
 * Each helper takes `path`, an exact API path such as '/clubs' or a RegExp, and returns a function
 * that restores normal traffic.
 */
async function interceptRequests(page, path, handleRoute) {
  const matchesUrl = ({ pathname }) =>
    path instanceof RegExp ? path.test(pathname) : pathname === path;
  const handler = (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? handleRoute(route)
      : route.fallback();
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

function disableRequestTimeouts() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {}, configurable: true });
}

/** Loading state: requests stay pending, and never time out, until traffic is restored. */
export async function holdRequests(page, path) {
  await page.addInitScript(disableRequestTimeouts);
  await page.evaluate(disableRequestTimeouts);
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, path, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Error state: the server answers with an error body. */
export function failRequests(page, path, { status = 500, code = 'server_error' } = {}) {
  const json = { code, message: 'Injected failure.' };
  return interceptRequests(page, path, (route) => route.fulfill({ status, json }));
}

/** Unreachable server: API requests and new sockets fail, while the page itself still reloads. */
export async function disconnectApi(page) {
  let isDisconnected = true;
  await page.routeWebSocket(/\/ws/, (socket) =>
    isDisconnected ? socket.close() : socket.connectToServer(),
  );
  const restoreRequests = await interceptRequests(page, /./, (route) => route.abort());
  return () => {
    isDisconnected = false;
    return restoreRequests();
  };
}

/** Offline state: airplane mode for the browser of page. */
export async function goOffline(page) {
  await page.context().setOffline(true);
  return () => page.context().setOffline(false);
}
