import { useTranslation } from 'react-i18next';

import { usePostHearts } from '../../api/posts';
import { MemberCard } from '../clubs/MemberRow';
import { EmptyState, Header, QueryList, Screen } from '../ui';

export function PostHeartsScreen({ route, navigation }) {
  const { t } = useTranslation('board');
  const query = usePostHearts(route.params.postId);

  return (
    <Screen header={<Header title={t('hearts.title')} />}>
      <QueryList
        query={query}
        renderItem={({ item }) => <MemberCard member={item.member} />}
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
