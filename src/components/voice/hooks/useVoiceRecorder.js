import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '../../../context/adapters';
import { deleteLocalFile } from '../../../utils/files';
import { showErrorToast } from '../../ui/toast';
import { createRecorderController, RECORDING_OPTIONS } from '../audio/recorderController';

/**
 * Records from the microphone. The caller re-renders only when `phase` (idle, starting, recording
 * or stopping) changes; hand `meter` to `RecordingTimer` and `LiveWaveform` for the ticks.
 *
 * `onFinish` receives `{uri, durationSec, peaks, endReason}`, where `endReason` is stopped, limit
 * (`maxSeconds`) or interrupted (a call or backgrounding). It is not called after `cancel`, or when
 * `stop` precedes the first sample. `onError` receives the code microphone_denied or
 * recording_failed.
 */
export function useVoiceRecorder({ maxSeconds, onFinish, onError = showErrorToast }) {
  const { localFiles } = useAdapters();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const { meter, attach, start, stop, cancel } = useMemo(
    () =>
      createRecorderController({
        recorder,
        maxSeconds,
        deleteFile: (uri) => deleteLocalFile(localFiles, uri),
      }),
    [recorder, maxSeconds, localFiles],
  );
  const handleFinish = useEffectEvent(onFinish);
  const handleError = useEffectEvent(onError);

  useEffect(
    () =>
      attach({
        onFinish: (result) => handleFinish(result),
        onError: (error) => handleError(error),
      }),
    [attach],
  );

  return { phase: useStore(meter, (state) => state.phase), meter, start, stop, cancel };
}
