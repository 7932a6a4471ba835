import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {RemovalNotice} from '../../moderation/components/RemovalNotice';
import {hasEventEnded} from '../eventText';

/** Explains why the viewer has no place at the event or cannot RSVP. */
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
      if (event.rsvpStatus === 'waitlisted' && event.waitlistPosition) {
        const position = event.waitlistPosition;
        return (
          <Notice
            icon={Hourglass}
            body={t('rsvp.waitlistPosition', {position})}
          />
        );
      }
      return event.isBanned && <Notice body={t('errors.event_banned')} />;
  }
};
