import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasConsent, useMe } from '../../api/me';
import { useConfirmRecording, useVocabulary, useVoiceState } from '../../api/voice';
import { QueryFallback, Screen, showToast, SkeletonList } from '../ui';
import { AnalyzingStep } from './analysis/AnalyzingStep';
import { FailedStep } from './analysis/FailedStep';
import { NewcomerExitButton } from './ExitButtons';
import { FlowHeader } from './FlowHeader';
import { useLocalRecording } from './hooks/useLocalRecording';
import { ReviewStep } from './keywords/ReviewStep';
import { ConsentStep } from './record/ConsentStep';
import { RecordStep } from './record/RecordStep';

/**
 * The introduction from microphone to confirmed keywords. The step follows the server's state of
 * the recording, so a restart resumes at the right one.
 */
export function VoiceRecordScreen() {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const me = useMe();
  const isOnboarding = me.status !== 'active';
  const query = useVoiceState();
  const localRecording = useLocalRecording();
  // What the member chose to do about the submitted recording: rerecord, pick or null.
  const [choice, setChoice] = useState(null);
  // Loaded ahead, so that suggestions appear together with the keywords.
  useVocabulary();

  const confirmation = useConfirmRecording({
    onSaved() {
      if (isOnboarding) return;
      showToast(t('review.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  if (!query.data) {
    return (
      <Screen scroll header={<FlowHeader step="voice" />}>
        <QueryFallback query={query} skeleton={<SkeletonList count={2} />} />
        {query.isError && <NewcomerExitButton />}
      </Screen>
    );
  }

  // A confirmed recording leaves the server's state, but stays in view until the screen closes.
  const isConfirming = confirmation.isPending || confirmation.isSuccess;
  const recording = isConfirming ? confirmation.variables.recording : query.data.recording;

  function startRerecording() {
    confirmation.reset();
    setChoice('rerecord');
  }

  // A recording can predate the current consent version, and submitting it requires that version.
  const canSubmit = localRecording.recording || recording?.failureReason === 'unavailable';
  if (canSubmit && !hasConsent(me, 'voice')) {
    return <ConsentStep agreeLabel={t('onboarding:consent.submit')} />;
  }
  if (!recording || localRecording.recording || choice === 'rerecord') {
    return (
      <RecordStep
        localRecording={localRecording}
        onSubmitted={() => setChoice(null)}
        onBack={recording && !localRecording.recording ? () => setChoice(null) : undefined}
      />
    );
  }
  if (recording.state === 'ready' || (choice === 'pick' && recording.canPickKeywords)) {
    return (
      <ReviewStep
        key={recording.audio.id}
        recording={recording}
        confirmation={confirmation}
        onRerecord={startRerecording}
      />
    );
  }
  if (recording.state === 'failed') {
    return (
      <FailedStep
        recording={recording}
        onRerecord={startRerecording}
        onPickKeywords={() => setChoice('pick')}
      />
    );
  }
  return <AnalyzingStep stage={recording.stage} />;
}
