import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteComment, useUpdateComment } from '../../api/comments';
import { useMe } from '../../api/me';
import { getItems } from '../../api/paging';
import { spacing } from '../../theme';
import { limits } from '../../utils/limits';
import { QueryList, SkeletonList, Text, TextEditSheet } from '../ui';
import { CommentRow } from './CommentRow';
import { useContentMenu } from './hooks/useContentMenu';
import { PostArticle } from './PostArticle';

// The end of the post stays in view above its first comment.
const POST_VISIBLE_HEIGHT = 140;

/** Returns the list's `onLoad`, after which it scrolls once to the first comment if `isEnabled`. */
function useInitialScroll({ listRef, isEnabled, hasComments }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (!isEnabled || !isLoaded || !hasComments || hasScrolled.current) return;
    hasScrolled.current = true;
    listRef.current.scrollToIndex({ index: 0, viewOffset: -POST_VISIBLE_HEIGHT });
  }, [listRef, isEnabled, isLoaded, hasComments]);
  return () => setIsLoaded(true);
}

/** `post` and its comments in one list. `onComment(target)` starts a comment or a reply. */
export function PostThread({
  post,
  commentsQuery,
  listRef,
  opensAtComments,
  highlightedId,
  onComment,
}) {
  const { t } = useTranslation('board');
  const me = useMe();
  const showContentMenu = useContentMenu();
  const updateComment = useUpdateComment(post.id);
  const deleteComment = useDeleteComment(post.id);
  const [editedComment, setEditedComment] = useState(null);
  const { hostId } = post.club;
  const hasComments = getItems(commentsQuery.data).length > 0;
  const handleLoad = useInitialScroll({ listRef, isEnabled: opensAtComments, hasComments });

  function showCommentMenu(comment) {
    showContentMenu({
      context: 'comment',
      targetRef: comment.id,
      author: comment.author,
      isHost: hostId === me.id,
      actions: [
        comment.author?.id === me.id && {
          label: t('common:actions.edit'),
          icon: 'create-outline',
          onPress: () => setEditedComment(comment),
        },
      ],
      onDelete: () => deleteComment.mutate(comment.id),
    });
  }

  return (
    <>
      <QueryList
        ref={listRef}
        query={commentsQuery}
        header={<PostArticle post={post} onComment={onComment} />}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            hostId={hostId}
            isHighlighted={item.id === highlightedId}
            onReply={onComment}
            onMore={showCommentMenu}
          />
        )}
        onLoad={handleLoad}
        skeleton={<SkeletonList count={1} />}
        empty={
          <Text color="textMuted" align="center" style={styles.empty}>
            {t('comments.empty')}
          </Text>
        }
      />
      {editedComment && (
        <TextEditSheet
          title={t('comments.editTitle')}
          label={t('comments.inputLabel')}
          initialText={editedComment.body}
          min={1}
          max={limits.board.commentMaxLength}
          onSave={(body) => updateComment.mutateAsync({ id: editedComment.id, body })}
          onClose={() => setEditedComment(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xl },
});
