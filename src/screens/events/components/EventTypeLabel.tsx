import {useTranslation} from 'react-i18next';
import type {EventSummary} from '../../../api/schema';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../utils/format';

export const EventTypeLabel = ({event}: {event: EventSummary}) => {
  const {t} = useTranslation('events');
  return (
    <Text variant="overline" color={event.type}>
      {joinDetails(t(`types.${event.type}`), event.isClubOnly && t('clubOnly'))}
    </Text>
  );
};
