import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Martini from 'lucide-react-native/icons/martini';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Tent from 'lucide-react-native/icons/tent';
import {StyleSheet, View} from 'react-native';
import type {EventSummary, EventType} from '../../../api/schema';
import {Icon, type IconComponent} from '../../../components/Icon';
import {MediaImage} from '../../../components/media/MediaImage';
import {useTheme} from '../../../theme';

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
export const EventCover = ({event, variant}: EventCoverProps) => {
  const {colors} = useTheme();
  if (event.cover?.url) {
    return (
      <MediaImage media={event.cover} variant={variant} style={styles.cover} />
    );
  }
  return (
    <View style={[styles.cover, {backgroundColor: colors[event.type]}]}>
      <Icon
        icon={EVENT_TYPE_ICONS[event.type]}
        size={variant === 'thumbnail' ? 24 : 56}
        color="onAccent"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
