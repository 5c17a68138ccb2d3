import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { AppError } from '../../../utils/AppError';
import { enterPlaybackMode, enterRecordingMode } from './audioMode';
import { convertDecibelsToPeak, resamplePeaks } from './peaks';
import { stopPlayback, usePlayback } from './playback';

/** Mono AAC at 64 kbit/s: two minutes take 1 MB. */
export const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export const TICK_INTERVAL_MS = 100;
const PEAK_COUNT = 40;
const KEEP_AWAKE_TAG = 'voice-recorder';
const IDLE = { phase: 'idle', elapsedMs: 0, peaks: [] };

// Recording works without the wake lock, which a device may refuse.
const ignoreError = () => {};

async function requireMicrophonePermission() {
  // Android pauses the activity for every request, which would cancel a held button.
  if ((await getRecordingPermissionsAsync()).granted) return;
  if (!(await requestRecordingPermissionsAsync()).granted) throw new AppError('microphone_denied');
}

/** Keeps the screen awake and calls the handlers until the returned function is called. */
function watchRecording({ onTick, onInterrupt }) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  // A paused file is unreadable if the system ends the app, so backgrounding completes it.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') onInterrupt();
  });
  // A voice message that starts playing would be recorded on Android.
  const unsubscribePlayback = usePlayback.subscribe(({ audioKey }) => {
    if (audioKey) onInterrupt();
  });
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreError);
  return () => {
    clearInterval(timer);
    subscription.remove();
    unsubscribePlayback();
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreError);
  };
}

/**
 * Drives an expo-audio `recorder`. `meter` is a store of `{phase, elapsedMs, peaks}`; `phase` is
 * idle, starting, recording or stopping. See `useVoiceRecorder` for the listeners. `deleteFile(uri)`
 * receives the file of each recording that is not passed to `onFinish`.
 */
export function createRecorderController({ recorder, maxSeconds, deleteFile }) {
  const meter = createStore(() => IDLE);
  let listeners;
  let stopWatching;
  // On unmount, expo-audio releases `recorder` before `attach` cleans up, and `recorder.uri` throws.
  let fileUri;
  // Changes with each start, and with a stop that arrives before the microphone is open.
  let attemptId = 0;

  function readMeter() {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    meter.setState(({ elapsedMs, peaks }) => ({
      // The native duration returns to 0 when the system stops the recorder.
      elapsedMs: Math.max(elapsedMs, durationMillis),
      peaks: isRecording ? [...peaks, convertDecibelsToPeak(metering ?? -Infinity)] : peaks,
    }));
    return isRecording;
  }

  function handleTick() {
    if (!readMeter()) endRecording('interrupted');
    else if (meter.getState().elapsedMs >= maxSeconds * 1000) endRecording('limit');
  }

  async function startRecording() {
    if (meter.getState().phase !== 'idle') return;
    const startedId = ++attemptId;
    meter.setState({ phase: 'starting' });
    try {
      await requireMicrophonePermission();
      if (attemptId !== startedId) return meter.setState(IDLE);
      stopPlayback();
      await enterRecordingMode();
      // Without options, iOS would overwrite the previous recording's file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      fileUri = recorder.uri;
      recorder.record();
    } catch (error) {
      meter.setState(IDLE);
      return reportError(error);
    }
    stopWatching = watchRecording({
      onTick: handleTick,
      onInterrupt: () => endRecording('interrupted'),
    });
    meter.setState({ phase: 'recording' });
    if (attemptId !== startedId) await endRecording('cancelled');
  }

  async function endRecording(endReason) {
    const { phase } = meter.getState();
    if (phase === 'starting') attemptId += 1;
    if (phase !== 'recording') return;
    stopWatching();
    meter.setState({ phase: 'stopping' });
    let isKept = endReason !== 'cancelled';
    try {
      readMeter();
      await recorder.stop();
      // A browser has no URI before the stop.
      fileUri = recorder.uri;
    } catch (error) {
      if (isKept) reportError(error);
      isKept = false;
    }
    // `togglePlayback` sets the mode again, so a failure here must not lose the recording.
    await enterPlaybackMode().catch(ignoreError);
    if (isKept && listeners) listeners.onFinish(buildResult(endReason));
    else if (fileUri) deleteFile(fileUri);
    meter.setState(IDLE);
  }

  function buildResult(endReason) {
    const { elapsedMs, peaks } = meter.getState();
    const durationSec = Math.min(elapsedMs / 1000, maxSeconds);
    return { uri: fileUri, durationSec, peaks: resamplePeaks(peaks, PEAK_COUNT), endReason };
  }

  function reportError(cause) {
    listeners?.onError(
      cause instanceof AppError ? cause : new AppError('recording_failed', { cause }),
    );
  }

  /** Sets the listeners; the returned function removes them and cancels any recording. */
  function attach(newListeners) {
    listeners = newListeners;
    return () => {
      listeners = undefined;
      endRecording('cancelled');
    };
  }

  return {
    meter,
    attach,
    start: startRecording,
    stop: () => endRecording('stopped'),
    cancel: () => endRecording('cancelled'),
  };
}
