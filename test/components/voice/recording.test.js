import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { saveDraft } from '../../../src/stores/drafts';
import { advanceSeconds, ApiRefusal, buildMe, pressButton, stubApi } from '../../support';
import { fakeAudio } from '../../support/expoAudio';
import { buildAudio, buildUnanalyzedRecording } from './builders';
import { renderFlow } from './support';

const QUEUED_STATE = {
  profile: null,
  recording: buildUnanalyzedRecording({ state: 'uploaded', stage: 'queued' }),
};
const UPLOAD_RESPONSE = { status: 201, body: JSON.stringify(buildAudio()) };
const SAVED_RECORDING = { uri: 'file:///a.m4a', durationSec: 31, peaks: [], endReason: 'stopped' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRecording() {
  const flow = await renderFlow();
  await pressButton('Record');
  return flow;
}

async function recordFor(seconds) {
  const flow = await startRecording();
  await advanceSeconds(seconds);
  await pressButton('Stop');
  flow.adapters.uploadFile.mockResolvedValue(UPLOAD_RESPONSE);
  stubApi({ 'POST /me/voice/recording': QUEUED_STATE, 'GET /me/voice': QUEUED_STATE });
  return flow;
}

test.each([
  [14.9, true],
  [15, false],
])('after %s s, Submit is disabled: %s', async (seconds, isDisabled) => {
  await recordFor(seconds);

  expect(screen.getByRole('button', { name: 'Submit', disabled: isDisabled })).toBeOnTheScreen();
});

test.each([
  [5, -20, /10 more to go/],
  [16, -20, /Stop any time/],
  [16, -60, /Too quiet/],
  [2, -60, /13 more to go/],
  [113, -20, /Ending in 7 s/],
])('after %i s at %i dB the hint matches %s', async (seconds, decibels, expected) => {
  fakeAudio.recorder.metering = decibels;
  await startRecording();

  await advanceSeconds(seconds);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the prompts rotate during the recording', async () => {
  await startRecording();

  await advanceSeconds(8);

  expect(screen.getByText('What do you enjoy lately?')).toBeOnTheScreen();
});

test('the first recording starts only after consent', async () => {
  const { listBodies } = await renderFlow({ me: { consents: ['terms', 'privacy'] } });
  stubApi({ 'POST /me/consents': buildMe({ status: 'onboarding' }) });
  await pressButton('Record');
  expect(fakeAudio.recorder.isRecording).toBe(false);

  await pressButton('Agree and record');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  expect(listBodies('POST /me/consents')).toEqual([{ kinds: ['voice'] }]);
});

describe('after the voice consent has a new version', () => {
  async function renewConsent(recording) {
    const flow = await renderFlow({ recording, me: { consents: ['terms', 'privacy'] } });
    stubApi({ 'POST /me/consents': buildMe({ status: 'onboarding' }) });
    await pressButton('Agree and continue');
    return flow;
  }

  test('a saved recording can be submitted once the member agrees', async () => {
    saveDraft('voice.recording', SAVED_RECORDING);

    const { listBodies } = await renewConsent();

    expect(await screen.findByRole('button', { name: 'Submit' })).toBeEnabled();
    expect(listBodies('POST /me/consents')).toEqual([{ kinds: ['voice'] }]);
  });

  test('an unavailable analysis can be retried once the member agrees', async () => {
    await renewConsent(buildUnanalyzedRecording({ state: 'failed', failureReason: 'unavailable' }));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  });
});

test('an active member is told that declining keeps the current introduction', async () => {
  await renderFlow({ me: { status: 'active', consents: ['terms', 'privacy'] } });

  await pressButton('Record');

  expect(screen.getByText(/decline and keep your current introduction/)).toBeOnTheScreen();
});

test('a denied microphone offers the settings', async () => {
  fakeAudio.denyPermission();
  const { adapters } = await renderFlow();

  await pressButton('Open settings');

  expect(adapters.openSettings).toHaveBeenCalled();
});

test('returning from the settings with permission shows the microphone', async () => {
  fakeAudio.denyPermission();
  await renderFlow();
  await screen.findByText('Please allow the microphone');

  fakeAudio.grantPermission();
  await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('an interrupted recording is explained and can be submitted', async () => {
  await startRecording();
  await advanceSeconds(20);

  fakeAudio.recorder.pause();
  await advanceSeconds(1);

  expect(screen.getByText(/What you said until then is kept/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('Submit starts the analysis in the app language', async () => {
  const { listBodies } = await recordFor(20);

  await pressButton('Submit');

  expect(await screen.findByText('Analyzing your introduction')).toBeOnTheScreen();
  expect(listBodies('POST /me/voice/recording')).toEqual([{ audioId: 'audio-1', language: 'en' }]);
});

test('the file of a submitted recording is deleted', async () => {
  const { adapters } = await recordFor(20);

  await pressButton('Submit');
  await screen.findByText('Analyzing your introduction');

  expect(adapters.localFiles.deleteFile).toHaveBeenCalledWith('file:///cache/recording-1.m4a');
});

test('the upload shows its progress', async () => {
  const { adapters } = await recordFor(20);
  adapters.uploadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.4)));

  await pressButton('Submit');

  expect(await screen.findByText('Sending 40%')).toBeOnTheScreen();
});

test('a failed upload keeps the file for a retry', async () => {
  const { adapters } = await recordFor(20);
  adapters.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
  await pressButton('Submit');
  await screen.findByText(/Your recording is kept/);
  expect(adapters.localFiles.deleteFile).not.toHaveBeenCalled();

  await pressButton('Submit');

  expect(await screen.findByText('Analyzing your introduction')).toBeOnTheScreen();
});

test('a retry after a refused submission does not upload again', async () => {
  const { adapters } = await recordFor(20);
  const submit = jest.fn(async () => QUEUED_STATE);
  submit.mockRejectedValueOnce(new ApiRefusal(500, 'server_error'));
  stubApi({ 'POST /me/voice/recording': submit });
  await pressButton('Submit');
  await screen.findByText(/Your recording is kept/);

  await pressButton('Submit');

  await screen.findByText('Analyzing your introduction');
  expect(adapters.uploadFile).toHaveBeenCalledTimes(1);
});

test('Submit is disabled offline', async () => {
  await recordFor(20);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('an unsent recording is offered again after a restart', async () => {
  saveDraft('voice.recording', SAVED_RECORDING);

  await renderFlow();

  expect(await screen.findByText('0:31')).toBeOnTheScreen();
});

test('an unsent recording whose file is gone is forgotten', async () => {
  saveDraft('voice.recording', SAVED_RECORDING);

  await renderFlow({ adapters: { localFiles: { hasFile: async () => false } } });

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
});
