import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { usePostHearts } from '../../api/posts';
import { formatMemberSummary } from '../../utils/labels';
import { Avatar, Divider, EmptyState, Header, QueryList, Row, Screen } from '../ui';

export function PostHeartsScreen({ route, navigation }) {
  const { t } = useTranslation('board');
  const me = useMe();
  const query = usePostHearts(route.params.postId);

  function renderHeart({ item: { member } }) {
    const openProfile = () => navigation.navigate('ProfileDetail', { userId: member.id });
    return (
      <Row
        leading={<Avatar member={member} size={56} />}
        label={member.nickname}
        description={formatMemberSummary(member)}
        onPress={member.id === me.id ? undefined : openProfile}
      />
    );
  }

  return (
    <Screen header={<Header title={t('hearts.title')} />}>
      <QueryList
        query={query}
        renderItem={renderHeart}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            illustration="blossoms"
            title={t('hearts.empty')}
            action={{ label: t('hearts.back'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
