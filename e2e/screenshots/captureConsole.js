import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { expect, test } from '../support';
import { openConsole, submitConsoleForm, submitConsoleLogin } from '../support/console';
import { auditPage } from './auditPage';
import { OUTPUT_DIRECTORY } from './variants';

const LOGIN_FAILURE_LIMIT = 5;

function createCapture(page, variantName) {
  return async (name, url) => {
    if (url) expect((await page.goto(url)).status()).toBe(200);
    await page.mouse.move(0, 0);
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'console', variantName, `${name}.png`),
      fullPage: true,
      animations: 'disabled',
    });
  };
}

async function openAction(page, actionName) {
  const link = page.locator(`a[href*="/${actionName}/"]`).first();
  await page.goto(await link.getAttribute('href'));
}

async function captureEmptyPages(capture) {
  await capture('queue-empty');
  await capture('members-empty', '/console/members/');
  await capture('age-rejections-empty', '/console/age-rejections/');
  await capture('audit-log-empty', '/console/audit-log/');
}

async function captureSuspension(page, capture, userId) {
  await capture('case-chat', `/console/members/${userId}/`);
  await openAction(page, 'dismiss');
  await capture('dismiss');
  await page.goBack();
  await openAction(page, 'suspend');
  await page.getByRole('radio').first().check();
  await page.locator('[name=note]').fill('병원비 명목의 송금 요구를 확인함.');
  await capture('suspend');
  await submitConsoleForm(page);
  await page.locator('summary').last().click();
  await capture('case-suspended');
  await openAction(page, 'reinstate');
  await capture('reinstate');
}

async function captureRemoval(page, capture, userId) {
  await capture('case-post', `/console/members/${userId}/`);
  await openAction(page, 'remove');
  await capture('remove-content');
  await submitConsoleForm(page);
  await openAction(page, 'delete');
  await capture('delete-account');
  await submitConsoleForm(page);
  await capture('case-deleted');
}

for (const language of ['ko', 'en']) {
  test(`console/pages-${language}`, async ({ browser, stack, runScenario }) => {
    const page = await openConsole({ browser, stack }, language);
    const capture = createCapture(page, `desktop-${language}`);
    await capture('login');
    await submitConsoleLogin(page, await runScenario('safety.get_moderator_login'));
    await captureEmptyPages(capture);

    const { scammerId, advertiserId } = await runScenario('safety.fill_report_queue');
    await capture('queue', '/console/');
    await captureSuspension(page, capture, scammerId);
    await captureRemoval(page, capture, advertiserId);
    await capture('members', '/console/members/');
    await capture('age-rejections', '/console/age-rejections/');
    await openAction(page, 'clear');
    await capture('clear-age-rejection');
    await submitConsoleForm(page);
    await capture('audit-log', '/console/audit-log/');
    await capture('password-change', '/console/password_change/');
    await page.goto(`/console/members/${randomUUID()}/`);
    await capture('not-found');
    await page.close();
  });

  test(`console/refused-login-${language}`, async ({ browser, stack }) => {
    const page = await openConsole({ browser, stack }, language);
    const capture = createCapture(page, `desktop-${language}`);
    for (let attempt = 1; attempt <= LOGIN_FAILURE_LIMIT; attempt += 1) {
      await submitConsoleLogin(page, {
        username: 'moderator',
        password: 'mistyped',
        code: '123456',
      });
      if (attempt === 1) await capture('login-refused');
    }
    await capture('login-locked');
    await page.close();
  });

  test(`console/deletion-page-${language}`, async ({ page, stack }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const capture = createCapture(page, 'phone');
    await capture(`deletion-${language}`, `${stack.apiUrl}/account-deletion?language=${language}`);
    // The audit expects an app screen, whose document does not scroll.
    const height = await page.evaluate(() => document.documentElement.scrollHeight);
    await page.setViewportSize({ width: 320, height });
    expect(await auditPage(page)).toEqual([]);
  });
}
