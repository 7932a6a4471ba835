import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {PagedQuery} from '../../../api/paging';
import type {ClubSummary} from '../../../api/schema';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Card} from '../../../components/layout/Card';
import {PagedList} from '../../../components/layout/PagedList';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, spacing} from '../../../theme';
import {describeClub, describeViewerStatus} from '../presentation';
import {ClubCover} from './ClubCover';

const ClubCard = ({club}: {club: ClubSummary}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = describeViewerStatus(club);
  return (
    <Card
      isFlush
      style={styles.card}
      onPress={() => navigation.navigate('Club', {clubId: club.id})}>
      <ClubCover club={club} height={120} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading">{club.name}</Text>
        <Text variant="caption" color="textMuted">
          {describeClub(club)}
        </Text>
      </Column>
      {status && (
        <View style={styles.badge}>
          <Text variant="overline" color="accent">
            {status}
          </Text>
        </View>
      )}
    </Card>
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

const useStyles = createStyles(({colors}) => ({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  text: {padding: spacing.md},
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
