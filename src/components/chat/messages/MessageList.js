import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Button, Notice, PhotoViewer } from '../../ui';
import { useMessageActions } from '../hooks/useMessageActions';
import { useScrollPosition } from '../hooks/useScrollPosition';
import { MessageRow } from './MessageRow';

const POSITION_OPTIONS = { startRenderingFromBottom: true };

const getRowKey = ({ message }) => message.id;
const getRowType = ({ message }) => message.kind;

export function MessageList({ chat, rows, history }) {
  const { t } = useTranslation('chat');
  const listRef = useRef(null);
  const actions = useMessageActions(chat);
  const { isFarFromEnd, scrollToEnd, handleScroll, handleResize } = useScrollPosition(listRef);
  const [viewedMessage, setViewedMessage] = useState(null);

  const lastRow = rows.at(-1);
  const sendingId = lastRow.status === 'sending' ? lastRow.message.id : null;
  useEffect(() => {
    if (sendingId) scrollToEnd();
  }, [sendingId, scrollToEnd]);

  const renderRow = useCallback(
    ({ item }) => <MessageRow {...item} actions={actions} onViewPhoto={setViewedMessage} />,
    [actions],
  );

  return (
    <View onLayout={handleResize} style={styles.list}>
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
        onContentSizeChange={handleResize}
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
      {isFarFromEnd && (
        <View style={styles.jumpArea}>
          <Button
            label={t('list.latest')}
            icon="arrow-down"
            variant="surface"
            size="pill"
            onPress={scrollToEnd}
          />
        </View>
      )}
      {viewedMessage && (
        <PhotoViewer photos={[viewedMessage.photo]} onClose={() => setViewedMessage(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  notice: { margin: spacing.sm },
  jumpArea: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
