import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatMonth } from '../../utils/dates';
import { formatPlaceName, joinLabels } from '../../utils/labels';
import { getNeighborhood } from '../../utils/neighborhoods';
import {
  AvatarStack,
  Button,
  Card,
  Chip,
  Divider,
  Inline,
  Notice,
  Stack,
  Text,
  useBottomInset,
} from '../ui';
import { ClubCover } from './ClubCover';
import { InterestChip } from './InterestChip';
import { JoinFooter } from './JoinFooter';
import {
  formatClubSummary,
  formatDistance,
  getCategoryLabel,
  getHost,
  ICONS_BY_CATEGORY,
  isClubFull,
} from './labels';
import { MemberRow } from './MemberRow';
import { PlaceCard } from './PlaceCard';

function IntroductionCard({ club }) {
  const { t } = useTranslation('clubs');
  return (
    <Card isFlush>
      <View style={styles.coverArea}>
        <ClubCover club={club} style={StyleSheet.absoluteFill} />
        <InterestChip keyword={club.matchingKeyword} />
      </View>
      <Stack style={styles.introduction}>
        <Inline wrap>
          <Chip
            label={getCategoryLabel(club.category)}
            icon={ICONS_BY_CATEGORY[club.category]}
            tone="primary"
          />
          {isClubFull(club) && <Chip label={t('list.full')} tone="warning" />}
        </Inline>
        <Stack gap="xs">
          <Text role="heading" variant="title">
            {club.name}
          </Text>
          {!club.role && <Text color="textMuted">{formatClubSummary(club)}</Text>}
          <Text color="textMuted">{t('info.since', { month: formatMonth(club.createdAt) })}</Text>
        </Stack>
        {Boolean(club.description) && <Text selectable>{club.description}</Text>}
      </Stack>
    </Card>
  );
}

function MembersCard({ club }) {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const host = getHost(club);
  return (
    <Card style={styles.members}>
      {host && <MemberRow member={host} isHost />}
      {host && <Divider />}
      <Inline wrap style={styles.memberSummary}>
        <Text variant="label">
          {t('info.members', { memberCount: club.memberCount, memberLimit: club.memberLimit })}
        </Text>
        <AvatarStack rows={club.memberPreviews} size={34} />
      </Inline>
      <Button
        label={t(club.role === 'host' ? 'members.manage' : 'members.showAll')}
        variant="secondary"
        size="medium"
        onPress={() => navigation.navigate('ClubMembers', { clubId: club.id })}
      />
    </Card>
  );
}

export function InfoTab({ club }) {
  const { t } = useTranslation('clubs');
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.gutter + (club.role ? bottomInset : 0);
  const district = getNeighborhood(club.neighborhoodCode)?.district;
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {club.isHidden && <Notice tone="warning" message={t('info.hidden')} />}
        <IntroductionCard club={club} />
        <MembersCard club={club} />
        <PlaceCard
          name={formatPlaceName(club.neighborhoodName)}
          description={joinLabels([
            district && formatPlaceName(district),
            formatDistance(club.distanceKm),
          ])}
          pin={{ lat: club.lat, lng: club.lng }}
        />
      </ScrollView>
      {!club.role && <JoinFooter club={club} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  coverArea: { minHeight: 190 },
  introduction: { padding: 18 },
  members: { gap: 0, paddingTop: spacing.xs },
  memberSummary: { justifyContent: 'space-between', paddingVertical: 14 },
});
