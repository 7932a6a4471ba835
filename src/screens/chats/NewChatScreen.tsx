import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenConversation} from '../../api/chats';
import {useConnections} from '../../api/relationships';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {UserRow} from '../../components/people/UserRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {ScreenProps} from '../../navigation/types';
import {SearchBar} from './components/SearchBar';

const NewChatScreen = ({navigation}: ScreenProps<'NewChat'>) => {
  const {t} = useTranslation('chats');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const friends = useConnections('friends', query);
  const {mutate: openConversation} = useOpenConversation();

  const startChat = (userId: string) =>
    openConversation(userId, {
      onSuccess: ({id}) => navigation.replace('Thread', {conversationId: id}),
    });

  const discoverAction = {
    label: t('newChat.discover'),
    onPress: () =>
      navigation.popTo('Tabs', {screen: 'Discover', params: {pane: 'people'}}),
  };

  return (
    <Screen variant="modal" layout="fixed" title={t('newChat.title')}>
      <SearchBar
        label={t('newChat.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <PagedList
        query={friends}
        keyExtractor={friend => friend.id}
        renderItem={({item}) => (
          <UserRow user={item} onPress={() => startChat(item.id)} />
        )}
        emptyState={
          <EmptyState
            {...(query ? {icon: Search} : {illustration: 'people'})}
            title={t(query ? 'noMatch.title' : 'newChat.emptyTitle')}
            body={t('newChat.emptyBody')}
            action={discoverAction}
          />
        }
      />
    </Screen>
  );
};

export default NewChatScreen;
