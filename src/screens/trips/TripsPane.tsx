import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnTrips} from '../../api/trips';
import {Chip} from '../../components/buttons/Chip';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {ChipBar} from '../../components/layout/ChipGroup';
import {PagedList} from '../../components/layout/PagedList';
import {radii} from '../../theme';
import {TripCard} from './components/TripCard';

const PERIODS = ['upcoming', 'past'] as const;

export const TripsPane = () => {
  const {t} = useTranslation('trips');
  const navigation = useNavigation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const query = useOwnTrips(period === 'past');
  const openForm = () => navigation.navigate('TripForm');

  return (
    <>
      <ChipBar>
        {PERIODS.map(value => (
          <Chip
            key={value}
            kind="toggle"
            label={t(`periods.${value}`)}
            isSelected={value === period}
            onPress={() => setPeriod(value)}
          />
        ))}
      </ChipBar>
      <PagedList
        query={query}
        keyExtractor={trip => trip.id}
        renderItem={({item}) => <TripCard trip={item} />}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={230} radius={radii.card} />
            <SkeletonBlock height={230} radius={radii.card} />
          </Skeleton>
        }
        emptyState={
          <EmptyState
            illustration="places"
            title={t(`empty.${period}`)}
            body={t('empty.body')}
            action={{icon: Plus, label: t('addTrip'), onPress: openForm}}
          />
        }
      />
    </>
  );
};
