import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConnections, type ConnectionList} from '../../api/relationships';
import {useOwnCounts} from '../../api/users';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {ScreenProps} from '../../navigation/types';
import {ConnectionActions} from './components/ConnectionActions';
import {SearchablePeopleList} from './components/SearchablePeopleList';
import type {FriendsPane} from './routes';

const PANES: FriendsPane[] = ['friends', 'requests', 'followers', 'following'];

const FriendsScreen = ({route, navigation}: ScreenProps<'Friends'>) => {
  const {t} = useTranslation('profile');
  const pane = PANES.find(name => name === route.params?.pane) ?? 'friends';
  const [requestList, setRequestList] =
    useState<ConnectionList>('incoming-requests');
  const [searchText, setSearchText] = useState('');
  const list = pane === 'requests' ? requestList : pane;
  const query = useConnections(list, useDebouncedValue(searchText.trim()));
  const requestCount = useOwnCounts().data?.requestCount;

  const getPaneLabel = (name: FriendsPane) =>
    name === 'requests' && requestCount
      ? t('connections.requestsWithCount', {total: requestCount})
      : t(`connections.${name}`);

  const openDiscover = () =>
    navigation.popTo('Tabs', {screen: 'Discover', params: {pane: 'people'}});

  return (
    <Screen layout="fixed" title={t('connections.friends')}>
      <TopTabs
        options={PANES.map(name => ({value: name, label: getPaneLabel(name)}))}
        value={pane}
        onChange={name => navigation.setParams({pane: name})}
      />
      <SearchablePeopleList
        key={pane}
        query={query}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        filter={
          pane === 'requests' && (
            <SegmentedControl<ConnectionList>
              label={t('connections.requests')}
              options={[
                {value: 'incoming-requests', label: t('connections.received')},
                {value: 'outgoing-requests', label: t('connections.sent')},
              ]}
              value={requestList}
              onChange={setRequestList}
            />
          )
        }
        renderActions={user => <ConnectionActions list={list} user={user} />}
        hasTextActions={list !== 'friends'}
        emptyState={
          <EmptyState
            illustration="people"
            title={t(`connections.empty.${list}.title`)}
            body={t(`connections.empty.${list}.body`)}
            action={{label: t('connections.findPeople'), onPress: openDiscover}}
          />
        }
      />
    </Screen>
  );
};

export default FriendsScreen;
