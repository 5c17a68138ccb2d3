import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasConsent, useMe } from '../../../api/me';
import { sizes, spacing, useFontScale } from '../../../theme';
import { limits } from '../../../utils/limits';
import {
  ErrorNotice,
  Icon,
  Inline,
  Screen,
  Text,
  useIsShortScreen,
  useUnsavedChangesGuard,
} from '../../ui';
import { NewcomerExitButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { useMicrophonePermission } from '../hooks/useMicrophonePermission';
import { useVoiceRecorder } from '../hooks/useVoiceRecorder';
import { StepTitle } from '../StepTitle';
import { ConsentStep } from './ConsentStep';
import { PermissionStep } from './PermissionStep';
import { PlaybackStep } from './PlaybackStep';
import { PromptCard } from './PromptCard';
import { RecorderPanel } from './RecorderPanel';

// On a shorter screen the exit link scrolls with the content, so that it covers no prompt.
const FOOTER_EXIT_MIN_HEIGHT = 820;

/** Records, then plays back and submits. `localRecording` is the result of `useLocalRecording`. */
export function RecordStep({ localRecording, onSubmitted, onBack }) {
  const { t } = useTranslation('voice');
  const me = useMe();
  const isShortScreen = useIsShortScreen();
  const hasRoomForExit = !useIsShortScreen(FOOTER_EXIT_MIN_HEIGHT * useFontScale());
  const permission = useMicrophonePermission();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const [recorderError, setRecorderError] = useState(null);
  const recorder = useVoiceRecorder({
    maxSeconds: limits.voice.maxSeconds,
    onFinish: localRecording.save,
    onError: (error) =>
      error.code === 'microphone_denied' ? permission.refresh() : setRecorderError(error),
  });
  const isRecording = recorder.phase === 'recording';
  useUnsavedChangesGuard(isRecording, {
    title: t('record.leaveDialog.title'),
    message: t('record.leaveDialog.message'),
    cancelLabel: t('record.leaveDialog.stay'),
  });

  function startRecording() {
    setIsAskingConsent(false);
    setRecorderError(null);
    recorder.start();
  }

  function handleSubmitted() {
    localRecording.discard();
    onSubmitted();
  }

  if (localRecording.recording) {
    return (
      <PlaybackStep
        recording={localRecording.recording}
        onRerecord={localRecording.discard}
        onSubmitted={handleSubmitted}
      />
    );
  }
  if (permission.isDenied) return <PermissionStep permission={permission} onBack={onBack} />;
  if (isAskingConsent) {
    return <ConsentStep onAgreed={startRecording} onBack={() => setIsAskingConsent(false)} />;
  }

  const exitButton = recorder.phase === 'idle' && <NewcomerExitButton />;
  const hasExitInFooter = hasRoomForExit && me.status !== 'active';
  const footer = (
    <View>
      <RecorderPanel
        recorder={recorder}
        onStart={hasConsent(me, 'voice') ? startRecording : () => setIsAskingConsent(true)}
      />
      {/* The fixed height keeps the microphone still when the recording starts. */}
      {hasExitInFooter && <View style={styles.exit}>{exitButton}</View>}
    </View>
  );

  return (
    <Screen
      scroll
      header={<FlowHeader step="voice" onBack={isRecording ? undefined : onBack} />}
      footer={footer}
      isFooterRaised={isShortScreen}
      contentStyle={styles.content}
    >
      <ErrorNotice error={recorderError} />
      {!(isShortScreen && isRecording) && <StepTitle title={t('record.title')} />}
      <PromptCard isRecording={isRecording} />
      {!isRecording && (
        <Inline style={styles.note}>
          <Icon name="people" color="textMuted" style={styles.noteIcon} />
          <Text color="textMuted" style={styles.noteText}>
            {t(me.status === 'active' ? 'record.currentStays' : 'record.audience')}
          </Text>
        </Inline>
      )}
      {!hasExitInFooter && exitButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  note: { alignItems: 'flex-start' },
  noteIcon: { marginTop: 2 },
  noteText: { flex: 1 },
  exit: { minHeight: sizes.target },
});
