import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { formatPlaceName, joinLabels } from '../../utils/labels';
import { Badge, Card, Inline, Stack, Text } from '../ui';
import { ClubCover } from './ClubCover';
import { InterestChip } from './InterestChip';
import { formatClubSummary, isClubFull } from './labels';

function PressableClubCard({ club, ...props }) {
  const navigation = useNavigation();
  const tab = club.role ? 'board' : 'info';
  return (
    <Card onPress={() => navigation.navigate('ClubDetail', { clubId: club.id, tab })} {...props} />
  );
}

function StatusBadge({ club }) {
  const { t } = useTranslation('clubs');
  if (club.role === 'host') return <Badge label={t('host')} tone="primary" />;
  if (club.role) return <Badge label={t('list.joined')} tone="success" />;
  return isClubFull(club) ? <Badge label={t('list.full')} tone="neutral" /> : null;
}

/** A club in the nearby list. */
export function ClubCard({ club, hasNewPosts }) {
  const { t } = useTranslation('clubs');
  return (
    <PressableClubCard club={club} isFlush>
      <View style={styles.coverArea}>
        <ClubCover club={club} style={StyleSheet.absoluteFill} />
        <InterestChip keyword={club.matchingKeyword} />
      </View>
      <Stack gap="xs" style={styles.texts}>
        <Inline wrap>
          <Text variant="heading" style={styles.name}>
            {club.name}
          </Text>
          <StatusBadge club={club} />
          {hasNewPosts && <Badge label={t('list.newPosts')} />}
        </Inline>
        <Text color="textMuted">{formatClubSummary(club)}</Text>
      </Stack>
    </PressableClubCard>
  );
}

/** A club in "my clubs". */
export function JoinedClubCard({ club, hasNewPosts }) {
  const { t } = useTranslation('clubs');
  const isHost = club.role === 'host';
  const memberCount = t('memberCount', { count: club.memberCount });
  return (
    <PressableClubCard club={club} style={styles.row}>
      <ClubCover club={club} size="thumbnail" style={styles.thumbnail} />
      <Stack gap="xs" style={styles.rowTexts}>
        <Text variant="subheading" weight="extraBold">
          {club.name}
        </Text>
        <Text color="textMuted">
          {joinLabels([formatPlaceName(club.neighborhoodName), memberCount])}
        </Text>
        {(isHost || hasNewPosts) && (
          <Inline wrap gap="xs">
            {hasNewPosts && <Badge label={t('list.newPosts')} />}
            {isHost && <StatusBadge club={club} />}
          </Inline>
        )}
      </Stack>
    </PressableClubCard>
  );
}

const styles = StyleSheet.create({
  coverArea: { minHeight: 150 },
  texts: { paddingHorizontal: 18, paddingVertical: 14 },
  name: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.md },
  thumbnail: { width: '27%', aspectRatio: 1, borderRadius: radii.button },
  rowTexts: { flex: 1 },
});
