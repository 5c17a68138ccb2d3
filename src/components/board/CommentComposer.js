import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { useCreateComment } from '../../api/comments';
import { colors, radii, spacing } from '../../theme';
import { getMemberName } from '../../utils/labels';
import { limits } from '../../utils/limits';
import { countCharacters, normalizeText } from '../../utils/text';
import { Button, CharacterCounter, ErrorNotice, Inline, Input, Stack, Text } from '../ui';
import { useCommentDraft } from './hooks/useCommentDraft';

const { commentMaxLength } = limits.board;
const COUNTER_MIN_LENGTH = commentMaxLength * 0.8;

/** The comment box. `ref.startComment(target)` focuses it, as a reply if `target` is a comment. */
export function CommentComposer({ ref, postId, autoFocus, onSent }) {
  const { t } = useTranslation('board');
  const { draft, updateDraft, clearDraft } = useCommentDraft(postId);
  const createComment = useCreateComment(postId);
  const inputRef = useRef(null);
  const length = countCharacters(draft.text);
  const isTooLong = length > commentMaxLength;

  function setTarget(comment) {
    updateDraft({
      target: comment ? { id: comment.id, name: getMemberName(comment.author) } : null,
    });
    createComment.reset();
  }

  useImperativeHandle(ref, () => ({
    startComment(comment) {
      setTarget(comment);
      inputRef.current.focus();
    },
  }));

  async function sendComment() {
    // Ends Hangul composition, which would otherwise put the last syllable back in the empty box.
    Keyboard.dismiss();
    const comment = { id: draft.id, body: normalizeText(draft.text), parentId: draft.target?.id };
    // The notice below shows the error.
    const isSent = await createComment.mutateAsync(comment).catch(() => false);
    if (!isSent) return;
    clearDraft();
    AccessibilityInfo.announceForAccessibility(t('comments.sent'));
    onSent(comment.id);
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={createComment.error} />
      {draft.target && (
        <Inline style={styles.target}>
          <Text variant="label" color="primaryText" numberOfLines={1} style={styles.grow}>
            {t('comments.replyTo', { name: draft.target.name })}
          </Text>
          <Button
            label={t('common:actions.cancel')}
            variant="plain"
            size="medium"
            onPress={() => setTarget(null)}
          />
        </Inline>
      )}
      {length >= COUNTER_MIN_LENGTH && (
        <CharacterCounter text={draft.text} maxCount={commentMaxLength} />
      )}
      {isTooLong && (
        <Text role="alert" variant="label" color="danger">
          {t('common:validation.tooLong', { max: commentMaxLength })}
        </Text>
      )}
      <Inline style={styles.line}>
        <Input
          ref={inputRef}
          aria-label={t('comments.inputLabel')}
          placeholder={t(draft.target ? 'comments.replyPlaceholder' : 'comments.placeholder')}
          multiline
          autoFocus={autoFocus}
          readOnly={createComment.isPending}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          style={styles.input}
        />
        <Button
          label={t('comments.send')}
          size="medium"
          requiresConnection
          disabled={length === 0 || isTooLong}
          isLoading={createComment.isPending}
          onPress={sendComment}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: -spacing.sm },
  grow: { flex: 1, minWidth: 0 },
  line: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    maxHeight: 130,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.neutral,
  },
});
