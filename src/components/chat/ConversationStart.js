import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { getKeywordLabel } from '../../utils/labels';
import { Avatar, EmptyState, Icon, Stack, Text, Touchable, useIsShortScreen } from '../ui';

const KEYWORD_OPENER_NAMES = ['common', 'story'];
// On a shorter screen the portrait would push the openers out of view.
const MIN_HEIGHT_FOR_PORTRAIT = 700;

function Openers({ sharedKeywords, onChoose }) {
  const { t } = useTranslation('chat');
  const keywordOpeners = sharedKeywords
    .slice(0, KEYWORD_OPENER_NAMES.length)
    .map((keyword, index) =>
      t(`openers.${KEYWORD_OPENER_NAMES[index]}`, { keyword: getKeywordLabel(keyword) }),
    );
  const openers = [...keywordOpeners, t('openers.voice'), t('openers.day')].slice(0, 3);
  return (
    <Stack gap="sm">
      {openers.map((opener) => (
        <Touchable key={opener} onPress={() => onChoose(opener)} style={styles.opener}>
          <Icon name="chatbubble-ellipses-outline" color="primaryText" />
          <Text variant="label" color="primaryText" style={styles.openerText}>
            {opener}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

/** What a chat shows before its first message. An opener fills the text box and sends nothing. */
export function ConversationStart({ chat, onChooseOpener }) {
  const { t } = useTranslation('chat');
  const hasPortrait = !useIsShortScreen(MIN_HEIGHT_FOR_PORTRAIT);
  const variant = chat.isClosed ? 'ended' : chat.kind;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {variant === 'match' ? (
        <>
          <Stack gap="xs">
            {hasPortrait && <Avatar member={chat.partner} size={96} style={styles.avatar} />}
            <Text role="heading" variant="heading" align="center">
              {t('start.match.title', { nickname: chat.partner?.nickname })}
            </Text>
            <Text color="textMuted" align="center">
              {t('start.match.message')}
            </Text>
          </Stack>
          <Openers sharedKeywords={chat.sharedKeywords} onChoose={onChooseOpener} />
        </>
      ) : (
        <EmptyState
          isCompact
          illustration="tea"
          title={t(`start.${variant}.title`)}
          message={variant === 'club' ? t('start.club.message') : undefined}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  avatar: { alignSelf: 'center', marginBottom: spacing.sm },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    ...shadows.control,
  },
  openerText: { flex: 1 },
});
