import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { navigate } from '../../navigation/navigationRef';
import { spacing } from '../../theme';
import { Button, EmptyState, Notice, QueryView, Screen, useRefreshControl } from '../ui';
import { CardStack } from './CardStack';
import { useCardStack } from './hooks/useCardStack';
import { MeetHeader } from './MeetHeader';
import { ProfileCardSkeleton } from './ProfileCardSkeleton';

export function MeetScreen() {
  const { t } = useTranslation('recommendations');
  const stack = useCardStack();
  const scrollRef = useRef(null);
  const { refreshControl } = useRefreshControl(stack.query);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stack.topCardKey]);

  return (
    <Screen header={<MeetHeader stack={stack} />}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      >
        {stack.topCard && !stack.hasLikesLeft && (
          <Notice icon="moon" tone="warning" message={t('likes:limit.notice')} />
        )}
        <QueryView query={stack.query} skeleton={<ProfileCardSkeleton />} isInline>
          {() => (stack.topCard ? <CardStack stack={stack} /> : <NoCards stack={stack} />)}
        </QueryView>
      </ScrollView>
      {stack.topCard && <DecisionButtons stack={stack} />}
    </Screen>
  );
}

function DecisionButtons({ stack: { allowedActions, decide } }) {
  const { t } = useTranslation('recommendations');
  return (
    <View style={styles.buttons}>
      <Button
        label={t('actions.pass')}
        icon="close"
        variant="surface"
        disabled={!allowedActions.includes('pass')}
        onPress={() => decide('pass')}
        style={styles.passButton}
      />
      <Button
        label={t('actions.like')}
        icon="heart"
        disabled={!allowedActions.includes('like')}
        onPress={() => decide('like')}
        style={styles.likeButton}
      />
    </View>
  );
}

function NoCards({ stack: { undoPass } }) {
  const { t } = useTranslation('recommendations');
  return (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: 'leaf', onPress: () => navigate('Clubs') }}
    >
      {undoPass && (
        <Button
          label={t('actions.undoPass')}
          icon="arrow-undo"
          variant="plain"
          size="medium"
          requiresConnection
          onPress={undoPass}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  passButton: { flexGrow: 1, paddingHorizontal: spacing.md },
  likeButton: { flexGrow: 3, paddingHorizontal: spacing.md },
});
