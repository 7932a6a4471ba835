import {useNavigation} from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/buttons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import type {TabScreenProps} from '../../navigation/types';
import {MyCalendarPane} from '../calendar/MyCalendarPane';
import {TripsPane} from '../trips/TripsPane';
import {CalendarPane} from './components/CalendarPane';
import {UpcomingPane} from './components/UpcomingPane';
import {DEFAULT_SELECTION, type FilterSelection} from './filters';

const PANES = ['upcoming', 'calendar', 'myCalendar', 'trips'] as const;

const EventsScreen = ({route, navigation}: TabScreenProps<'Events'>) => {
  const {t} = useTranslation(['events', 'common']);
  const {navigate} = useNavigation();
  const pane = PANES.find(name => name === route.params?.pane) ?? 'upcoming';
  const [selection, setSelection] =
    useState<FilterSelection>(DEFAULT_SELECTION);
  const filterProps = {
    selection,
    onChange: (changes: Partial<FilterSelection>) =>
      setSelection(current => ({...current, ...changes})),
  };

  return (
    <Screen
      variant="tab"
      layout="fixed"
      title={t('common:tabs.events')}
      actions={
        <>
          <IconButton
            icon={CalendarCog}
            label={t('hosting.title')}
            onPress={() => navigate('HostedEvents')}
          />
          <IconButton
            icon={Search}
            label={t('search.title')}
            onPress={() => navigate('EventSearch')}
          />
          <IconButton
            icon={Plus}
            label={t(pane === 'trips' ? 'addTrip' : 'create')}
            onPress={() =>
              pane === 'trips' ? navigate('TripForm') : navigate('EventForm')
            }
          />
        </>
      }>
      <TopTabs
        options={PANES.map(value => ({value, label: t(`panes.${value}`)}))}
        value={pane}
        onChange={newPane => navigation.setParams({pane: newPane})}
      />
      {pane === 'upcoming' && <UpcomingPane {...filterProps} />}
      {pane === 'calendar' && <CalendarPane {...filterProps} />}
      {pane === 'myCalendar' && <MyCalendarPane />}
      {pane === 'trips' && <TripsPane />}
    </Screen>
  );
};

export default EventsScreen;
