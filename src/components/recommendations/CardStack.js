import { StyleSheet, View } from 'react-native';

import { navigate } from '../../navigation/navigationRef';
import { colors, radii, spacing } from '../../theme';
import { formatMemberSummary, joinLabels } from '../../utils/labels';
import { Photo, useAnnouncement } from '../ui';
import { SwipeableCard } from './SwipeableCard';

/** Shows the top card of `stack`, a result of `useCardStack`, over the next one. */
export function CardStack({ stack }) {
  const { profile } = stack.topCard;
  useAnnouncement(joinLabels([profile.member.nickname, formatMemberSummary(profile.member)]));

  return (
    <View style={styles.stack}>
      {stack.nextCard && (
        <View aria-hidden style={styles.nextCard}>
          <Photo photo={stack.nextCard.profile.member.photo} style={styles.nextPhoto} />
        </View>
      )}
      <SwipeableCard
        key={stack.topCardKey}
        profile={profile}
        allowedActions={stack.allowedActions}
        exitAction={stack.exitAction}
        onDecide={stack.decide}
        onExited={stack.finishExit}
        onOpen={() => navigate('ProfileDetail', { userId: profile.member.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, paddingTop: 10 },
  nextCard: {
    position: 'absolute',
    top: 0,
    bottom: spacing.lg,
    left: 14,
    right: 14,
    overflow: 'hidden',
    paddingTop: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.primaryBorder,
  },
  // Also loads the next photo ahead of its card.
  nextPhoto: { height: '55%', marginHorizontal: spacing.sm, borderRadius: radii.button },
});
