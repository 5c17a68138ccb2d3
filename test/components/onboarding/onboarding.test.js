import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { AgeCheckScreen } from '../../../src/components/onboarding/AgeCheckScreen';
import { BasicInfoScreen } from '../../../src/components/onboarding/BasicInfoScreen';
import { ConsentScreen } from '../../../src/components/onboarding/ConsentScreen';
import { getDraft } from '../../../src/stores/drafts';
import { useSession } from '../../../src/stores/session';
import { buildMe, listBodies, pressButton, refuseWith, renderScreen, stubApi } from '../../support';

const NEWCOMER = buildMe({
  status: 'onboarding',
  hasBasicInfo: false,
  nickname: '',
  gender: '',
  photo: null,
  neighborhoodCode: '',
});

async function submitBirthYear(text) {
  await renderScreen(AgeCheckScreen, { me: null, params: { signupToken: 'token' } });
  await fireEventAsync.changeText(screen.getByLabelText('Birth year'), text);
  await pressButton('Next');
}

test('a two-digit birth year is explained', async () => {
  await submitBirthYear('62');

  expect(await screen.findByText(/Enter a four-digit year/)).toBeOnTheScreen();
});

test('a birth year that is not confirmed is not sent', async () => {
  const requests = stubApi({});
  await submitBirthYear('1990');

  await pressButton('No, change it');

  expect(listBodies(requests, 'POST /auth/signup')).toEqual([]);
});

test('an under-age refusal shows the age message', async () => {
  stubApi({ 'POST /auth/signup': refuseWith(403, 'under_age', { kakaoId: '2003' }) });
  await submitBirthYear('1990');

  await pressButton("Yes, that's right");

  expect(await screen.findByText('This community is for ages 50+')).toBeOnTheScreen();
});

test('one of the two consents is not enough', async () => {
  await renderScreen(ConsentScreen, { me: NEWCOMER });
  await fireEventAsync.press(screen.getByRole('checkbox', { name: /^Terms of use/ }));

  await pressButton('Agree and continue');

  expect(screen.getByText('Please agree to both to continue.')).toBeOnTheScreen();
});

test('Agree to all sends both consents', async () => {
  const requests = stubApi({ 'POST /me/consents': NEWCOMER });
  await renderScreen(ConsentScreen, { me: NEWCOMER });
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Agree to all' }));

  await pressButton('Agree and continue');

  const expected = [{ kinds: ['terms', 'privacy'] }];
  await waitFor(() => expect(listBodies(requests, 'POST /me/consents')).toEqual(expected));
});

test('a newcomer is not told of a change to the terms', async () => {
  await renderScreen(ConsentScreen, { me: NEWCOMER });

  expect(screen.getByRole('heading', { name: /^Welcome/ })).toBeOnTheScreen();
  expect(screen.queryByText(/agree again/)).toBeNull();
});

test('a newcomer is not told of a removed profile', async () => {
  await renderScreen(BasicInfoScreen, { me: NEWCOMER });

  expect(screen.queryByText(/We removed/)).toBeNull();
});

test('a typed nickname is kept as a draft', async () => {
  await renderScreen(BasicInfoScreen, { me: NEWCOMER });

  await fireEventAsync.changeText(screen.getByLabelText('Nickname'), '은하수');

  expect(getDraft('basicInfo').nickname).toBe('은하수');
});

test('closing the exit menu keeps the session', async () => {
  await renderScreen(BasicInfoScreen, { me: NEWCOMER });
  await pressButton('Sign out or quit');

  await pressButton('Close');

  expect(useSession.getState().status).toBe('signedIn');
});
