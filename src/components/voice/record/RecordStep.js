import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasConsent, useGiveConsents, useMe } from '../../../api/me';
import { limits } from '../../../utils/limits';
import { confirm, ErrorNotice, Icon, Inline, Screen, Text, useUnsavedChangesGuard } from '../../ui';
import { FlowHeader } from '../FlowHeader';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useMicrophonePermission } from '../hooks/useMicrophonePermission';
import { useVoiceRecorder } from '../hooks/useVoiceRecorder';
import { PermissionStep } from './PermissionStep';
import { PlaybackStep } from './PlaybackStep';
import { PromptCard } from './PromptCard';
import { RecorderPanel } from './RecorderPanel';

/** Records, then plays back and submits. `local` is the result of `useLocalRecording`. */
export function RecordStep({ local, onSubmitted, onBack }) {
  const { t } = useTranslation('voice');
  const me = useMe();
  const isShortScreen = useIsShortScreen();
  const permission = useMicrophonePermission();
  const consents = useGiveConsents({ meta: { hasOwnErrorUi: true } });
  const [recorderError, setRecorderError] = useState(null);
  const recorder = useVoiceRecorder({
    maxSeconds: limits.voice.maxSeconds,
    onFinish: local.save,
    onError: (error) =>
      error.code === 'microphone_denied' ? permission.refresh() : setRecorderError(error),
  });
  const isRecording = recorder.phase === 'recording';
  useUnsavedChangesGuard(isRecording, {
    title: t('record.leaveDialog.title'),
    message: t('record.leaveDialog.message'),
    cancelLabel: t('record.leaveDialog.stay'),
  });

  async function startRecording() {
    setRecorderError(null);
    if (hasConsent(me, 'voice')) return recorder.start();
    const isAgreed = await confirm({
      title: t('consent.title'),
      message: t('consent.message'),
      confirmLabel: t('consent.agree'),
    });
    if (isAgreed) consents.mutate(['voice'], { onSuccess: recorder.start });
  }

  function handleSubmitted() {
    local.discard();
    onSubmitted();
  }

  if (local.recording) {
    return (
      <PlaybackStep
        recording={local.recording}
        onRerecord={local.discard}
        onSubmitted={handleSubmitted}
      />
    );
  }
  if (permission.isDenied) return <PermissionStep permission={permission} onBack={onBack} />;

  return (
    <Screen
      scroll
      header={<FlowHeader step="voice" onBack={isRecording ? undefined : onBack} />}
      footer={
        <RecorderPanel recorder={recorder} isBusy={consents.isPending} onStart={startRecording} />
      }
      contentStyle={styles.content}
    >
      <ErrorNotice error={recorderError ?? consents.error} />
      {!(isShortScreen && isRecording) && (
        <Text role="heading" variant={isShortScreen ? 'heading' : 'title'}>
          {t('record.title')}
        </Text>
      )}
      <PromptCard isRecording={isRecording} />
      {!isRecording && (
        <Inline style={styles.note}>
          <Icon name="people" color="textMuted" style={styles.noteIcon} />
          <Text color="textMuted" style={styles.noteText}>
            {t(me.status === 'active' ? 'record.currentStays' : 'record.audience')}
          </Text>
        </Inline>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  note: { alignItems: 'flex-start' },
  noteIcon: { marginTop: 2 },
  noteText: { flex: 1 },
});
