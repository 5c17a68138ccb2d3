import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { formatMemberSummary, joinLabels } from '../../utils/labels';
import { Avatar, Row } from '../ui';

/** Opens the member's profile, unless `onPress` differs. The viewer's own row opens nothing. */
export function MemberRow({ member, isHost = false, onPress, ...props }) {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const isMe = useMe().id === member.id;
  const openProfile = () => navigation.navigate('ProfileDetail', { userId: member.id });
  return (
    <Row
      leading={<Avatar member={member} size={56} />}
      label={joinLabels([member.nickname, isHost && t('host'), isMe && t('members.me')])}
      description={formatMemberSummary(member)}
      onPress={isMe ? undefined : (onPress ?? openProfile)}
      {...props}
    />
  );
}
