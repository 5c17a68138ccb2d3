import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useRecordingCleanup } from '../../../src/components/voice/hooks/useRecordingCleanup';
import { saveDraft } from '../../../src/stores/drafts';
import { clearSession } from '../../../src/stores/session';
import { pressButton, renderScreen } from '../../support';
import { fakeAudio } from '../../support/expoAudio';
import { renderFlow } from './support';

function RecordingCleanup() {
  useRecordingCleanup();
  return null;
}

afterEach(() => jest.restoreAllMocks());

test('the record step offers a newcomer sign-out and account deletion', async () => {
  await renderFlow();

  await pressButton('Sign out or quit');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
});

test('the end of the session deletes the file of an unsent recording', async () => {
  const { adapters } = await renderScreen(RecordingCleanup);
  saveDraft('voice.recording', { uri: 'file:///a.m4a' });

  await act(clearSession);

  expect(adapters.localFiles.deleteFile).toHaveBeenCalledWith('file:///a.m4a');
});

test("Android's back button returns from the consent to the microphone", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderFlow({ me: { consents: ['terms', 'privacy'] } });
  await pressButton('Record');

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('a microphone that may be requested again needs no visit to the settings', async () => {
  fakeAudio.denyPermission({ canAskAgain: true });
  await renderFlow();
  fakeAudio.requestPermission.mockImplementation(async () => fakeAudio.grantPermission());

  await pressButton('Allow microphone');

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});
