import path from 'node:path';

const MODULE_PATH = '/audit-modules';
const preparedPages = new WeakSet();

/** Returns `{rule, message}` for every layout violation on page. Works while page is offline. */
export async function auditPage(page) {
  if (!preparedPages.has(page)) {
    preparedPages.add(page);
    await page.route(`**${MODULE_PATH}/*.js`, (route) =>
      route.fulfill({ path: path.join(__dirname, 'audit', path.basename(route.request().url())) }),
    );
  }
  return page.evaluate(`import('${MODULE_PATH}/index.js').then((audit) => audit.auditDocument())`);
}
