import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatMemberSummary } from '../../utils/labels';
import { Text } from '../ui';

/** The nickname, with the age band and neighborhood beside it or, when narrow, below it. */
export function MemberHeading({ member, variant = 'heading' }) {
  // Renders again when the language changes.
  useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant} style={styles.text}>
        {member.nickname}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {formatMemberSummary(member)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
});
