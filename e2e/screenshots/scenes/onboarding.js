import {
  chooseProfilePhoto,
  disconnectApi,
  failRequests,
  fillBasicInfo,
  goOffline,
  holdRequests,
  openKakaoPage,
  openNeighborhoodPicker,
  pressButton,
  signInWithKakao,
} from '../../support';
import { LONGEST_NICKNAME } from '../longestNickname';

export default {
  welcome: async ({ openApp, capture }) => {
    const page = await openApp();
    await page.getByRole('button', { name: 'Start with KakaoTalk' }).waitFor();
    await capture(page);
    const kakaoPage = await openKakaoPage(page);
    await kakaoPage.getByLabel('Kakao id').waitFor();
    await kakaoPage.close();
    await page.getByText('Sign-in was cancelled').waitFor();
    await capture(page, 'cancelled');
    await disconnectApi(page);
    await pressButton(page, 'Start with KakaoTalk');
    await page.getByText('No connection').waitFor();
    await capture(page, 'offline');
  },
  'age-check': async ({ openApp, capture }) => {
    const page = await openApp();
    await signInWithKakao(page, { kakaoId: 2003 });
    await page.getByLabel('Birth year').waitFor();
    await capture(page);
    await page.getByLabel('Birth year').fill('90');
    await pressButton(page, 'Next');
    await capture(page, 'invalid');
    await page.getByLabel('Birth year').fill('1990');
    await pressButton(page, 'Next');
    await capture(page, 'confirm');
    await pressButton(page, "Yes, that's right");
    await page.getByText('If your birth year is wrong').waitFor();
    await capture(page, 'under-age');
  },
  consent: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember({ stage: 'consent' }) });
    await page.getByRole('checkbox', { name: 'Agree to all' }).waitFor();
    await capture(page);
    await page.getByRole('checkbox', { name: 'Terms of use' }).click();
    await pressButton(page, 'Agree and continue');
    await capture(page, 'incomplete');
    await pressButton(page, 'Read Terms of use');
    await capture(page, 'terms');
    await pressButton(page, 'Back');
    await pressButton(page, 'Read Privacy notice');
    await capture(page, 'privacy');
  },
  'consent-renewal': async ({ createMember, runScenario, openApp, capture }) => {
    const member = await createMember();
    await runScenario('members.outdate_consents', { userId: member.id });
    const page = await openApp({ member });
    await page.getByRole('checkbox', { name: 'Agree to all' }).waitFor();
    await capture(page);
  },
  'profile-removed': async ({ createMember, runScenario, openApp, capture }) => {
    const member = await createMember();
    await runScenario('safety.remove_profile', { userId: member.id });
    const page = await openApp({ member });
    await page.getByLabel('Nickname').waitFor();
    await capture(page);
  },
  'basic-info': async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember({ stage: 'basic_info' }) });
    await page.getByLabel('Nickname').waitFor();
    await capture(page);
    await pressButton(page, 'Add a photo');
    await capture(page, 'photo-menu');
    await pressButton(page, 'Close');
    await fillBasicInfo(page, { nickname: LONGEST_NICKNAME });
    await capture(page, 'filled');
    await goOffline(page);
    await page.getByTestId('offline-banner').waitFor();
    await capture(page, 'offline');
  },
  'basic-info-pending': async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember({ stage: 'basic_info' }) });
    await pressButton(page, 'Next');
    await capture(page, 'errors');
    await holdRequests(page, '/media');
    await chooseProfilePhoto(page);
    await page.getByText('Uploading photo').waitFor();
    await capture(page, 'upload');
  },
  exit: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember({ stage: 'basic_info' }) });
    await pressButton(page, 'Sign out or quit');
    await capture(page);
    await pressButton(page, 'Delete account');
    await page.getByText('What will happen').waitFor();
    await capture(page, 'deletion');
  },
  neighborhood: async ({ createMember, openApp, capture }) => {
    const page = await openApp({
      member: await createMember({ stage: 'basic_info' }),
      permissions: ['geolocation'],
      geolocation: { latitude: 37.61, longitude: 126.93 },
    });
    await openNeighborhoodPicker(page);
    await capture(page);
    await pressButton(page, 'Use my location');
    await capture(page, 'consent');
    await pressButton(page, 'Agree and find');
    await page.getByText('Nearby').waitFor();
    await capture(page, 'nearby');
    await page.getByLabel('Search by name').fill('중앙');
    await capture(page, 'results');
    await page.getByLabel('Search by name').fill('없는곳');
    await capture(page, 'empty');
  },
  startup: async ({ createMember, openApp, capture }) => {
    const member = await createMember();
    const loadingPage = await openApp({ member, beforeLoad: (page) => holdRequests(page, '/me') });
    await loadingPage.getByLabel('Loading').waitFor();
    await capture(loadingPage, 'loading');
    const failedPage = await openApp({ member, beforeLoad: (page) => failRequests(page, '/me') });
    await failedPage.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(failedPage, 'error');
    await goOffline(failedPage);
    await failedPage.getByTestId('offline-banner').waitFor();
    await capture(failedPage, 'offline');
  },
};
