import { readFileSync, statSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { buildApiClient, parseResponse } from './apiClient';
import { navigateTo } from './app';
import { buildLaunchOptions } from './baseConfig';

const LOCALES = { en: 'en-US', ko: 'ko-KR' };

function buildStorageState(appUrl, { accessToken, refreshToken }) {
  const session = { name: 'doran.session', value: JSON.stringify({ accessToken, refreshToken }) };
  return { cookies: [], origins: [{ origin: appUrl, localStorage: [session] }] };
}

async function provideOpenApp({ browser, playwright, stack }, provide) {
  const resources = [];
  const pageErrors = [];

  // Chromium takes its microphone file as a launch flag, so such a member gets their own process.
  async function launchWithMicrophone(wavPath) {
    const ownBrowser = await playwright.chromium.launch(buildLaunchOptions(wavPath));
    resources.push(ownBrowser);
    return ownBrowser;
  }

  await provide(async (options = {}) => {
    const {
      member,
      language = 'en',
      route,
      params,
      microphoneFile,
      beforeLoad,
      ...contextOptions
    } = options;
    const owner = microphoneFile ? await launchWithMicrophone(microphoneFile) : browser;
    const context = await owner.newContext({
      baseURL: stack.appUrl,
      locale: LOCALES[language],
      permissions: ['microphone'],
      storageState: member && buildStorageState(stack.appUrl, member),
      ...contextOptions,
    });
    resources.push(context);
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
    await context.addInitScript((apiUrl) => (window.doranPreview = { apiUrl }), stack.apiUrl);

    const page = await context.newPage();
    await beforeLoad?.(page);
    await page.goto('/');
    if (route) {
      await page.getByRole('tab').first().waitFor();
      await navigateTo(page, route, params);
    }
    return page;
  });

  for (const resource of resources.reverse()) await resource.close();
  expect(pageErrors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend({
  /** `{apiUrl, appUrl}` of this worker's server, emptied before the test. */
  stack: async ({ request }, provide, testInfo) => {
    const stack = JSON.parse(process.env.E2E_STACKS)[testInfo.parallelIndex];
    // A background task of the previous test can collide with the deletion.
    await expect(async () =>
      parseResponse(await request.post(`${stack.apiUrl}/scenarios/base.reset_state`, { data: {} })),
    ).toPass({ timeout: 30_000 });
    const logOffset = statSync(stack.logPath).size;

    await provide(stack);

    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', {
        body: readFileSync(stack.logPath).subarray(logOffset).toString(),
      });
    }
  },

  runScenario: ({ request, stack }, provide) =>
    provide(async (name, data = {}) =>
      parseResponse(
        await request.post(`${stack.apiUrl}/scenarios/${name}`, { data, timeout: 60_000 }),
      ),
    ),

  createMember: ({ runScenario }, provide) =>
    provide((options) => runScenario('members.create_member', options)),

  createApiClient: ({ request, stack }, provide) =>
    provide(({ accessToken }) => buildApiClient({ request, apiUrl: stack.apiUrl, accessToken })),

  openApp: provideOpenApp,
});
