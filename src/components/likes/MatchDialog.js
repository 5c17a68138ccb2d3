import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useMe } from '../../api/me';
import { navigate } from '../../navigation/navigationRef';
import { colors, radii, shadows, spacing } from '../../theme';
import { Avatar, Button, Dialog, Icon } from '../ui';

const AVATAR_SIZE = 112;

/** @param {{match: import('../../api/schema').Match, onClose: () => void}} props */
export function MatchDialog({ match, onClose }) {
  const { t } = useTranslation('likes');
  const me = useMe();
  const { member } = match.profile;

  useEffect(() => {
    Keyboard.dismiss();
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  function openChat() {
    onClose();
    navigate('ChatRoom', { channelId: match.channelId });
  }

  return (
    <Dialog
      artwork={<AvatarPair members={[me, member]} />}
      title={t('match.title')}
      message={t('match.message', { nickname: member.nickname })}
      onClose={onClose}
    >
      <Button label={t('match.openChat')} icon="chatbubbles" onPress={openChat} />
      <Button label={t('match.later')} variant="neutral" size="medium" onPress={onClose} />
    </Dialog>
  );
}

function AvatarPair({ members }) {
  return (
    <View aria-hidden style={styles.pair}>
      {members.map((member) => (
        <View key={member.id} style={styles.ring}>
          <Avatar member={member} size={AVATAR_SIZE} />
        </View>
      ))}
      <View style={styles.heart}>
        <Icon name="heart" size={28} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', paddingBottom: spacing.md },
  ring: {
    marginHorizontal: -6,
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.primaryBorder,
  },
  heart: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    ...shadows.primary,
  },
});
