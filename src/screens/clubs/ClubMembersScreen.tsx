import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClub, useClubMembers} from '../../api/clubs';
import type {ClubDetail} from '../../api/schema';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {SearchField} from '../../components/inputs/SearchField';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {Column} from '../../components/layout/Stack';
import {TopTabs} from '../../components/layout/TopTabs';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/format';
import {ClubAdminList} from './components/ClubAdminList';
import {ClubMemberRow} from './components/ClubMemberRow';
import {HiddenMembersNotice} from './components/HiddenMembersNotice';
import {isClubAdmin} from './permissions';

const MemberList = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation('clubs');
  const [searchText, setSearchText] = useState('');
  const query = useClubMembers(club.id, useDebouncedValue(searchText.trim()));
  return (
    <>
      <View style={styles.search}>
        <SearchField value={searchText} onChange={setSearchText} />
      </View>
      <PagedList
        query={query}
        keyExtractor={member => member.user.id}
        ListHeaderComponent={<HiddenMembersNotice club={club} />}
        renderItem={({item}) => <ClubMemberRow club={club} member={item} />}
        emptyState={
          <EmptyState
            illustration="people"
            title={t('members.emptyTitle')}
            body={t('members.emptyBody')}
          />
        }
      />
    </>
  );
};

const ClubMembersScreen = ({route}: ScreenProps<'ClubMembers'>) => {
  const {t} = useTranslation('clubs');
  const query = useClub(route.params.clubId);
  const [pane, setPane] = useState(route.params.pane ?? 'members');

  const renderAdminPanes = (club: ClubDetail) => (
    <>
      <TopTabs
        options={[
          {value: 'members', label: t('panes.members')},
          {
            value: 'requests',
            label: joinDetails(
              t('panes.requests'),
              club.joinRequestCount ? String(club.joinRequestCount) : null,
            ),
          },
          {value: 'bans', label: t('panes.bans')},
        ]}
        value={pane}
        onChange={setPane}
      />
      {pane === 'members' ? (
        <MemberList club={club} />
      ) : (
        <Column isFlexible style={styles.adminList}>
          <ClubAdminList
            clubId={club.id}
            list={pane === 'bans' ? 'bans' : 'requests'}
          />
        </Column>
      )}
    </>
  );

  return (
    <Screen title={query.data?.name ?? t('panes.members')} layout="fixed">
      <QueryBoundary query={query}>
        {club =>
          isClubAdmin(club) ? (
            renderAdminPanes(club)
          ) : (
            <MemberList club={club} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {padding: spacing.lg, paddingBottom: spacing.sm},
  adminList: {paddingTop: spacing.sm},
});

export default ClubMembersScreen;
