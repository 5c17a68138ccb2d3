import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme';
import { getMemberName } from '../../../utils/labels';
import { Photo, Text, Touchable } from '../../ui';
import { VoicePlayer } from '../../voice/VoicePlayer';

const PHOTO_WIDTH = 232;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;
const TAIL_RADIUS = 6;

function getPhotoHeight({ width, height }) {
  const aspectRatio = width / height || 1;
  return PHOTO_WIDTH / Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

export function MessageBubble({ message, isOwn, onShowMenu, onViewPhoto }) {
  const { t } = useTranslation('chat');
  const shape = [styles.bubble, isOwn ? styles.ownTail : styles.otherTail];
  const fill = isOwn ? styles.ownFill : styles.otherFill;
  const nickname = isOwn ? t('message.me') : getMemberName(message.sender);

  if (message.isRemoved) {
    return (
      <View style={[shape, styles.text, styles.removedFill]}>
        <Text color="textMuted">{t('message.removed')}</Text>
      </View>
    );
  }
  if (message.kind === 'photo') {
    return (
      <Touchable
        aria-label={t('preview.withSender', { nickname, preview: t('preview.photo') })}
        onPress={onViewPhoto}
        onLongPress={onShowMenu}
        style={[shape, styles.photo]}
      >
        <Photo
          photo={message.photo}
          style={{ width: PHOTO_WIDTH, height: getPhotoHeight(message.photo) }}
        />
      </Touchable>
    );
  }
  if (message.kind === 'voice') {
    return (
      <View style={[shape, fill, styles.voice]}>
        <VoicePlayer
          audio={message.audio}
          variant="compact"
          isInverse={isOwn}
          onLongPress={onShowMenu}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('preview.withSender', { nickname, preview: message.body })}
      onPress={onShowMenu}
      onLongPress={onShowMenu}
      style={[shape, fill, styles.text]}
    >
      <Text variant="bodyLarge" color={isOwn ? 'onPrimary' : 'text'}>
        {message.body}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', borderRadius: radii.card },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  otherTail: { borderBottomLeftRadius: TAIL_RADIUS },
  ownFill: { backgroundColor: colors.primary },
  otherFill: { backgroundColor: colors.surface, ...shadows.control },
  removedFill: { backgroundColor: colors.track },
  text: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  photo: { overflow: 'hidden' },
  voice: { paddingLeft: spacing.sm, paddingRight: spacing.md, paddingVertical: 2 },
});
