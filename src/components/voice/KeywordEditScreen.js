import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateKeywords, useVoiceState } from '../../api/voice';
import {
  Button,
  ErrorNotice,
  Header,
  QueryFallback,
  RowGroup,
  Screen,
  showToast,
  Text,
  useUnsavedChangesGuard,
} from '../ui';
import { useKeywordSelection } from './hooks/useKeywordSelection';
import { CardPreviewRow } from './keywords/CardPreviewRow';
import { KeywordEditor } from './keywords/KeywordEditor';
import { isSameSelection } from './keywords/selection';
import { UndoBar } from './keywords/UndoBar';

function KeywordForm({ profile, header }) {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const original = { self: profile.selfKeywords, ideal: profile.idealKeywords };
  const editor = useKeywordSelection(original);
  const update = useUpdateKeywords();
  const { selection } = editor;
  const hasChanges = !isSameSelection(selection, original);
  const allowLeave = useUnsavedChangesGuard(hasChanges, {
    message: t('edit.leaveMessage'),
    cancelLabel: t('edit.stay'),
  });

  function handleSaved() {
    showToast(t('edit.saved'));
    allowLeave();
    navigation.goBack();
  }

  const footer = (
    <>
      <UndoBar editor={editor} />
      <ErrorNotice error={update.error} />
      <Button
        label={t('common:actions.save')}
        disabled={!hasChanges || selection.self.length === 0}
        requiresConnection
        isLoading={update.isPending}
        onPress={() => update.mutate(selection, { onSuccess: handleSaved })}
      />
    </>
  );

  return (
    <Screen scroll header={header} footer={footer} isFooterRaised>
      <Text color="textMuted">{t('edit.message')}</Text>
      <KeywordEditor editor={editor} original={original} />
      <RowGroup>
        <CardPreviewRow audio={profile.audio} selection={selection} />
      </RowGroup>
    </Screen>
  );
}

/** Changes the keywords of the live profile without a new recording. */
export function KeywordEditScreen() {
  const { t } = useTranslation('voice');
  const query = useVoiceState();
  const profile = query.data?.profile;
  const header = <Header title={t('edit.title')} />;
  if (profile) return <KeywordForm key={profile.audio.id} profile={profile} header={header} />;
  return (
    <Screen scroll header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
