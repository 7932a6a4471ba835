import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useTranslation} from 'react-i18next';
import {useConversation} from '../../api/chats';
import {useThread} from '../../api/messages';
import {IconButton} from '../../components/buttons/IconButton';
import {QueryFallback} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import {useSheet} from '../../components/sheets/useSheet';
import {useGoBack} from '../../hooks/useGoBack';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ScreenProps} from '../../navigation/types';
import {Composer} from './components/Composer';
import {ConversationMenu} from './components/ConversationMenu';
import {MessageList} from './components/MessageList';
import {ThreadSkeleton} from './components/ThreadSkeleton';
import {ThreadTitle} from './components/ThreadTitle';

const ThreadScreen = ({route}: ScreenProps<'Thread'>) => {
  const {t} = useTranslation();
  const {conversationId} = route.params;
  const conversationQuery = useConversation(conversationId);
  const threadQuery = useThread(conversationId);
  const [menuProps, openMenu] = useSheet();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const conversation = conversationQuery.data;

  if (!conversation) {
    return (
      <Screen layout="fixed">
        <QueryFallback
          query={conversationQuery}
          skeleton={<ThreadSkeleton />}
        />
      </Screen>
    );
  }
  return (
    <Screen
      key={conversationId}
      layout="fixed"
      title={
        <ThreadTitle
          conversation={conversation}
          isReconnecting={!isOnline || conversationQuery.isError}
        />
      }
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('actions.more')}
          onPress={openMenu}
        />
      }>
      <MessageList conversation={conversation} threadQuery={threadQuery} />
      <Composer conversation={conversation} />
      <ConversationMenu
        {...menuProps}
        conversation={conversation}
        onRemoved={goBack}
      />
    </Screen>
  );
};

export default ThreadScreen;
