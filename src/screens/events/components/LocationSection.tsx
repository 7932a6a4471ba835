import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {showErrorToast, showToast} from '../../../components/feedback/toast';
import {ListRow} from '../../../components/layout/ListRow';
import {Section} from '../../../components/layout/Section';
import {MapPreview} from '../../../components/map/MapPreview';
import {usePlatform} from '../../../services/context';
import {spacing} from '../../../theme';
import {getLocationName} from '../eventText';
import {EVENT_TYPE_ICONS} from './EventCover';

export const LocationSection = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const {device} = usePlatform();
  const {lat, lng, address, city} = event;
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

  // A pin's text can be a meeting point that no map finds.
  const copyLocation = () =>
    device
      .copyText(event.venue && address ? `${address}, ${city}` : coordinates)
      .then(() => showToast(t('detail.locationCopied')), showErrorToast);

  return (
    <Section variant="heading" title={t('detail.location')}>
      <MapPreview
        lat={lat}
        lng={lng}
        label={getLocationName(event)}
        icon={EVENT_TYPE_ICONS[event.type]}
        color={event.type}
      />
      <ListRow
        title={address || coordinates}
        subtitle={city}
        trailing={
          <View style={styles.copyButton}>
            <IconButton
              icon={Copy}
              size={20}
              color="accent"
              label={t('detail.copyLocation')}
              onPress={copyLocation}
            />
          </View>
        }
      />
    </Section>
  );
};

const styles = StyleSheet.create({copyButton: {marginRight: -spacing.md}});
