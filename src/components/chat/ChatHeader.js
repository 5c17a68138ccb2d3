import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Header, Text, Touchable, useIsNarrow } from '../ui';
import { ChatPicture } from './ChatPicture';
import { useChatMenu } from './hooks/useChatMenu';
import { getChatTitle } from './labels';

// In a narrower header the picture would leave the title three syllables.
const PICTURE_MIN_WIDTH = 300;

/** The picture and title of `chat`, which open the partner's profile while the match lasts. */
export function ChatHeader({ chat }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const showChatMenu = useChatMenu(chat);
  const isNarrow = useIsNarrow(PICTURE_MIN_WIDTH);
  const content = (
    <>
      {!isNarrow && <ChatPicture chat={chat} size={44} />}
      <Text
        role="heading"
        variant={isNarrow ? 'label' : 'subheading'}
        numberOfLines={chat.kind === 'club' ? 1 : undefined}
        style={styles.title}
      >
        {getChatTitle(chat)}
      </Text>
    </>
  );
  return (
    <Header onMore={showChatMenu}>
      {chat.partner && !chat.isClosed ? (
        <Touchable
          aria-label={t('menu.profileOf', { nickname: chat.partner.nickname })}
          onPress={() => navigation.navigate('ProfileDetail', { userId: chat.partner.id })}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
