import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shirt from 'lucide-react-native/icons/shirt';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {useExportEvent} from '../../../api/events';
import type {EventDetail} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {showErrorToast} from '../../../components/feedback/toast';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Column} from '../../../components/layout/Stack';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {spacing} from '../../../theme';
import {formatDistance, joinDetails} from '../../../utils/format';
import {
  formatEventDays,
  formatEventHours,
  getLocationName,
  isEventOpen,
} from '../eventText';

const CalendarExportButton = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const [sheet, openSheet] = useSheet();
  const exportEvent = useExportEvent(event.id);
  const neutralTitle = t('export.neutralTitle');
  return (
    <Column style={styles.exportButton}>
      <IconButton
        icon={CalendarPlus}
        size={20}
        color="accent"
        label={t('export.title')}
        onPress={openSheet}
      />
      <ActionSheet
        {...sheet}
        title={t('export.title')}
        actions={[
          {
            icon: EyeOff,
            label: t('export.discreet'),
            description: t('export.discreetHint', {title: neutralTitle}),
            onPress: () => exportEvent(neutralTitle),
          },
          {
            icon: CalendarPlus,
            label: t('export.full'),
            description: t('export.fullHint'),
            onPress: () => exportEvent(),
          },
        ]}
      />
    </Column>
  );
};

/** Returns the host name, which tells the member where the link leads. */
const getHostName = (url: string): string =>
  url.replace(/^https?:\/\/([^/]*@)?([^/]*).*$/, '$2');

export const EventFacts = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {venue, ticketUrl} = event;
  const locationName = getLocationName(event);
  return (
    <Column>
      <ListRow
        leading={<IconTile icon={CalendarDays} />}
        title={formatEventDays(event)}
        subtitle={formatEventHours(event)}
        trailing={isEventOpen(event) && <CalendarExportButton event={event} />}
      />
      <ListRow
        leading={<IconTile icon={MapPin} />}
        title={locationName}
        subtitle={joinDetails(
          locationName !== event.city && event.city,
          event.distanceKm === 0
            ? t('detail.nearby')
            : t('detail.distanceAway', {
                distance: formatDistance(event.distanceKm),
              }),
        )}
        onPress={
          venue
            ? () => navigation.navigate('Venue', {venueId: venue.id})
            : undefined
        }
      />
      {event.dressCode !== '' && (
        <ListRow
          leading={<IconTile icon={Shirt} />}
          title={t('detail.dressCode')}
          subtitle={event.dressCode}
        />
      )}
      {ticketUrl && isEventOpen(event) ? (
        <ListRow
          leading={<IconTile icon={Ticket} />}
          title={t('detail.tickets')}
          subtitle={getHostName(ticketUrl)}
          trailing={<Icon icon={ExternalLink} size={18} color="textMuted" />}
          onPress={() => Linking.openURL(ticketUrl).catch(showErrorToast)}
        />
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  // Lines the icon up with the arrows of the other rows.
  exportButton: {marginRight: -spacing.md, marginVertical: -spacing.xs},
});
