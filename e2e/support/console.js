const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Returns the console's login page in a desktop browser context of its own. */
export async function openConsole({ browser, stack }, locale = 'en-US') {
  const page = await browser.newPage({ baseURL: stack.apiUrl, viewport: DESKTOP_VIEWPORT, locale });
  await page.goto('/console/');
  return page;
}

/** Submits the login form, in either language. */
export async function submitConsoleLogin(page, { username, password, code }) {
  await page.locator('[name=username]').fill(username);
  await page.locator('[name=password]').fill(password);
  await page.locator('[name=code]').fill(code);
  await submitConsoleForm(page);
}

export async function submitConsoleForm(page) {
  await Promise.all([page.waitForEvent('load'), page.locator('.form .button.primary').click()]);
}
