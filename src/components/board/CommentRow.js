import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { getMemberName } from '../../utils/labels';
import { Button, Icon, Inline, Text } from '../ui';
import { Byline } from './Byline';
import { MoreButton } from './MoreButton';

function CommentContent({ comment, hostId, onReply, onMore }) {
  const { t } = useTranslation('board');
  const name = getMemberName(comment.author);
  return (
    <>
      <Byline content={comment} hostId={hostId} avatarSize={44} />
      <Text selectable>{comment.body}</Text>
      <Inline wrap style={styles.actions}>
        <Button
          label={t('comments.reply')}
          aria-label={t('comments.replyTo', { name })}
          variant="plain"
          size="medium"
          onPress={() => onReply(comment)}
        />
        <MoreButton label={t('comments.more', { name })} onPress={() => onMore(comment)} />
      </Inline>
    </>
  );
}

/** A comment, or an indented reply. `isHighlighted` marks the one that was just sent. */
export function CommentRow({ comment, isHighlighted, ...contentProps }) {
  const { t } = useTranslation('board');
  return (
    <View style={styles.row}>
      {comment.parentId && (
        <Icon name="return-down-forward" color="outline" style={styles.replyIcon} />
      )}
      <View style={[styles.bubble, isHighlighted && styles.highlighted]}>
        {comment.isDeleted ? (
          <Text color="textMuted">{t('comments.deleted')}</Text>
        ) : (
          <CommentContent comment={comment} {...contentProps} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  replyIcon: { marginTop: spacing.gutter },
  bubble: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primaryBorder },
  actions: {
    justifyContent: 'space-between',
    gap: 0,
    marginLeft: -spacing.md,
    marginVertical: -spacing.md,
  },
});
