import {useTranslation} from 'react-i18next';
import {useEvent} from '../../api/events';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import type {ScreenProps} from '../../navigation/types';
import {AttendeeList} from './components/AttendeeList';
import {BanList} from './components/BanList';
import type {GuestPane} from './routes';

const PANES: GuestPane[] = ['going', 'waitlisted', 'interested', 'banned'];

const EventGuestsScreen = ({route, navigation}: ScreenProps<'EventGuests'>) => {
  const {t} = useTranslation('events');
  const query = useEvent(route.params.eventId);
  const panes = query.data?.canManage ? PANES : [];
  const pane = panes.find(name => name === route.params.pane) ?? 'going';

  return (
    <Screen layout="fixed" title={t('guests.title')}>
      <QueryBoundary query={query}>
        {event => (
          <>
            {event.canManage && (
              <TopTabs
                options={PANES.map(value => ({
                  value,
                  label: t(`guests.panes.${value}`),
                }))}
                value={pane}
                onChange={newPane => navigation.setParams({pane: newPane})}
              />
            )}
            {pane === 'banned' ? (
              <BanList eventId={event.id} />
            ) : (
              <AttendeeList key={pane} event={event} status={pane} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default EventGuestsScreen;
