import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {RemovalNotice} from '../../moderation/components/RemovalNotice';
import {hasEventEnded} from '../eventText';

/** Explains why the event takes no RSVP from the viewer. */
export const EventNotice = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const note = event.cancellationNote;
  switch (event.state) {
    case 'draft':
      return <Notice body={t('notices.draft')} />;
    case 'removed':
      return <RemovalNotice reason={event.removalReason} />;
    case 'cancelled':
      return (
        <Notice
          tone="danger"
          body={
            note
              ? t('notices.cancelledWithNote', {note})
              : t('notices.cancelled')
          }
        />
      );
    case 'published':
      if (hasEventEnded(event)) {
        return <Notice body={t('notices.ended')} />;
      }
      return event.isBanned && <Notice body={t('errors.event_banned')} />;
  }
};
