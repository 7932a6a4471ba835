import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConversations} from '../../api/chats';
import type {ChatConversation} from '../../api/schema';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {useSheet} from '../../components/sheets/useSheet';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {ConversationMenu} from './components/ConversationMenu';
import {ConversationRow} from './components/ConversationRow';
import {SearchBar} from './components/SearchBar';

const ChatsScreen = () => {
  const navigation = useNavigation();
  const {t} = useTranslation(['chats', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const conversations = useConversations(query);
  const hasNoChats = !searchText && !query && conversations.data?.length === 0;
  const [menuTarget, setMenuTarget] = useState<ChatConversation>();
  const [menuProps, openMenu] = useSheet();

  const openNewChat = () => navigation.navigate('NewChat');

  const showMenu = useCallback(
    (conversation: ChatConversation) => {
      setMenuTarget(conversation);
      openMenu();
    },
    [openMenu],
  );
  const renderRow = useCallback(
    ({item}: {item: ChatConversation}) => (
      <ConversationRow conversation={item} onLongPress={showMenu} />
    ),
    [showMenu],
  );

  return (
    <Screen
      variant="tab"
      layout="fixed"
      title={t('common:tabs.chats')}
      actions={
        <IconButton
          icon={SquarePen}
          label={t('newChat.title')}
          onPress={openNewChat}
        />
      }>
      {!hasNoChats && <SearchBar value={searchText} onChange={setSearchText} />}
      <PagedList
        query={conversations}
        keyExtractor={conversation => conversation.id}
        renderItem={renderRow}
        emptyState={
          query ? (
            <EmptyState
              icon={Search}
              title={t('noMatch.title')}
              body={t('noMatch.body')}
            />
          ) : (
            <EmptyState
              illustration="chats"
              title={t('empty.title')}
              body={t('empty.body')}
              action={{label: t('empty.action'), onPress: openNewChat}}
            />
          )
        }
      />
      {menuTarget && (
        <ConversationMenu {...menuProps} conversation={menuTarget} />
      )}
    </Screen>
  );
};

export default ChatsScreen;
