import { expect, test } from './support';
import { openConsole, submitConsoleLogin } from './support/console';

test('a moderator suspends a reported member, whose open socket closes', async ({
  browser,
  stack,
  runScenario,
  createMember,
  createApiClient,
  openApp,
}) => {
  const reporter = await createMember();
  const target = await createMember({ nickname: '솔바람', gender: 'male' });
  let socket;
  const appPage = await openApp({
    member: target,
    beforeLoad: (page) =>
      page.on('websocket', (opened) => opened.once('framereceived', () => (socket = opened))),
  });
  await expect.poll(() => socket?.isClosed()).toBe(false);
  await expect(appPage.getByRole('tab')).toHaveCount(5);
  await createApiClient(reporter).post('/reports', {
    context: 'profile',
    targetRef: target.id,
    reason: 'money_request',
    note: 'He asked for <b>3,000,000 won</b>.',
  });

  const page = await openConsole({ browser, stack });
  await submitConsoleLogin(page, await runScenario('safety.get_moderator_login'));
  await page.getByRole('link', { name: '솔바람' }).click();
  await expect(page.getByText('He asked for <b>3,000,000 won</b>.')).toBeVisible();
  await page.getByLabel('Voice recording').evaluate((audio) => audio.play());
  await expect
    .poll(() => page.getByLabel('Voice recording').evaluate((audio) => audio.currentTime))
    .toBeGreaterThan(0);
  await page.getByRole('link', { name: 'Suspend member' }).click();
  await page.getByRole('radio', { name: 'Asking for money or investment' }).check();
  expect(socket.isClosed()).toBe(false);
  await page.getByRole('button', { name: 'Suspend member' }).click();

  await expect(page.getByText('The member was suspended.')).toBeVisible();
  await expect.poll(() => socket.isClosed()).toBe(true);
  await expect(appPage.getByRole('tab')).toHaveCount(0);
  const refusal = await createApiClient(target).sendRequest('GET', '/me');
  expect((await refusal.json()).details).toEqual({ reason: 'Asking for money or investment' });
  const notices = await createApiClient(reporter).get('/notices');
  expect(notices.results.map(({ kind }) => kind)).toEqual(['report_actioned']);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row', { name: /Suspended the member.*솔바람/ })).toBeVisible();
  await page.close();
});
