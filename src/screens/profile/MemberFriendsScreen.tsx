import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberFriends} from '../../api/relationships';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {ScreenProps} from '../../navigation/types';
import {SearchablePeopleList} from './components/SearchablePeopleList';

const PANES = ['mutual', 'all'] as const;

const MemberFriendsScreen = ({
  route,
  navigation,
}: ScreenProps<'MemberFriends'>) => {
  const {t} = useTranslation('profile');
  const {userId, pane = 'all'} = route.params;
  const [searchText, setSearchText] = useState('');
  const query = useMemberFriends(userId, {
    query: useDebouncedValue(searchText.trim()),
    isMutual: pane === 'mutual',
  });

  return (
    <Screen layout="fixed" title={t('connections.friends')}>
      <TopTabs
        options={PANES.map(name => ({
          value: name,
          label: t(`connections.${name}`),
        }))}
        value={pane}
        onChange={name => navigation.setParams({pane: name})}
      />
      <SearchablePeopleList
        key={pane}
        query={query}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        emptyState={
          <EmptyState
            illustration="people"
            title={t('connections.empty.memberFriends.title')}
            body={t('connections.empty.memberFriends.body')}
          />
        }
      />
    </Screen>
  );
};

export default MemberFriendsScreen;
