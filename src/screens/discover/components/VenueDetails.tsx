import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {useEvents} from '../../../api/events';
import type {VenueDetail} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {Notice} from '../../../components/feedback/Notice';
import {showErrorToast, showToast} from '../../../components/feedback/toast';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {PagedSection} from '../../../components/layout/PagedSection';
import {Section} from '../../../components/layout/Section';
import {Column} from '../../../components/layout/Stack';
import {MapPreview} from '../../../components/map/MapPreview';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../services/context';
import {sizes} from '../../../theme';
import {joinDetails} from '../../../utils/format';
import {EventRow} from '../../events/components/EventRow';
import {RemovalNotice} from '../../moderation/components/RemovalNotice';
import {VENUE_ICONS} from '../venueKinds';

const TRAILING_ICON_SIZE = 18;

const VenueFacts = ({venue}: {venue: VenueDetail}) => {
  const {t} = useTranslation('venues');
  const {device} = usePlatform();
  const {address, city, openingHours, websiteUrl} = venue;

  const copyAddress = () =>
    device
      .copyText(`${address}, ${city}`)
      .then(() => showToast(t('detail.addressCopied')), showErrorToast);

  return (
    <View>
      {address ? (
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={address}
          subtitle={city}
          trailing={
            <View style={styles.copyButton}>
              <IconButton
                icon={Copy}
                size={TRAILING_ICON_SIZE}
                color="textMuted"
                label={t('detail.copyAddress')}
                onPress={copyAddress}
              />
            </View>
          }
        />
      ) : null}
      {openingHours ? (
        <ListRow leading={<IconTile icon={Clock} />} title={openingHours} />
      ) : null}
      {websiteUrl ? (
        <ListRow
          leading={<IconTile icon={Globe} />}
          title={t('detail.website')}
          subtitle={websiteUrl.split('/')[2]}
          trailing={
            <Icon
              icon={ExternalLink}
              size={TRAILING_ICON_SIZE}
              color="textMuted"
            />
          }
          onPress={() => Linking.openURL(websiteUrl).catch(showErrorToast)}
        />
      ) : null}
    </View>
  );
};

const VenueEvents = ({venueId}: {venueId: string}) => {
  const {t} = useTranslation('venues');
  const events = useEvents({venueId});
  return (
    <Section variant="heading" title={t('detail.upcomingEvents')}>
      <PagedSection
        query={events}
        emptyState={<Text color="textMuted">{t('detail.noEvents')}</Text>}>
        {items => items.map(event => <EventRow key={event.id} event={event} />)}
      </PagedSection>
    </Section>
  );
};

export const VenueDetails = ({venue}: {venue: VenueDetail}) => {
  const {t} = useTranslation('venues');
  return (
    <>
      {venue.state === 'suggested' && <Notice body={t('detail.suggested')} />}
      {venue.state === 'removed' && (
        <RemovalNotice reason={venue.removalReason} />
      )}
      <MapPreview
        lat={venue.lat}
        lng={venue.lng}
        label={venue.name}
        icon={VENUE_ICONS[venue.kind]}
      />
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {joinDetails(t(`kinds.${venue.kind}`), venue.city)}
        </Text>
        <Text role="heading" variant="display">
          {venue.name}
        </Text>
        {venue.description ? <Text>{venue.description}</Text> : null}
      </Column>
      <VenueFacts venue={venue} />
      {venue.state === 'listed' && <VenueEvents venueId={venue.id} />}
    </>
  );
};

const styles = StyleSheet.create({
  // Aligns the button's icon with the plain icon of the row below.
  copyButton: {marginRight: (TRAILING_ICON_SIZE - sizes.touchTarget) / 2},
});
