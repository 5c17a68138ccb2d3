import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '../../api/me';
import { formatMemberSummary, joinLabels } from '../../utils/labels';
import { Avatar, Card, Row } from '../ui';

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

/** A `MemberRow` as a list item, above optional `children`. */
export function MemberCard({ children, ...rowProps }) {
  return (
    <Card style={styles.card}>
      <MemberRow {...rowProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
