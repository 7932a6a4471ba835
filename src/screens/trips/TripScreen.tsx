import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import type {OwnTrip} from '../../api/schema';
import {useDeleteTrip, useTrip} from '../../api/trips';
import {IconButton} from '../../components/buttons/IconButton';
import {confirmAction} from '../../components/feedback/confirm';
import {Entrance} from '../../components/feedback/Entrance';
import {CoverPanel} from '../../components/layout/CoverPanel';
import {Screen} from '../../components/layout/Screen';
import {Column} from '../../components/layout/Stack';
import {TopTabs} from '../../components/layout/TopTabs';
import {ActionSheet} from '../../components/sheets/ActionSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {Text} from '../../components/Text';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {CoverFallbackScreen} from '../events/components/CoverFallbackScreen';
import {
  CoverScrollView,
  MAX_TITLE_FONT_SCALE,
} from '../events/components/CoverScrollView';
import {TripEvents} from './components/TripEvents';
import {TripPeople} from './components/TripPeople';
import {TripVenues} from './components/TripVenues';
import {
  describeTripDates,
  describeTripStatus,
  getTripCover,
} from './presentation';

const PANE_NAMES = ['events', 'people', 'venues'] as const;
const PANES = {events: TripEvents, people: TripPeople, venues: TripVenues};

const TripContent = ({trip}: {trip: OwnTrip}) => {
  const {t} = useTranslation('trips');
  const [paneName, setPaneName] = useState<keyof typeof PANES>('events');
  const Pane = PANES[paneName];
  return (
    <CoverScrollView
      cover={<Image source={getTripCover(trip)} style={styles.cover} />}
      queryDomains={['trips', 'venues']}>
      <CoverPanel>
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {describeTripStatus(trip)}
          </Text>
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {trip.city}
          </Text>
          <Text color="textMuted">{describeTripDates(trip)}</Text>
        </Column>
      </CoverPanel>
      <TopTabs
        options={PANE_NAMES.map(value => ({value, label: t(`panes.${value}`)}))}
        value={paneName}
        onChange={setPaneName}
      />
      <Entrance effect="fade" replayKey={paneName}>
        <Pane trip={trip} />
      </Entrance>
    </CoverScrollView>
  );
};

const TripScreen = ({route, navigation}: ScreenProps<'Trip'>) => {
  const {tripId} = route.params;
  const {t} = useTranslation(['trips', 'common']);
  const goBack = useGoBack();
  const query = useTrip(tripId);
  const deleteTrip = useDeleteTrip(tripId);
  const [menuProps, openMenu] = useSheet();

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      body: t('deletion.body'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      deleteTrip.mutate(undefined, {onSuccess: goBack});
    }
  };

  if (!query.data) {
    return <CoverFallbackScreen query={query} />;
  }

  return (
    <Screen
      variant="overlay"
      layout="fixed"
      title={query.data.city}
      actions={
        <IconButton
          variant="overlay"
          icon={Ellipsis}
          label={t('common:actions.more')}
          onPress={openMenu}
        />
      }>
      <TripContent trip={query.data} />
      <ActionSheet
        {...menuProps}
        title={t('tripTo', {city: query.data.city})}
        actions={[
          {
            icon: Pencil,
            label: t('editTrip'),
            onPress: () => navigation.navigate('TripForm', {tripId}),
          },
          {
            icon: Trash,
            label: t('deleteTrip'),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  cover: {width: '100%', height: '100%'},
});

export default TripScreen;
