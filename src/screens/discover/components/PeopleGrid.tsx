import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getErrorCode} from '../../../api/errors';
import type {PagedQuery} from '../../../api/paging';
import {ownProfileKey} from '../../../api/queryClient';
import type {PersonCard} from '../../../api/schema';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Entrance} from '../../../components/feedback/Entrance';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {PagedList} from '../../../components/layout/PagedList';
import {radii, sizes, spacing} from '../../../theme';
import {useHasLargeText} from '../../../theme/fontScale';
import {PersonTile, TILE_ASPECT_RATIO} from './PersonTile';

const CELL_PADDING = 3;
const SKELETON_ROW_COUNT = 4;
const ROW_DELAY_MS = 50;
const MAX_DELAY_MS = 200;

/** Large text takes one column less, which leaves room for the names. */
const useColumnCount = (): number => {
  const {width} = useWindowDimensions();
  const regularCount = width >= sizes.contentWidth ? 4 : 3;
  return useHasLargeText() ? regularCount - 1 : regularCount;
};

const GridSkeleton = ({columnCount}: {columnCount: number}) => (
  <Skeleton>
    <View style={styles.skeleton}>
      {Array.from({length: columnCount * SKELETON_ROW_COUNT}, (_, index) => (
        <View
          key={index}
          style={[styles.skeletonCell, {width: `${100 / columnCount}%`}]}>
          <SkeletonBlock height="100%" radius={radii.control} />
        </View>
      ))}
    </View>
  </Skeleton>
);

/** The membership ended after the profile was loaded. Reloading it pauses the filters. */
const MembershipEnded = () => {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    queryClient.invalidateQueries({queryKey: ownProfileKey, exact: true});
  }, [queryClient]);

  return (
    <EmptyState
      icon={Lock}
      title={t('filters.withMembership')}
      body={t('filters.paused')}
      action={{
        label: t('filters.seeMembership'),
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  );
};

interface PeopleGridProps {
  query: PagedQuery<PersonCard>;
  emptyState: ReactElement;
  areTravellers?: boolean;
}

export const PeopleGrid = ({
  query,
  emptyState,
  areTravellers,
}: PeopleGridProps) => {
  const columnCount = useColumnCount();
  const getDelayMs = (index: number) =>
    Math.min(Math.floor(index / columnCount) * ROW_DELAY_MS, MAX_DELAY_MS);

  return getErrorCode(query.error) === 'membership_required' ? (
    <MembershipEnded />
  ) : (
    <PagedList
      query={query}
      numColumns={columnCount}
      keyExtractor={person => person.id}
      renderItem={({item, index}) => (
        <Entrance
          effect="slide"
          delayMs={getDelayMs(index)}
          style={styles.cell}>
          <PersonTile person={item} isTraveller={areTravellers} />
        </Entrance>
      )}
      contentContainerStyle={styles.grid}
      skeleton={<GridSkeleton columnCount={columnCount} />}
      emptyState={emptyState}
    />
  );
};

const styles = StyleSheet.create({
  grid: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: spacing.lg,
  },
  cell: {padding: CELL_PADDING},
  // The margin cancels Skeleton's padding, which the grid already has.
  skeleton: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.lg},
  skeletonCell: {aspectRatio: TILE_ASPECT_RATIO, padding: CELL_PADDING},
});
