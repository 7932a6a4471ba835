import {useTranslation} from 'react-i18next';
import {isEventFull} from '../../../api/eventRsvps';
import type {EventSummary} from '../../../api/schema';
import {Text} from '../../../components/Text';
import type {ColorName} from '../../../theme';
import {hasEventEnded} from '../eventText';

const STATUS_COLORS = {
  draft: 'textMuted',
  cancelled: 'danger',
  removed: 'danger',
  went: 'textMuted',
  going: 'success',
  interested: 'accent',
  waitlisted: 'accent',
  hosting: 'accent',
  full: 'textMuted',
} satisfies Record<string, ColorName>;

const getStatus = (event: EventSummary): keyof typeof STATUS_COLORS | null => {
  const {state, rsvpStatus} = event;
  if (state !== 'published') {
    return state;
  }
  if (hasEventEnded(event)) {
    return rsvpStatus === 'going' ? 'went' : null;
  }
  if (rsvpStatus && rsvpStatus !== 'not') {
    return rsvpStatus;
  }
  if (event.canManage) {
    return 'hosting';
  }
  return isEventFull(event) ? 'full' : null;
};

/** One word for how the event stands for the viewer, if there is anything to say. */
export const EventStatus = ({event}: {event: EventSummary}) => {
  const {t} = useTranslation('events');
  const status = getStatus(event);
  return (
    status && (
      <Text variant="caption" weight="bold" color={STATUS_COLORS[status]}>
        {t(`status.${status}`)}
      </Text>
    )
  );
};
