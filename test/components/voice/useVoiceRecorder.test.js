import { act, renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { stopPlayback, togglePlayback } from '../../../src/components/voice/audio/playback';
import { useVoiceRecorder } from '../../../src/components/voice/hooks/useVoiceRecorder';
import { AdaptersContext } from '../../../src/context/adapters';
import { advanceSeconds, createFakeAdapters } from '../../support';
import { fakeAudio } from '../../support/expoAudio';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => {
  stopPlayback();
  jest.useRealTimers();
});

function renderRecorder() {
  const listeners = { onFinish: jest.fn(), onError: jest.fn(), onRender: jest.fn() };
  const adapters = createFakeAdapters();
  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  const hook = renderHook(
    () => {
      listeners.onRender();
      return useVoiceRecorder({ maxSeconds: 120, ...listeners });
    },
    { wrapper },
  );
  return { ...listeners, ...hook, adapters };
}

async function recordFor(seconds) {
  const rendered = renderRecorder();
  await act(rendered.result.current.start);
  await advanceSeconds(seconds);
  return rendered;
}

test('stop reports the file with its duration and waveform', async () => {
  const { result, onFinish } = await recordFor(20);

  await act(result.current.stop);

  expect(onFinish).toHaveBeenCalledWith({
    uri: 'file:///cache/recording-1.m4a',
    durationSec: 20,
    peaks: Array(40).fill(78),
    endReason: 'stopped',
  });
});

test('ticks do not re-render the caller', async () => {
  const { result, onRender } = await recordFor(1);
  onRender.mockClear();

  await advanceSeconds(10);

  expect(result.current.meter.getState().elapsedMs).toBe(11_000);
  expect(onRender).not.toHaveBeenCalled();
});

test('the recording ends by itself at maxSeconds', async () => {
  const { onFinish } = await recordFor(125);

  expect(onFinish.mock.calls).toMatchObject([[{ durationSec: 120, endReason: 'limit' }]]);
});

test('a call that pauses the recorder keeps what was recorded', async () => {
  const { onFinish } = await recordFor(20);

  fakeAudio.recorder.pause();
  await advanceSeconds(30);

  expect(onFinish.mock.calls).toMatchObject([[{ durationSec: 20, endReason: 'interrupted' }]]);
});

test.each([
  ['background', 1],
  ['inactive', 0],
])('the app state %s ends %i recordings', async (state, expectedCount) => {
  const { onFinish } = await recordFor(20);

  await act(async () => AppState.addEventListener.mock.lastCall[1](state));

  expect(onFinish).toHaveBeenCalledTimes(expectedCount);
});

test('the screen stays awake exactly while recording', async () => {
  const { result } = await recordFor(60);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await act(result.current.stop);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('recording mode is off afterwards, so that iOS plays through the speaker', async () => {
  const { result } = await recordFor(1);
  expect(fakeAudio.mode.allowsRecording).toBe(true);

  await act(result.current.stop);

  expect(fakeAudio.mode.allowsRecording).toBe(false);
});

test('cancel closes the microphone without a result', async () => {
  const { result, onFinish } = await recordFor(5);

  await act(result.current.cancel);

  expect(fakeAudio.recorder.isRecording).toBe(false);
  expect(onFinish).not.toHaveBeenCalled();
});

test('a stop while the microphone is opening leaves it closed', async () => {
  const { result, onFinish } = renderRecorder();
  fakeAudio.recorder.prepareToRecordAsync.mockImplementation(() => result.current.stop());

  await act(result.current.start);

  expect([result.current.phase, fakeAudio.recorder.isRecording]).toEqual(['idle', false]);
  expect(onFinish).not.toHaveBeenCalled();
});

test('unmounting closes the microphone', async () => {
  const { unmount } = await recordFor(5);

  unmount();

  expect(fakeAudio.recorder.isRecording).toBe(false);
});

test('unmounting deletes the file', async () => {
  const { unmount, adapters } = await recordFor(5);

  unmount();
  await advanceSeconds(1);

  expect(adapters.localFiles.deleteFile).toHaveBeenCalledWith('file:///cache/recording-1.m4a');
});

test('unmounting deletes the file of a recorder that is already released', async () => {
  const { unmount, adapters } = await recordFor(5);

  fakeAudio.releaseRecorder();
  unmount();
  await advanceSeconds(1);

  expect(adapters.localFiles.deleteFile).toHaveBeenCalledWith('file:///cache/recording-1.m4a');
});

test('unmounting turns recording mode off after the recorder is released', async () => {
  const { unmount } = await recordFor(5);

  fakeAudio.releaseRecorder();
  unmount();
  await advanceSeconds(1);

  expect(fakeAudio.mode.allowsRecording).toBe(false);
});

test('unmounting during a stop deletes the file', async () => {
  const { result, unmount, adapters } = await recordFor(5);

  act(() => void result.current.stop());
  unmount();
  await advanceSeconds(1);

  expect(adapters.localFiles.deleteFile).toHaveBeenCalledWith('file:///cache/recording-1.m4a');
});

test('unmounting keeps the file of a finished recording', async () => {
  const { result, unmount, adapters } = await recordFor(5);
  await act(result.current.stop);

  unmount();
  await advanceSeconds(1);

  expect(adapters.localFiles.deleteFile).not.toHaveBeenCalled();
});

test('a denied permission is reported', async () => {
  fakeAudio.denyPermission();

  const { onError } = await recordFor(1);

  expect(onError.mock.calls).toMatchObject([[{ code: 'microphone_denied' }]]);
});

test('a busy microphone is reported and can be tried again', async () => {
  fakeAudio.recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Session is in use'));
  const { result, onError } = await recordFor(1);

  await act(result.current.start);

  expect(onError.mock.calls).toMatchObject([[{ code: 'recording_failed' }]]);
  expect(result.current.phase).toBe('recording');
});

test('cancel deletes the file', async () => {
  const { result, adapters } = await recordFor(5);

  await act(result.current.cancel);

  expect(adapters.localFiles.deleteFile).toHaveBeenCalledWith('file:///cache/recording-1.m4a');
});

test('a granted permission is not requested again', async () => {
  await recordFor(1);

  expect(fakeAudio.requestPermission).not.toHaveBeenCalled();
});

test('starting a playback ends the recording and keeps it', async () => {
  const { onFinish } = await recordFor(5);

  await act(() => togglePlayback({ uri: 'file:///message.m4a' }));

  expect(onFinish.mock.calls).toMatchObject([[{ durationSec: 5, endReason: 'interrupted' }]]);
});
