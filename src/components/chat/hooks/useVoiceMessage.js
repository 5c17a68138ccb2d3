import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../context/adapters';
import { getErrorMessage } from '../../../i18n';
import { enqueueMessage } from '../../../realtime/outbox';
import { deleteLocalFile } from '../../../utils/files';
import { limits } from '../../../utils/limits';
import { confirm, showErrorToast, showToast } from '../../ui';
import { useVoiceRecorder } from '../../voice/hooks/useVoiceRecorder';

// Long enough that a slow tap is still a tap.
const HOLD_THRESHOLD_MS = 1000;
const MIN_DURATION_SECONDS = 0.7;

/**
 * Records a voice message with one button. Holding it records until release. A tap records until
 * the next tap, and so does a hold that slides off the button, which leaves time to cancel.
 */
export function useVoiceMessage(channelId) {
  const { t } = useTranslation('chat');
  const { localFiles, openSettings } = useAdapters();
  const [isHeld, setIsHeld] = useState(false);
  /** When the current press started the recording; null for any other press. */
  const recordingPressTime = useRef(null);

  async function confirmSending({ durationSec, endReason }) {
    if (durationSec < MIN_DURATION_SECONDS) {
      showToast(t('voice.tooShort'), { tone: 'info' });
      return false;
    }
    if (endReason === 'stopped') return true;
    return confirm({
      title: t(`voice.ended.${endReason}`),
      message: t('voice.ended.question'),
      confirmLabel: t('composer.send'),
    });
  }

  async function sendRecording(recording) {
    const { endReason, ...audio } = recording;
    if (await confirmSending(recording)) enqueueMessage({ channelId, kind: 'voice', audio });
    else deleteLocalFile(localFiles, audio.uri);
  }

  async function showRecordingError(error) {
    if (error.code !== 'microphone_denied') {
      showErrorToast(error);
      return;
    }
    const shouldOpenSettings = await confirm({
      title: t('voice.permissionTitle'),
      message: getErrorMessage(error),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpenSettings) openSettings();
  }

  const { phase, meter, start, stop, cancel } = useVoiceRecorder({
    maxSeconds: limits.media.audioMaxSeconds,
    onFinish: sendRecording,
    onError: showRecordingError,
  });
  useFocusEffect(useCallback(() => () => cancel(), [cancel]));

  const pressHandlers = {
    onPressIn() {
      recordingPressTime.current = phase === 'idle' ? Date.now() : null;
      setIsHeld(phase === 'idle');
      start();
    },
    onPressOut: () => setIsHeld(false),
    onPress() {
      const pressTime = recordingPressTime.current;
      recordingPressTime.current = null;
      // A screen reader activates the button without pressing in.
      if (pressTime === null && phase === 'idle') start();
      else if (pressTime === null || Date.now() - pressTime >= HOLD_THRESHOLD_MS) stop();
    },
  };

  return { isRecording: phase !== 'idle', isHeld, meter, cancel, pressHandlers };
}
