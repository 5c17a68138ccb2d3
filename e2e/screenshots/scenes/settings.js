import { failRequests, goOffline, pressButton } from '../../support';
import { LONGEST_NICKNAME } from '../longestNickname';

/** Returns a scene that opens `route` and captures it once `text` shows. */
function createScreenScene(route, text, memberOptions) {
  return async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember(memberOptions), route });
    await page.getByText(text).first().waitFor();
    await capture(page);
    await goOffline(page);
    await capture(page, 'offline');
  };
}

export default {
  my: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember({ nickname: '은하수' }), route: 'My' });
    await page.getByText('Hiking').waitFor();
    await capture(page);
    await page.getByRole('button', { name: /^Whom to meet/ }).click();
    await capture(page, 'whom-to-meet');
    await pressButton(page, 'Close');
    await page.getByRole('button', { name: /^Language/ }).click();
    await capture(page, 'language');
    await pressButton(page, 'Close');
    await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
    await capture(page, 'end');
    await pressButton(page, 'Sign out');
    await capture(page, 'sign-out');
  },
  'my-long-name': createScreenScene('My', 'Hiking', { nickname: LONGEST_NICKNAME }),
  profile: createScreenScene('EditProfile', 'Nickname'),
  'font-size': createScreenScene('FontSize', 'Preview'),
  notifications: createScreenScene('NotificationSettings', 'Comments'),
  about: createScreenScene('About', 'Send an email'),
  credits: createScreenScene('Credits', 'Typeface'),
  deletion: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember(), route: 'DeleteAccount' });
    await page.getByText('What will happen').waitFor();
    await capture(page);
    await pressButton(page, 'Delete my account');
    await capture(page, 'confirmation');
    await failRequests(page, '/me');
    await pressButton(page, 'Yes, delete it');
    await page.getByRole('alert').waitFor();
    await capture(page, 'error');
  },
};
