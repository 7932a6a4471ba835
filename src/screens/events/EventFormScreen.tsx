import {useTranslation} from 'react-i18next';
import {useEvent} from '../../api/events';
import {QueryFallback} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/types';
import {EventEditor} from './form/EventEditor';
import {buildFormValues, EMPTY_VALUES} from './form/formValues';

const StoredEventEditor = ({eventId}: {eventId: string}) => {
  const {t} = useTranslation('events');
  const query = useEvent(eventId);
  return query.data ? (
    <EventEditor
      event={query.data}
      initialValues={buildFormValues(query.data)}
    />
  ) : (
    <Screen variant="modal" title={t('form.editTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
};

const EventFormScreen = ({route}: ScreenProps<'EventForm'>) => {
  const {eventId, clubId = null} = route.params ?? {};
  return eventId ? (
    <StoredEventEditor eventId={eventId} />
  ) : (
    <EventEditor initialValues={{...EMPTY_VALUES, clubId}} />
  );
};

export default EventFormScreen;
