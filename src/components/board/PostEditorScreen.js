import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePost } from '../../api/posts';
import { deleteDraft } from '../../stores/drafts';
import { confirm, EditorLoader } from '../ui';
import { getDraftKey } from './postDrafts';
import { PostForm } from './PostForm';

export function PostEditorScreen({ route }) {
  const { t } = useTranslation('board');
  const { clubId, postId } = route.params;
  const postQuery = usePost(postId, { enabled: Boolean(postId) });
  const post = postQuery.data;
  const [discardCount, setDiscardCount] = useState(0);

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      cancelLabel: t('common:unsaved.stay'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteDraft(getDraftKey(clubId, post));
    setDiscardCount(discardCount + 1);
  }

  const form = <PostForm key={discardCount} clubId={clubId} post={post} onDiscard={discardDraft} />;
  if (!postId) return form;
  return (
    <EditorLoader title={t('editor.editTitle')} query={postQuery}>
      {() => form}
    </EditorLoader>
  );
}
