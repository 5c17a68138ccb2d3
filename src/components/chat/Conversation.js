import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footer, QueryView } from '../ui';
import { Composer } from './composer/Composer';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ConversationStart } from './ConversationStart';
import { EndedNotice } from './EndedNotice';
import { useConversation } from './hooks/useConversation';
import { useMessageAnnouncement } from './hooks/useMessageAnnouncement';
import { useReadMark } from './hooks/useReadMark';
import { MessageList } from './messages/MessageList';

/** The messages and composer of `chat`. It fills its parent, which keeps it above the keyboard. */
export function Conversation({ chat }) {
  const { query, rows, history } = useConversation(chat);
  const composerRef = useRef(null);
  useReadMark(chat, query.data?.cursor ?? 0);
  useMessageAnnouncement(rows.at(-1));

  // Messages that were queued before the history ever loaded stay visible.
  const content =
    rows.length > 0 ? (
      <MessageList chat={chat} rows={rows} history={history} />
    ) : (
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {() => (
          <ConversationStart
            chat={chat}
            onChooseOpener={(opener) => composerRef.current?.insertOpener(opener)}
          />
        )}
      </QueryView>
    );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{content}</View>
      <Footer>
        {chat.isClosed ? (
          <EndedNotice chat={chat} />
        ) : (
          <Composer ref={composerRef} channelId={chat.id} />
        )}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
