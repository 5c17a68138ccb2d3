import { useTranslation } from 'react-i18next';

import { navigate } from '../../navigation/navigationRef';
import { useSendLike } from '../likes/hooks/useSendLike';
import { Button, Notice } from '../ui';

/**
 * The one thing to do next with another member: Like, Like back, wait or chat.
 * @param {{detail: import('../../api/schema').ProfileDetail}} props
 */
export function RelationAction({ detail: { profile, relation, channelId } }) {
  const { t } = useTranslation('recommendations');
  const like = useSendLike({ hasConfirmation: false });

  if (relation === 'matched') {
    const openChat = () => navigate('ChatRoom', { channelId });
    return <Button label={t('actions.openChat')} icon="chatbubbles" onPress={openChat} />;
  }
  if (relation === 'like_sent') return <Notice icon="heart" message={t('profile.likeSent')} />;
  if (relation === 'ended')
    return <Notice tone="neutral" message={t('likes:errors.match_ended')} />;
  return (
    <Button
      label={t(relation === 'like_received' ? 'actions.likeBack' : 'actions.like')}
      icon="heart"
      isLoading={like.isPending}
      requiresConnection
      onPress={() => like.mutate(profile.member)}
    />
  );
}
