import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe } from '../../api/me';
import { useVoiceState } from '../../api/voice';
import { formatMemberSummary, getKeywordLabel } from '../../utils/labels';
import { Avatar, Card, Chip, Icon, Inline, Text } from '../ui';

/** The member's photo, name and keywords. It opens the profile that others see. */
export function MyProfileCard({ onPress }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  const keywords = useVoiceState().data?.profile?.selfKeywords ?? [];
  return (
    <Card aria-label={t('my.viewProfile', { nickname: me.nickname })} onPress={onPress}>
      <Inline gap="md">
        <Avatar member={me} size={80} />
        <View style={styles.texts}>
          <Text variant="heading">{me.nickname}</Text>
          <Text color="textMuted">{formatMemberSummary(me)}</Text>
        </View>
        <Icon name="chevron-forward" color="outline" />
      </Inline>
      <Inline wrap>
        {keywords.map((keyword) => (
          <Chip key={keyword.id} tone="primary" label={getKeywordLabel(keyword)} />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
