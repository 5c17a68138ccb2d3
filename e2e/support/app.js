/** Opens a route by name, as a notification does. The account must have that route. */
export async function navigateTo(page, name, params) {
  await page.evaluate((route) => window.doranPreview.navigate(...route), [name, params]);
}

/** Changes `language` ('ko' or 'en') or `fontScale` ('large' or 'extra_large') without a reload. */
export async function setPreferences(page, preferences) {
  await page.evaluate((values) => window.doranPreview.setPreferences(values), preferences);
}

/** Presses the button on Welcome and returns the fake Kakao's page. */
export async function openKakaoPage(page) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: /KakaoTalk|카카오/ }).click();
  return popup;
}

/** Signs in from Welcome. Without birthYear, Kakao withholds it. */
export async function signInWithKakao(page, { kakaoId, birthYear = '' }) {
  const kakaoPage = await openKakaoPage(page);
  await kakaoPage.getByLabel('Kakao id').fill(String(kakaoId));
  await kakaoPage.getByLabel('Birth year').fill(String(birthYear));
  await kakaoPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
}

/** Locates the button whose accessible name is exactly `name`. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the last button of exactly that `name`, which is the one in the topmost layer. */
export function pressButton(page, name) {
  return getButton(page, name).last().click();
}

export function getTab(page, name) {
  return page.getByRole('tab', { name });
}

/** Reloads the page, as a restart of the app does, and opens the route `name`. */
export async function restartAt(page, name, params) {
  await page.reload();
  await page.getByRole('tab').first().waitFor();
  await navigateTo(page, name, params);
}

/** Signs out from My. */
export async function signOut(page) {
  await pressButton(page, 'Sign out');
  await page.getByText('Sign out?').waitFor();
  await pressButton(page, 'Sign out');
}

export function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

/** Sets members of `window.doranPreview` that the adapters read; pass it as `beforeLoad`. */
export function withPreviewFlags(flags) {
  return (page) =>
    page.addInitScript((values) => Object.assign(window.doranPreview, values), flags);
}
