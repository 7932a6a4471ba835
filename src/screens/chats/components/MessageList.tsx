import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Thread} from '../../../api/chatCache';
import {useLoadOlderMessages} from '../../../api/messages';
import type {ChatConversation} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {Entrance} from '../../../components/feedback/Entrance';
import {QueryFallback} from '../../../components/feedback/QueryBoundary';
import {useSheet} from '../../../components/sheets/useSheet';
import {createStyles, spacing, useTheme} from '../../../theme';
import {useThreadPresence} from '../hooks/useThreadPresence';
import {useThreadRows} from '../hooks/useThreadRows';
import {isQueued, type ThreadMessage, type ThreadRow} from '../threadRows';
import {TypingBubble} from './bubbles/TypingBubble';
import {MessageMenu} from './MessageMenu';
import {MessageRow} from './MessageRow';
import {ScrollToNewestButton} from './ScrollToNewestButton';
import {ThreadIntro} from './ThreadIntro';
import {ThreadSkeleton} from './ThreadSkeleton';

const NEAR_NEWEST_DISTANCE = 240;
const POSITION_OPTIONS = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_NEWEST_DISTANCE,
};

// The client id keeps a row mounted from pending to sent. It is unique per sender.
const getRowKey = ({message, deliveryStatus}: ThreadRow) =>
  `${deliveryStatus ? 'own' : 'peer'}:${message.clientId}`;

interface MessageListProps {
  conversation: ChatConversation;
  threadQuery: UseQueryResult<Thread>;
}

export const MessageList = ({conversation, threadQuery}: MessageListProps) => {
  const {t} = useTranslation(['chats', 'common']);
  const styles = useStyles();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const thread = threadQuery.data;
  const rows = useThreadRows(conversation, thread?.messages);
  const olderMessages = useLoadOlderMessages(conversation.id);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [menuTarget, setMenuTarget] = useState<ThreadMessage>();
  const [menuProps, openMenu] = useSheet();
  const [initialSequenceNumber] = useState(
    conversation.lastMessage?.sequenceNumber ?? 0,
  );
  useThreadPresence(conversation, thread?.messages.at(-1));

  const scrollToNewest = useCallback(
    () =>
      listRef.current?.scrollToOffset({offset: 0, animated: !isMotionReduced}),
    [isMotionReduced],
  );
  const newestMessage = rows[0]?.message;
  const newestQueuedId =
    newestMessage && isQueued(newestMessage) && newestMessage.clientId;
  useEffect(() => {
    if (newestQueuedId) {
      scrollToNewest();
    }
  }, [newestQueuedId, scrollToNewest]);

  const showMenu = useCallback(
    (message: ThreadMessage) => {
      setMenuTarget(message);
      openMenu();
    },
    [openMenu],
  );
  const renderRow = useCallback(
    ({item}: {item: ThreadRow}) => {
      const row = <MessageRow {...item} onOpenMenu={showMenu} />;
      const isNew =
        isQueued(item.message) ||
        item.message.sequenceNumber > initialSequenceNumber;
      return isNew ? <Entrance effect="slide">{row}</Entrance> : row;
    },
    [showMenu, initialSequenceNumber],
  );

  const loadOlderMessages = () => {
    if (thread?.hasOlderMessages && !olderMessages.isPending) {
      olderMessages.mutate();
    }
  };

  if (rows.length === 0) {
    return (
      <ScrollView style={styles.list} contentContainerStyle={styles.empty}>
        {thread ? (
          <ThreadIntro peer={conversation.peer} />
        ) : (
          <QueryFallback query={threadQuery} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }
  const olderMessagesStatus = olderMessages.isError ? (
    <Button
      variant="link"
      label={t('loadEarlier')}
      onPress={loadOlderMessages}
    />
  ) : (
    <ActivityIndicator aria-label={t('common:loading')} color={colors.brand} />
  );

  // Not FlashList, which does not invert the mouse wheel along with the list.
  return (
    <View style={styles.list}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={20}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        onScroll={({nativeEvent}) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > NEAR_NEWEST_DISTANCE)
        }
        scrollEventThrottle={100}
        onEndReached={loadOlderMessages}
        ListHeaderComponent={<TypingBubble conversationId={conversation.id} />}
        ListFooterComponent={
          thread?.hasOlderMessages ? olderMessagesStatus : null
        }
        ListFooterComponentStyle={styles.olderMessages}
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && thread && (
        <ScrollToNewestButton
          receivedMessages={thread.messages.filter(
            message => message.senderId === conversation.peerId,
          )}
          onPress={scrollToNewest}
        />
      )}
      {menuTarget && (
        <MessageMenu
          {...menuProps}
          message={menuTarget}
          conversation={conversation}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  list: {flex: 1, borderTopWidth: 1, borderTopColor: colors.border},
  empty: {flexGrow: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  olderMessages: {minHeight: 56, justifyContent: 'center'},
}));
