import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connection';
import { spacing } from '../../../theme';
import { formatDate, formatTime } from '../../../utils/dates';
import { getMemberName } from '../../../utils/labels';
import { Avatar, Text, Touchable } from '../../ui';
import { FailedMessageNotice } from './FailedMessageNotice';
import { MessageBubble } from './MessageBubble';
import { ScamWarning } from './ScamWarning';

function SenderLine({ sender, onPress }) {
  const { t } = useTranslation('chat');
  return (
    <Touchable
      aria-label={t('menu.messageFrom', { nickname: getMemberName(sender) })}
      disabled={!sender}
      onPress={onPress}
      style={styles.sender}
    >
      <Avatar member={sender} size={40} />
      <Text variant="label" style={styles.senderName}>
        {getMemberName(sender)}
      </Text>
    </Touchable>
  );
}

function StatusLabel({ status }) {
  const { t } = useTranslation('chat');
  const isWaiting = !useIsOnline() && status === 'sending';
  return (
    <Text color={status === 'read' ? 'primaryText' : 'textMuted'} weight="semiBold" align="right">
      {t(`status.${isWaiting ? 'waiting' : status}`)}
    </Text>
  );
}

/** One row of `buildMessageRows`. Its props keep their identity when other messages arrive. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  hasDate,
  hasSender,
  hasTime,
  status,
  actions,
  onViewPhoto,
}) {
  // Dates follow the language.
  useTranslation();
  const showMenu = () => actions.showMenu(message);
  return (
    <View testID="message-row" style={styles.row}>
      {hasDate && (
        <Text role="heading" color="textMuted" align="center" style={styles.date}>
          {formatDate(message.sentAt)}
        </Text>
      )}
      {hasSender && <SenderLine sender={message.sender} onPress={showMenu} />}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        <MessageBubble
          message={message}
          isOwn={isOwn}
          onShowMenu={showMenu}
          onViewPhoto={() => onViewPhoto(message)}
        />
        <View style={styles.details}>
          {status && status !== 'failed' && <StatusLabel status={status} />}
          {hasTime && <Text color="textMuted">{formatTime(message.sentAt)}</Text>}
        </View>
      </View>
      {status === 'failed' && <FailedMessageNotice message={message} />}
      {message.scamWarning && (
        <ScamWarning
          kind={message.scamWarning}
          onReport={message.sender && (() => actions.report(message))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  date: { paddingTop: spacing.md, paddingBottom: spacing.md },
  sender: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  senderName: { flexShrink: 1 },
  // The time moves below a bubble that leaves no room beside it.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  ownLine: { flexDirection: 'row-reverse' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
});
