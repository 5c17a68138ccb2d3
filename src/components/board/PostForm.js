import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDraft } from '../../stores/drafts';
import { limits } from '../../utils/limits';
import { createLengthRules } from '../../utils/validation';
import {
  Button,
  CheckboxRow,
  ErrorNotice,
  FormTextField,
  Header,
  Notice,
  RowGroup,
  Screen,
  showToast,
} from '../ui';
import { EditorPhotos } from './EditorPhotos';
import { useFailedPhotoReveal } from './hooks/useFailedPhotoReveal';
import { usePostForm } from './hooks/usePostForm';
import { createPostDraft, getDraftKey } from './postDrafts';

const { postMaxLength } = limits.board;

/** The editor of `post`, or of a new post. It resumes a stored draft, which `onDiscard` drops. */
export function PostForm({ clubId, post, onDiscard }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const draftKey = getDraftKey(clubId, post);
  const [storedDraft] = useState(() => getDraft(draftKey));
  const { form, queue, uploads, error, submitPost } = usePostForm({
    clubId,
    post,
    initialDraft: storedDraft ?? createPostDraft(post),
    onSaved() {
      showToast(t(post ? 'editor.saved' : 'editor.posted'));
      if (navigation.isFocused()) navigation.goBack();
    },
    onFailed() {
      // The member left while the post was being sent, so the error notice is not on screen.
      if (!navigation.isFocused()) showToast(t('editor.failedDraftKept'), { tone: 'error' });
    },
  });
  const { isSubmitting } = form.formState;
  const { scrollRef, failedPhotoRef } = useFailedPhotoReveal(error);

  // The event also covers Android's back button and the iOS swipe.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (getDraft(draftKey) && !isSubmitting) showToast(t('editor.draftKept'));
      }),
    [navigation, draftKey, isSubmitting, t],
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(post ? 'common:actions.save' : 'editor.post')}
        requiresConnection
        isLoading={isSubmitting}
        onPress={submitPost}
      />
    </>
  );
  return (
    <Screen
      scroll
      header={<Header title={t(post ? 'editor.editTitle' : 'editor.title')} />}
      footer={footer}
      isFooterRaised
      scrollRef={scrollRef}
    >
      {storedDraft && (
        <Notice
          icon="document-text"
          message={t('editor.draftRestored')}
          action={{ label: t('editor.discard'), disabled: isSubmitting, onPress: onDiscard }}
        />
      )}
      <FormTextField
        control={form.control}
        name="body"
        rules={createLengthRules({ min: uploads.length > 0 ? 0 : 1, max: postMaxLength })}
        label={t('editor.bodyLabel')}
        placeholder={t('editor.placeholder')}
        maxCount={postMaxLength}
        multiline
        readOnly={isSubmitting}
        inputStyle={styles.body}
      />
      <EditorPhotos
        queue={queue}
        uploads={uploads}
        failedPhotoRef={failedPhotoRef}
        disabled={isSubmitting}
      />
      {uploads.length > 0 && (
        <RowGroup>
          <Controller
            control={form.control}
            name="addToAlbum"
            render={({ field }) => (
              <CheckboxRow
                label={t('editor.addToAlbum')}
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 220 },
});
