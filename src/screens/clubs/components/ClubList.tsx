import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {PagedQuery} from '../../../api/paging';
import type {ClubSummary} from '../../../api/schema';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {CoverCard} from '../../../components/layout/CoverCard';
import {PagedList} from '../../../components/layout/PagedList';
import {radii} from '../../../theme';
import {describeClub, describeViewerStatus} from '../presentation';
import {ClubCover} from './ClubCover';

const ClubCard = ({club}: {club: ClubSummary}) => {
  const navigation = useNavigation();
  return (
    <CoverCard
      cover={<ClubCover club={club} variant="display" />}
      badge={describeViewerStatus(club)}
      title={club.name}
      subtitle={describeClub(club)}
      onPress={() => navigation.navigate('Club', {clubId: club.id})}
    />
  );
};

interface ClubListProps {
  query: PagedQuery<ClubSummary>;
  emptyState: ReactElement;
  header?: ReactElement;
}

export const ClubList = ({query, emptyState, header}: ClubListProps) => (
  <PagedList
    query={query}
    keyExtractor={club => club.id}
    renderItem={({item}) => <ClubCard club={item} />}
    ListHeaderComponent={query.data?.length ? header : null}
    emptyState={emptyState}
    skeleton={
      <Skeleton>
        {[0, 1, 2].map(index => (
          <SkeletonBlock key={index} height={190} radius={radii.card} />
        ))}
      </Skeleton>
    }
  />
);
