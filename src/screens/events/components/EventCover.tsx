import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Martini from 'lucide-react-native/icons/martini';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Tent from 'lucide-react-native/icons/tent';
import {StyleSheet} from 'react-native';
import type {EventSummary, EventType} from '../../../api/schema';
import type {IconComponent} from '../../../components/Icon';
import {MediaImage} from '../../../components/media/MediaImage';
import {CoverPlaceholder} from './CoverPlaceholder';

export const EVENT_TYPE_ICONS: Record<EventType, IconComponent> = {
  party: PartyPopper,
  social: Martini,
  workshop: GraduationCap,
  festival: Tent,
};
export const EVENT_TYPES = Object.keys(EVENT_TYPE_ICONS) as EventType[];

interface EventCoverProps {
  event: Pick<EventSummary, 'cover' | 'type'>;
  variant: 'thumbnail' | 'display';
}

/** Fills its parent with the cover, or with the type's colour and icon. */
export const EventCover = ({event, variant}: EventCoverProps) =>
  event.cover?.url ? (
    <MediaImage media={event.cover} variant={variant} style={styles.image} />
  ) : (
    <CoverPlaceholder
      icon={EVENT_TYPE_ICONS[event.type]}
      color="onMedia"
      background={event.type}
      variant={variant}
    />
  );

const styles = StyleSheet.create({image: {width: '100%', height: '100%'}});
