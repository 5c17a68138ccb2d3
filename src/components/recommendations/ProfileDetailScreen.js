import { useTranslation } from 'react-i18next';

import { useProfile } from '../../api/profiles';
import { useSafetyActions } from '../safety/hooks/useSafetyActions';
import { EmptyState, Header, Notice, QueryView, Screen, showActionMenu } from '../ui';
import { ProfileCardSkeleton } from './ProfileCardSkeleton';
import { ProfileSections } from './ProfileSections';
import { RelationAction } from './RelationAction';

export function ProfileDetailScreen({ route, navigation }) {
  const { t } = useTranslation('recommendations');
  const { getSafetyMenuActions } = useSafetyActions();
  const query = useProfile(route.params.userId);
  const isUnavailable = query.error?.status === 404;
  const isOtherMember = !isUnavailable && query.data && query.data.relation !== 'self';

  function leaveProfile() {
    // A block also removes the chat that this profile may have been opened from.
    const isOverChat = navigation.getState().routes.at(-2)?.name === 'ChatRoom';
    if (isOverChat) navigation.popToTop();
    else navigation.goBack();
  }

  function openMenu() {
    const { member } = query.data.profile;
    const target = { context: 'profile', targetRef: member.id, member, onBlocked: leaveProfile };
    showActionMenu({
      title: member.nickname,
      actions: Object.values(getSafetyMenuActions(target)),
    });
  }

  return (
    <Screen
      scroll
      header={<Header title={t('profile.title')} onMore={isOtherMember ? openMenu : undefined} />}
      isFooterRaised
      footer={isOtherMember && <RelationAction detail={query.data} />}
    >
      {isUnavailable ? (
        <EmptyState
          illustration="pond"
          title={t('profile.unavailable')}
          action={{ label: t('profile.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView query={query} skeleton={<ProfileCardSkeleton />} isInline>
          {(detail) => (
            <>
              {detail.relation === 'like_received' && (
                <Notice icon="heart" message={t('profile.likeReceived')} />
              )}
              <ProfileSections detail={detail} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
