import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteDraft, getDraft, saveDraft } from '../../../stores/drafts';
import { spacing } from '../../../theme';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  RowGroup,
  Screen,
  Text,
  useAnnouncement,
  useIsShortScreen,
} from '../../ui';
import { KeepCurrentButton, NewcomerExitButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { useKeywordSelection } from '../hooks/useKeywordSelection';
import { StepTitle } from '../StepTitle';
import { VoicePlayer } from '../VoicePlayer';
import { CardPreviewRow } from './CardPreviewRow';
import { KeywordEditor } from './KeywordEditor';
import { createSelection } from './selection';
import { TranscriptCard } from './TranscriptCard';
import { UndoBar } from './UndoBar';

const DRAFT_KEY = 'voice.keywords';

/** Edits that survive a restart, for as long as `recording` is the one under review. */
function useReviewedSelection(recording, original) {
  const audioId = recording.audio.id;
  const draft = getDraft(DRAFT_KEY);
  const editor = useKeywordSelection(draft?.audioId === audioId ? draft.selection : original);
  const { selection } = editor;
  useEffect(() => saveDraft(DRAFT_KEY, { audioId, selection }), [audioId, selection]);
  return editor;
}

/** Keyword review. A recording whose analysis failed has no transcript, and starts empty. */
export function ReviewStep({ recording, confirmation, onRerecord }) {
  const { t } = useTranslation('voice');
  const isShortScreen = useIsShortScreen();
  const original = useMemo(() => createSelection(recording.keywords), [recording.keywords]);
  const editor = useReviewedSelection(recording, original);
  const { selection } = editor;
  const hasTranscript = recording.state === 'ready';
  const title = t(hasTranscript ? 'review.title' : 'review.pickTitle');
  const isBusy = confirmation.isPending || confirmation.isSuccess;
  useAnnouncement(title);

  function confirmKeywords() {
    confirmation.mutate({ recording, selection }, { onSuccess: () => deleteDraft(DRAFT_KEY) });
  }

  const rerecordButton = (
    <Button label={t('rerecord')} variant="secondary" disabled={isBusy} onPress={onRerecord} />
  );
  const footer = (
    <>
      <UndoBar editor={editor} />
      <ErrorNotice error={confirmation.error} />
      <ButtonRow>
        {!isShortScreen && rerecordButton}
        <Button
          label={t('review.confirm')}
          disabled={selection.self.length === 0}
          requiresConnection
          isLoading={isBusy}
          onPress={confirmKeywords}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      scroll
      header={<FlowHeader step="keywords" />}
      footer={footer}
      isFooterRaised
      contentStyle={styles.content}
    >
      <StepTitle title={title} />
      {hasTranscript && <TranscriptCard recording={recording} selection={selection} />}
      <KeywordEditor editor={editor} original={original} hasTranscript={hasTranscript} />
      <RowGroup style={styles.preview}>
        <CardPreviewRow audio={recording.audio} selection={selection} />
      </RowGroup>
      <VoicePlayer audio={recording.audio} label={t('player.playOwn')} />
      {isShortScreen && rerecordButton}
      {hasTranscript && (
        <Text color="textMuted" align="center">
          {t('review.private')}
        </Text>
      )}
      <KeepCurrentButton />
      <NewcomerExitButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  preview: { marginTop: spacing.sm },
});
