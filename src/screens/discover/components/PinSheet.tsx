import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import {formatDate, joinDetails} from '../../../utils/format';
import {isEventPin, type Pin} from '../useMapMarkers';
import {VENUE_ICONS} from '../venueKinds';

interface PinSheetProps {
  isOpen: boolean;
  onClose: () => void;
  pins: Pin[];
}

/** Lists the events and venues behind one marker. */
export const PinSheet = ({pins, ...sheetProps}: PinSheetProps) => {
  const {t} = useTranslation(['discover', 'events', 'venues']);
  const navigation = useNavigation();

  const toAction = (pin: Pin): SheetAction =>
    isEventPin(pin)
      ? {
          icon: CalendarDays,
          label: pin.title,
          description: joinDetails(
            t(`events:types.${pin.type}`),
            formatDate(pin.startAt, 'weekdayDayMonthShort', pin.timeZone),
            formatDate(pin.startAt, 'time', pin.timeZone),
          ),
          onPress: () => navigation.navigate('Event', {eventId: pin.id}),
        }
      : {
          icon: VENUE_ICONS[pin.kind],
          label: pin.name,
          description: joinDetails(
            t(`venues:kinds.${pin.kind}`),
            pin.address || pin.city,
          ),
          onPress: () => navigation.navigate('Venue', {venueId: pin.id}),
        };

  return (
    <ActionSheet
      {...sheetProps}
      title={t('map.pinsTitle')}
      actions={pins.map(toAction)}
    />
  );
};
