import {useTranslation} from 'react-i18next';
import {useEvent} from '../../api/events';
import {Notice} from '../../components/feedback/Notice';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/types';
import {EventNotice} from './components/EventNotice';
import {EventRow} from './components/EventRow';
import {GuestTotals} from './components/GuestTotals';
import {ManagementActions} from './components/ManagementActions';

const EventManagementScreen = ({route}: ScreenProps<'EventManagement'>) => {
  const {t} = useTranslation('events');
  const query = useEvent(route.params.eventId);
  return (
    <Screen title={t('management.title')}>
      <QueryBoundary query={query}>
        {event =>
          event.canManage ? (
            <>
              <EventRow event={event} />
              <EventNotice event={event} />
              {event.state !== 'draft' && <GuestTotals event={event} />}
              <ManagementActions event={event} />
            </>
          ) : (
            <Notice body={t('errors.event_manager_required')} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
};

export default EventManagementScreen;
