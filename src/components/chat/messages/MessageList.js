import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Button, Notice, PhotoViewer } from '../../ui';
import { useMessageActions } from '../hooks/useMessageActions';
import { MessageRow } from './MessageRow';

// Fractions of the list's height.
const FOLLOW_THRESHOLD = 0.3;
const JUMP_BUTTON_THRESHOLD = 1;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

const getRowKey = ({ message }) => message.id;
const getRowType = ({ message }) => message.kind;

export function MessageList({ chat, rows, history }) {
  const { t } = useTranslation('chat');
  const listRef = useRef(null);
  const actions = useMessageActions(chat);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [viewedMessage, setViewedMessage] = useState(null);

  const lastRow = rows.at(-1);
  const sendingId = lastRow.status === 'sending' ? lastRow.message.id : null;
  useEffect(() => {
    if (sendingId) listRef.current.scrollToEnd({ animated: false });
  }, [sendingId]);

  const renderRow = useCallback(
    ({ item }) => <MessageRow {...item} actions={actions} onViewPhoto={setViewedMessage} />,
    [actions],
  );

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const hiddenHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(hiddenHeight > layoutMeasurement.height * JUMP_BUTTON_THRESHOLD);
  }

  return (
    <>
      {history.isStale && (
        <Notice
          tone="warning"
          message={t('common:status.refreshFailed')}
          action={{ label: t('common:actions.retry'), onPress: history.reload }}
          style={styles.notice}
        />
      )}
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={history.loadOlder}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          history.hasOlder && (
            <Button
              label={t('list.older')}
              variant="plain"
              size="medium"
              requiresConnection
              isLoading={history.isLoadingOlder}
              onPress={history.loadOlder}
            />
          )
        }
      />
      {isScrolledUp && (
        <View style={styles.jumpArea}>
          <Button
            label={t('list.latest')}
            icon="arrow-down"
            variant="surface"
            size="pill"
            onPress={() => listRef.current.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      {viewedMessage && (
        <PhotoViewer photos={[viewedMessage.photo]} onClose={() => setViewedMessage(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  notice: { margin: spacing.sm },
  jumpArea: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
