import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connection';
import { useLikes, useMarkLikesSeen } from '../../api/likes';
import { getItems } from '../../api/paging';
import { navigate } from '../../navigation/navigationRef';
import { formatMemberSummary } from '../../utils/labels';
import { KeywordChips } from '../recommendations/KeywordChips';
import { selectKeywords } from '../recommendations/keywords';
import { QueryList, Text } from '../ui';
import { HeartCard } from './HeartCard';
import { HeartsEmptyState } from './HeartsEmptyState';

const KEYWORD_COUNT = 2;

const getMemberId = (like) => like.profile.member.id;
const renderLike = ({ item }) => <LikeCard profile={item.profile} />;

/** `direction` is received or sent. */
export function LikeList({ direction }) {
  const query = useLikes(direction);
  const { mutate: markSeen } = useMarkLikesSeen();
  const isOnline = useIsOnline();
  const showsNewLikes = useIsFocused() && getItems(query.data).some((like) => like.isNew);

  useEffect(() => {
    if (showsNewLikes && isOnline) markSeen();
  }, [showsNewLikes, isOnline, markSeen]);

  return (
    <QueryList
      query={query}
      keyExtractor={getMemberId}
      renderItem={renderLike}
      empty={<HeartsEmptyState segment={direction} />}
    />
  );
}

function LikeCard({ profile }) {
  // Renders again when the language changes.
  useTranslation();
  const { member, sharedKeywordIds } = profile;
  const keywords = selectKeywords(profile, KEYWORD_COUNT);
  return (
    <HeartCard
      member={member}
      footer={<KeywordChips keywords={keywords} sharedKeywordIds={sharedKeywordIds} />}
      onPress={() => navigate('ProfileDetail', { userId: member.id })}
    >
      <Text color="textMuted">{formatMemberSummary(member)}</Text>
    </HeartCard>
  );
}
