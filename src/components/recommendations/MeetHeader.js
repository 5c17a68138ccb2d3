import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { NoticesButton } from '../notices/NoticesButton';
import { HeaderButton, Inline, TabHeader, Text, useIsNarrow } from '../ui';

// The Korean title, Undo and the counter need this much to share one line.
const FULL_TITLE_MIN_WIDTH = 388;

/** The title, then Undo and the position in the day's list, or Notices once `stack` is empty. */
export function MeetHeader({ stack }) {
  const { query, topCard, cardNumber, cardCount, undoPass, isOnline } = stack;
  const { t } = useTranslation('recommendations');
  const title = t(useIsNarrow(FULL_TITLE_MIN_WIDTH) ? 'common:tabs.Meet' : 'title');
  if (!topCard) return <TabHeader title={title} action={query.data && <NoticesButton />} />;

  const action = (
    <Inline gap="xs">
      {undoPass && isOnline && (
        <HeaderButton
          label={t('actions.undo')}
          icon="arrow-undo"
          color="primaryText"
          onPress={undoPass}
          style={styles.undo}
        />
      )}
      <Text color="textMuted" aria-label={t('counter', { cardNumber, cardCount })}>
        <Text color="primaryText" weight="extraBold">
          {cardNumber}
        </Text>
        {` / ${cardCount}`}
      </Text>
    </Inline>
  );
  return <TabHeader title={title} action={action} />;
}

const styles = StyleSheet.create({
  undo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.sm },
});
